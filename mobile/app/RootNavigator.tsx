import { useAppSelector } from '@/store/hooks';
import { selectMe } from '@/store/me/api';
import { selectStage } from '@/store/session/stage';
import { authFlow, confirmFlow } from './flows/auth';
import { chatFlow } from './flows/chat';
import { datesFlow } from './flows/dates';
import { discoverFlow } from './flows/discover';
import { plusFlow } from './flows/plus';
import { profileFlow, studioFlow } from './flows/profile';
import { moderationFlow, safetyFlow, suspendedFlow } from './flows/safety';
import { deletionFlow, legalFlow, settingsFlow } from './flows/settings';
import { setupFlow } from './flows/setup';
import SessionLoading from './routes/SessionLoading';
import { DEFAULT_SCREEN_OPTIONS, FADE_OPTIONS, Stack } from './stack';
import { Tabs } from './Tabs';

/** Registers only the screens of the current stage, so a stage change navigates automatically. */
export function RootNavigator() {
  const stage = useAppSelector(selectStage);
  const isModerator = useAppSelector((state) => selectMe(state)?.role === 'moderator');
  return (
    <Stack.Navigator screenOptions={DEFAULT_SCREEN_OPTIONS}>
      {stage === 'signedOut' && authFlow}
      {stage === 'loading' && (
        <Stack.Screen name="SessionLoading" component={SessionLoading} options={FADE_OPTIONS} />
      )}
      {stage === 'unconfirmed' && confirmFlow}
      {stage === 'suspended' && suspendedFlow}
      {stage === 'setup' && setupFlow}
      {stage === 'member' && (
        <>
          <Stack.Screen name="Tabs" component={Tabs} options={FADE_OPTIONS} />
          {discoverFlow}
          {chatFlow}
          {datesFlow}
          {plusFlow}
          {profileFlow}
          {settingsFlow}
          {safetyFlow}
          {isModerator && moderationFlow}
        </>
      )}
      {/* Shared by several stages. `navigationKey` removes them from the stack when the stage changes. */}
      <Stack.Group navigationKey={stage}>
        {(stage === 'setup' || stage === 'member') && studioFlow}
        {stage !== 'signedOut' && deletionFlow}
        {legalFlow}
      </Stack.Group>
    </Stack.Navigator>
  );
}
