import { SetupStep } from '@second-take/contract';

const STEPS = SetupStep.options;

/** The progress bar counts the profile steps. Preferences follow them. */
export const getSetupProgress = (step: SetupStep) =>
  step === 'preferences' ? undefined : { step: STEPS.indexOf(step) + 1, of: STEPS.length - 1 };

export const getNextStep = (step: SetupStep): SetupStep => STEPS[STEPS.indexOf(step) + 1] ?? step;

export const getStepsUpTo = (step: SetupStep): SetupStep[] => STEPS.slice(0, STEPS.indexOf(step) + 1);
