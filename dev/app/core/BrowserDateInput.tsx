import { PALETTES } from '@/constants/colors';
import { FONTS } from '@/constants/fonts';
import type { DateInputProps } from '@/services/core/types';

export function BrowserDateInput({ label, mode, value, maxValue, scheme, onChange }: DateInputProps) {
  return (
    <input
      aria-label={label}
      type={mode === 'date' ? 'date' : 'datetime-local'}
      value={value}
      max={maxValue}
      onChange={(event) => onChange(event.target.value)}
      style={{
        height: 54,
        padding: '0 16px',
        borderRadius: 16,
        font: `16px ${FONTS.regular}`,
        color: PALETTES[scheme].foreground,
        background: 'none',
        colorScheme: scheme,
      }}
    />
  );
}
