import type { ProfileFields, SetupStep } from '@second-take/contract';
import { useEffect } from 'react';
import type { DefaultValues } from 'react-hook-form';
import type { z } from 'zod';
import { useSchemaForm } from '@/hooks/useSchemaForm';
import { useUpdateProfileMutation } from '@/store/me/api';
import { useProfileStep } from './useProfileStep';

/** A form that saves its profile fields and then finishes `step`. */
export function useProfileForm<Fields extends Partial<ProfileFields>>(
  step: SetupStep,
  schema: z.ZodType<Fields, Fields>,
  defaultValues: NoInfer<DefaultValues<Fields>>,
) {
  const { finishStep } = useProfileStep(step);
  const [updateProfile] = useUpdateProfileMutation();
  const schemaForm = useSchemaForm(schema, defaultValues, async (body) => {
    await updateProfile({ body }).unwrap();
    finishStep();
  });

  // A setup step stays mounted after it is saved, and must not count as dirty when the member returns.
  const { reset, getValues, formState } = schemaForm.form;
  const { isSubmitSuccessful } = formState;
  useEffect(() => {
    if (isSubmitSuccessful) reset(getValues());
  }, [isSubmitSuccessful, reset, getValues]);

  return { ...schemaForm, step };
}
