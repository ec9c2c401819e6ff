import type { SetupStep } from '@second-take/contract';
import { useState, type ReactNode } from 'react';
import { DiscardGuard } from '@/components/forms/DiscardGuard';
import { FormFooter } from '@/components/forms/FormFooter';
import { IntroStatusBar } from '@/components/intro/IntroStatusBar';
import { StepFrame } from '@/components/ui';
import { useProfileStep, useSetupNavigation } from '@/hooks/profile/useProfileStep';
import { getStepsUpTo } from '@/utils/setupSteps';
import { LeaveSetupSheet } from './LeaveSetupSheet';

interface StepContent {
  title: string;
  help: string;
  children: ReactNode;
}

/** The layout of a setup step, and of the same screen under Edit profile. */
export function ProfileStepFrame({
  step,
  footer,
  ...content
}: StepContent & { step: SetupStep; footer: ReactNode }) {
  const navigation = useSetupNavigation();
  const { isSetup, progress } = useProfileStep(step);
  const [isLeaveSheetOpen, setIsLeaveSheetOpen] = useState(false);
  const isFirstSetupStep = isSetup && step === 'about';
  const isAfterIntroStep = isSetup && !getStepsUpTo('intro').includes(step);

  return (
    <>
      <StepFrame
        {...content}
        progress={progress}
        exit={isFirstSetupStep ? 'close' : 'back'}
        onExit={isFirstSetupStep ? () => setIsLeaveSheetOpen(true) : undefined}
        footer={
          <>
            {isAfterIntroStep && <IntroStatusBar onOpenDetails={() => navigation.popTo('intro')} />}
            {footer}
          </>
        }
      />
      {isFirstSetupStep && (
        <LeaveSetupSheet isOpen={isLeaveSheetOpen} onClose={() => setIsLeaveSheetOpen(false)} />
      )}
    </>
  );
}

interface ProfileFormFrameProps extends StepContent {
  form: { step: SetupStep; submit: () => void; busy: boolean; dirty: boolean; error: string | undefined };
}

/** A `ProfileStepFrame` whose button submits `form`. */
export function ProfileFormFrame({ form, children, ...content }: ProfileFormFrameProps) {
  const { isSetup } = useProfileStep(form.step);
  const footer = (
    <FormFooter
      label={isSetup ? 'Continue' : 'Save'}
      busy={form.busy}
      error={form.error}
      onSubmit={form.submit}
    />
  );
  return (
    <ProfileStepFrame {...content} step={form.step} footer={footer}>
      {children}
      <DiscardGuard isDirty={form.dirty && !form.busy} />
    </ProfileStepFrame>
  );
}
