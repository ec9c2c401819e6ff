import Subscription from '@/app/routes/Subscription';
import { SLIDE_UP_OPTIONS, Stack } from '@/app/stack';

export const plusFlow = (
  <Stack.Screen name="Subscription" component={Subscription} options={SLIDE_UP_OPTIONS} />
);
