import { LIMITS } from '@second-take/contract';
import { ActivityIndicator, View } from 'react-native';
import { DeviceRequestNotice } from '@/components/onboarding/DeviceRequestNotice';
import { ProfileStepFrame } from '@/components/onboarding/ProfileStepFrame';
import { Button, InlineNotice, Text } from '@/components/ui';
import { useTheme } from '@/context/theme';
import { useIntroSource } from '@/hooks/profile/useIntroSource';
import { useProfileStep } from '@/hooks/profile/useProfileStep';
import { useMe } from '@/hooks/useMe';
import { useAppSelector } from '@/store/hooks';
import { selectPendingIntro } from '@/store/uploads/selectors';
import { isUploadActive } from '@/store/uploads/transitions';
import { IntroTips } from './IntroTips';
import { PendingIntroCard } from './PendingIntroCard';
import { PublishedIntroCard } from './PublishedIntroCard';

function PreparingCard({ onCancel }: { onCancel: () => void }) {
  const { colors } = useTheme();
  return (
    <View className="grow items-center justify-center gap-2 rounded-card bg-group p-4">
      <ActivityIndicator aria-hidden color={colors.foreground} />
      <Text role="status" variant="strong" centered>
        Preparing your video
      </Text>
      <Text variant="small" tone="muted" centered>
        One that’s in the cloud can take a minute.
      </Text>
      <Button compact variant="secondary" label="Cancel" onPress={onCancel} className="mt-1" />
    </View>
  );
}

export function IntroScreen() {
  const { video } = useMe().profile;
  const pendingIntro = useAppSelector(selectPendingIntro);
  const { isSetup, finishStep } = useProfileStep('intro');
  const { requestState, isPreparing, cancelPreparing, chooseFromLibrary, openRecorder } = useIntroSource();
  const hasPublishedIntro = video?.status === 'ready';
  const canContinue = hasPublishedIntro || (pendingIntro !== null && isUploadActive(pendingIntro));

  function renderCard() {
    if (isPreparing) return <PreparingCard onCancel={cancelPreparing} />;
    if (pendingIntro) return <PendingIntroCard item={pendingIntro} hasPublishedIntro={hasPublishedIntro} />;
    if (hasPublishedIntro) return <PublishedIntroCard video={video} />;
    return <IntroTips />;
  }

  return (
    <ProfileStepFrame
      step="intro"
      title={isSetup ? 'Now, say hello' : 'Your intro'}
      help={`Your profile opens with ${LIMITS.introSeconds.min} to ${LIMITS.introSeconds.max} seconds of you.`}
      footer={
        <>
          <View className="flex-row gap-2.5">
            <Button
              variant={canContinue || pendingIntro ? 'secondary' : 'primary'}
              icon="radio-button-on"
              iconTone="like"
              label="Record"
              aria-label="Record an intro"
              onPress={openRecorder}
              className="flex-1"
            />
            <Button
              variant="secondary"
              icon="images"
              label="Library"
              aria-label="Choose from library"
              disabled={isPreparing}
              onPress={chooseFromLibrary}
              className="flex-1"
            />
          </View>
          <Button
            label={isSetup ? 'Continue' : 'Done'}
            disabled={isSetup && !canContinue}
            onPress={finishStep}
          />
        </>
      }
    >
      <DeviceRequestNotice state={requestState} />
      {video?.status === 'hidden' && !pendingIntro && (
        <InlineNotice
          tone="warning"
          title="A moderator hid your intro"
          message="Add a new one to go live again."
        />
      )}
      <View className="-mb-5 min-h-[150px] grow">{renderCard()}</View>
    </ProfileStepFrame>
  );
}
