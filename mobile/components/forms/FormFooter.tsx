import { Button, InlineNotice } from '@/components/ui';

interface FormFooterProps {
  label: string;
  busy: boolean;
  /** An error that belongs to no field. In the footer, the keyboard cannot cover it. */
  error: string | undefined;
  onSubmit: () => void;
}

export function FormFooter({ label, busy, error, onSubmit }: FormFooterProps) {
  return (
    <>
      <InlineNotice tone="error" message={error} />
      <Button label={label} busy={busy} onPress={onSubmit} />
    </>
  );
}
