import { View } from 'react-native';
import { Text, TextLink } from '@/components/ui';
import { LEGAL_PAGE_NAMES, LEGAL_PAGES } from '@/constants/legal';
import { useAppNavigation } from '@/hooks/useAppNavigation';

export function LegalLinks({ caption }: { caption: string }) {
  const navigation = useAppNavigation();
  return (
    <View>
      <Text variant="caption" tone="muted" centered>
        {caption}
      </Text>
      <View className="-mt-2 flex-row flex-wrap justify-center gap-x-3">
        {LEGAL_PAGE_NAMES.map((page) => (
          <TextLink
            key={page}
            label={LEGAL_PAGES[page].title}
            onPress={() => navigation.navigate('Legal', { page })}
          />
        ))}
      </View>
    </View>
  );
}
