import { View } from 'react-native';
import { Text } from './Text';

/** The header of a tab. */
export function PageTitle({ title, subtitle }: { title: string; subtitle?: string }) {
  return (
    <View className="min-h-[64px] justify-center px-4 pb-2.5 pt-4">
      <Text role="heading" variant="title">
        {title}
      </Text>
      {subtitle !== undefined && <Text tone="muted">{subtitle}</Text>}
    </View>
  );
}
