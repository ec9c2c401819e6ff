import { zodResolver } from '@hookform/resolvers/zod';
import { useForm, type DefaultValues, type FieldValues, type Path } from 'react-hook-form';
import type { z } from 'zod';
import { toFailure } from '@/utils/failure';

/**
 * A form validated by `schema`. If `save` rejects, the failure's message is set on the field that it
 * names, or on `error` if it names none. Input values are preserved.
 */
export function useSchemaForm<Input extends FieldValues, Output extends FieldValues>(
  schema: z.ZodType<Output, Input>,
  defaultValues: NoInfer<DefaultValues<Input>>,
  save: (values: Output) => unknown,
) {
  const form = useForm<Input, unknown, Output>({ resolver: zodResolver(schema), defaultValues });
  const { errors, isDirty, isSubmitting } = form.formState;

  async function saveValues(values: Output) {
    try {
      await save(values);
    } catch (error) {
      const { field, message } = toFailure(error);
      form.setError(field && field in values ? (field as Path<Input>) : 'root', { message });
    }
  }

  function submit() {
    if (!isSubmitting) void form.handleSubmit(saveValues)();
  }

  return {
    form,
    control: form.control,
    submit,
    busy: isSubmitting,
    dirty: isDirty,
    error: errors.root?.message,
  };
}
