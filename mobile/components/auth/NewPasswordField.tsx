import { LIMITS } from '@second-take/contract';
import type { Control, FieldPathByValue, FieldValues } from 'react-hook-form';
import { FormTextField } from '@/components/ui';

interface NewPasswordFieldProps<Input extends FieldValues, Output> {
  control: Control<Input, unknown, Output>;
  name: FieldPathByValue<Input, string | null | undefined>;
  label: string;
  onSubmitEditing: () => void;
}

/** A password field for which password managers offer to generate and save a value. */
export function NewPasswordField<Input extends FieldValues, Output>(
  props: NewPasswordFieldProps<Input, Output>,
) {
  return (
    <FormTextField
      {...props}
      kind="password"
      hint={`At least ${LIMITS.password.min} characters.`}
      autoComplete="new-password"
      passwordRules={`minlength: ${LIMITS.password.min}; maxlength: ${LIMITS.password.max};`}
      enterKeyHint="go"
    />
  );
}
