import { View } from 'react-native';
import { joinClasses } from '@/utils/joinClasses';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface ChipProps {
  label: string;
  emoji?: string;
  selected?: boolean;
  /** When omitted, the chip is read-only. */
  onPress?: () => void;
  role?: 'checkbox' | 'radio' | 'button';
  disabled?: boolean;
}

export function Chip({ label, emoji, selected = false, onPress, role = 'checkbox', disabled }: ChipProps) {
  const tone = selected ? 'on-primary' : 'foreground';
  // The vertical margin extends the touch target to 44 points.
  const content = (
    <View
      className={joinClasses(
        'my-1 min-h-10 max-w-full flex-row items-center gap-1.5 rounded-[20px] border px-3.5 py-1.5',
        selected ? 'border-primary bg-primary' : 'border-outline',
      )}
    >
      {emoji !== undefined && (
        <Text aria-hidden variant="small" tone={tone}>
          {emoji}
        </Text>
      )}
      <Text variant="small" weight="medium" tone={tone} className="shrink">
        {label}
      </Text>
    </View>
  );
  if (!onPress) return content;
  return (
    <Touchable
      role={role}
      aria-label={label}
      aria-checked={role === 'button' ? undefined : selected}
      disabled={disabled}
      onPress={() => onPress()}
      className="max-w-full"
    >
      {content}
    </Touchable>
  );
}
