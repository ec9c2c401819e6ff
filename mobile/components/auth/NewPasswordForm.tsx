import { endpoints } from '@second-take/contract';
import type { z } from 'zod';
import { FormFooter } from '@/components/forms/FormFooter';
import { StepFrame } from '@/components/ui';
import { useSchemaForm } from '@/hooks/useSchemaForm';
import { getCodeInstructions } from '@/utils/mailedCode';
import { CodeField } from './CodeField';
import { NewPasswordField } from './NewPasswordField';
import { ResendCode } from './ResendCode';

const newPasswordSchema = endpoints.resetPassword.body.omit({ email: true });

interface NewPasswordFormProps {
  email: string;
  onSubmit: (values: z.output<typeof newPasswordSchema>) => Promise<unknown>;
}

export function NewPasswordForm({ email, onSubmit }: NewPasswordFormProps) {
  const { form, control, submit, busy, error } = useSchemaForm(
    newPasswordSchema,
    { code: '', password: '' },
    onSubmit,
  );
  return (
    <StepFrame
      title="Choose a new password"
      help={getCodeInstructions(email)}
      footer={<FormFooter label="Save password" busy={busy} error={error} onSubmit={submit} />}
    >
      <CodeField control={control} name="code" onComplete={() => form.setFocus('password')} />
      <ResendCode email={email} />
      <NewPasswordField control={control} name="password" label="New password" onSubmitEditing={submit} />
    </StepFrame>
  );
}
