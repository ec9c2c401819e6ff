import type { Control, FieldPathByValue, FieldValues } from 'react-hook-form';
import { FormTextField } from '@/components/ui';

interface EmailFieldProps<Input extends FieldValues, Output> {
  control: Control<Input, unknown, Output>;
  name: FieldPathByValue<Input, string | null | undefined>;
  /** Focuses the next field. The keyboard stays open. */
  onSubmitEditing: () => void;
}

/** An e-mail field that another field follows. */
export function EmailField<Input extends FieldValues, Output>(props: EmailFieldProps<Input, Output>) {
  return <FormTextField {...props} label="E-mail" kind="email" enterKeyHint="next" submitBehavior="submit" />;
}
