import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import { joinClasses } from '@/utils/joinClasses';
import { Text } from './Text';

/** Validation error of an input. Renders nothing when `message` is undefined. */
export function FieldError({ message }: { message: string | undefined }) {
  useAnnouncement(message);
  if (!message) return null;
  return (
    <Text role="alert" variant="caption" weight="medium" tone="error">
      {message}
    </Text>
  );
}

interface FieldProps {
  label?: string;
  hint?: string;
  error?: string;
  counter?: ReactNode;
  focused?: boolean;
  children: ReactNode;
}

/** Label, border, hint and validation error for any input. */
export function Field({ label, hint, error, counter, focused, children }: FieldProps) {
  const defaultBorder = focused ? 'border-foreground' : 'border-transparent';
  return (
    <View className="gap-2">
      {label !== undefined && (
        <Text aria-hidden variant="label" tone="muted">
          {label}
        </Text>
      )}
      <View
        className={joinClasses(
          'overflow-hidden rounded-field border bg-field',
          error ? 'border-error' : defaultBorder,
        )}
      >
        {children}
      </View>
      {[error, hint, counter].some(Boolean) && (
        <View className="flex-row gap-3">
          <View className="flex-1">
            {error ? (
              <FieldError message={error} />
            ) : (
              <Text variant="caption" tone="muted">
                {hint}
              </Text>
            )}
          </View>
          {counter}
        </View>
      )}
    </View>
  );
}
