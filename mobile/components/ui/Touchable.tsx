import { Pressable, type PressableProps } from 'react-native';
import { joinClasses } from '@/utils/joinClasses';

/** Base pressable, with the shared pressed and disabled styles. */
export function Touchable({ className, ...pressable }: PressableProps) {
  const hasDisabledStyle = pressable.disabled && !pressable['aria-busy'];
  return (
    <Pressable
      role="button"
      className={joinClasses(
        'active:scale-[0.98]',
        hasDisabledStyle ? 'opacity-40' : 'active:opacity-70',
        className,
      )}
      {...pressable}
    />
  );
}
