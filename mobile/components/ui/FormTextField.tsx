import { useController, type Control, type FieldPathByValue, type FieldValues } from 'react-hook-form';
import { TextField, type TextFieldProps } from './TextField';

interface FormTextFieldProps<Input extends FieldValues, Output> extends Omit<
  TextFieldProps,
  'value' | 'onChangeText' | 'onBlur' | 'error' | 'ref'
> {
  control: Control<Input, unknown, Output>;
  name: FieldPathByValue<Input, string | null | undefined>;
}

export function FormTextField<Input extends FieldValues, Output>({
  control,
  name,
  ...textField
}: FormTextFieldProps<Input, Output>) {
  const {
    field: { ref, value, onChange, onBlur },
    fieldState: { error },
  } = useController({ control, name });
  return (
    <TextField
      {...textField}
      ref={ref}
      value={typeof value === 'string' ? value : ''}
      error={error?.message}
      onChangeText={onChange}
      onBlur={onBlur}
    />
  );
}
