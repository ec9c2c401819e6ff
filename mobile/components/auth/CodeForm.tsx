import { endpoints } from '@second-take/contract';
import type { ComponentProps } from 'react';
import { FormFooter } from '@/components/forms/FormFooter';
import { StepFrame } from '@/components/ui';
import { useSchemaForm } from '@/hooks/useSchemaForm';
import { CodeField } from './CodeField';

const codeSchema = endpoints.verifyCode.body.pick({ code: true });

interface CodeFormProps extends Omit<ComponentProps<typeof StepFrame>, 'footer'> {
  onSubmit: (code: string) => Promise<unknown>;
}

/** Submits automatically when the last digit is entered. */
export function CodeForm({ onSubmit, children, ...frameProps }: CodeFormProps) {
  const { control, submit, busy, error } = useSchemaForm(codeSchema, { code: '' }, ({ code }) =>
    onSubmit(code),
  );
  return (
    <StepFrame
      {...frameProps}
      footer={<FormFooter label="Continue" busy={busy} error={error} onSubmit={submit} />}
    >
      <CodeField control={control} name="code" onComplete={submit} />
      {children}
    </StepFrame>
  );
}
