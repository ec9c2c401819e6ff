import Blocked from '@/app/routes/Blocked';
import Moderation from '@/app/routes/Moderation';
import ModerationReport from '@/app/routes/ModerationReport';
import Report from '@/app/routes/Report';
import Safety from '@/app/routes/Safety';
import Suspended from '@/app/routes/Suspended';
import { SHEET_OPTIONS, Stack } from '@/app/stack';

export const safetyFlow = (
  <Stack.Group>
    <Stack.Screen name="Safety" component={Safety} options={SHEET_OPTIONS} />
    <Stack.Screen name="Report" component={Report} />
    <Stack.Screen name="Blocked" component={Blocked} />
  </Stack.Group>
);

export const moderationFlow = (
  <Stack.Group>
    <Stack.Screen name="Moderation" component={Moderation} />
    <Stack.Screen name="ModerationReport" component={ModerationReport} />
  </Stack.Group>
);

export const suspendedFlow = <Stack.Screen name="Suspended" component={Suspended} />;
