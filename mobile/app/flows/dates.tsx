import DateLogger from '@/app/routes/DateLogger';
import MutualYes from '@/app/routes/MutualYes';
import PastMatches from '@/app/routes/PastMatches';
import RateDate from '@/app/routes/RateDate';
import { FADE_OPTIONS, SLIDE_UP_OPTIONS, Stack } from '@/app/stack';

export const datesFlow = (
  <Stack.Group>
    <Stack.Screen name="DateLogger" component={DateLogger} options={SLIDE_UP_OPTIONS} />
    <Stack.Screen name="RateDate" component={RateDate} options={SLIDE_UP_OPTIONS} />
    <Stack.Screen name="MutualYes" component={MutualYes} options={FADE_OPTIONS} />
    <Stack.Screen name="PastMatches" component={PastMatches} />
  </Stack.Group>
);
