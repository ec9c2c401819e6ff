import { View } from 'react-native';
import { joinClasses } from '@/utils/joinClasses';

interface ProgressBarProps {
  label: string;
  /** From 0 to 1. */
  value: number;
  className?: string;
}

export function ProgressBar({ label, value, className }: ProgressBarProps) {
  const percent = Math.min(Math.max(value, 0), 1) * 100;
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={Math.round(percent)}
      className={joinClasses('h-1 overflow-hidden rounded-full bg-foreground/20', className)}
    >
      <View className="h-full rounded-full bg-foreground" style={{ width: `${percent}%` }} />
    </View>
  );
}
