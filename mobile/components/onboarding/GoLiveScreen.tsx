import { PreferencesFields } from '@/components/preferences/PreferencesFields';
import { Button, InlineNotice } from '@/components/ui';
import { useGoLiveForm } from '@/hooks/profile/useGoLiveForm';
import { ProfileStepFrame } from './ProfileStepFrame';

export function GoLiveScreen() {
  const { control, submit, busy, error, isWaitingForIntro } = useGoLiveForm();
  return (
    <ProfileStepFrame
      step="preferences"
      title="Who’s your type?"
      help="Last step. It works both ways: you see people whose preferences you fit too."
      footer={
        <>
          <InlineNotice tone="error" message={error} />
          <Button label="Go live" busy={busy} disabled={isWaitingForIntro} onPress={submit} />
        </>
      }
    >
      <PreferencesFields control={control} />
    </ProfileStepFrame>
  );
}
