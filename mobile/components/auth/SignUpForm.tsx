import { endpoints } from '@second-take/contract';
import { View } from 'react-native';
import type { z } from 'zod';
import { FormFooter } from '@/components/forms/FormFooter';
import { LegalLinks } from '@/components/legal/LegalLinks';
import { StepFrame } from '@/components/ui';
import { useSchemaForm } from '@/hooks/useSchemaForm';
import { EmailField } from './EmailField';
import { NewPasswordField } from './NewPasswordField';

const credentialsSchema = endpoints.signUp.body.omit({ dob: true });

interface SignUpFormProps {
  title: string;
  help: string;
  submitLabel: string;
  initialEmail: string;
  onSubmit: (credentials: z.output<typeof credentialsSchema>) => Promise<unknown>;
}

export function SignUpForm({ title, help, submitLabel, initialEmail, onSubmit }: SignUpFormProps) {
  const { form, control, submit, busy, error } = useSchemaForm(
    credentialsSchema,
    { email: initialEmail, password: '' },
    onSubmit,
  );
  return (
    <StepFrame
      title={title}
      help={help}
      footer={<FormFooter label={submitLabel} busy={busy} error={error} onSubmit={submit} />}
    >
      <EmailField control={control} name="email" onSubmitEditing={() => form.setFocus('password')} />
      <NewPasswordField control={control} name="password" label="Password" onSubmitEditing={submit} />
      <View className="-mb-6 grow justify-end">
        <LegalLinks caption="By joining, you agree to our rules and terms." />
      </View>
    </StepFrame>
  );
}
