import MatchModal from '@/app/routes/MatchModal';
import ProfileDetail from '@/app/routes/ProfileDetail';
import { FADE_OPTIONS, SLIDE_UP_OPTIONS, Stack } from '@/app/stack';

export const discoverFlow = (
  <Stack.Group>
    <Stack.Screen name="ProfileDetail" component={ProfileDetail} options={SLIDE_UP_OPTIONS} />
    <Stack.Screen name="MatchModal" component={MatchModal} options={FADE_OPTIONS} />
  </Stack.Group>
);
