import { View } from 'react-native';
import { Button } from './Button';
import { InlineNotice } from './InlineNotice';
import { IconMessage, type IconMessageProps } from './IconMessage';

interface ConfirmationProps extends IconMessageProps {
  confirmLabel: string;
  cancelLabel?: string;
  danger?: boolean;
  busy?: boolean;
  /** Rendered inline, because a toast would be behind the modal. */
  error?: string;
  onConfirm: () => void;
  onCancel: () => void;
}

/** Confirmation dialog content for a `Sheet`. */
export function Confirmation({
  confirmLabel,
  cancelLabel = 'Cancel',
  danger,
  busy,
  error,
  onConfirm,
  onCancel,
  ...messageProps
}: ConfirmationProps) {
  return (
    <>
      <IconMessage iconTone={danger ? 'error' : 'foreground'} {...messageProps} />
      <InlineNotice tone="error" message={error} />
      <View className="gap-2.5 pt-2">
        <Button
          variant={danger ? 'danger' : 'primary'}
          label={confirmLabel}
          busy={busy}
          onPress={onConfirm}
        />
        <Button variant="secondary" label={cancelLabel} disabled={busy} onPress={onCancel} />
      </View>
    </>
  );
}
