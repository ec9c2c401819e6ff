import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Text } from './Text';

export function SectionLabel({ children, className }: { children: string; className?: string }) {
  return (
    <Text role="heading" aria-level={2} variant="label" tone="muted" className={className}>
      {children}
    </Text>
  );
}

export function Section({ label, children }: { label: string; children: ReactNode }) {
  return (
    <View className="gap-2.5">
      <SectionLabel>{label}</SectionLabel>
      {children}
    </View>
  );
}
