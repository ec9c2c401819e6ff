import { View } from 'react-native';
import { SupportRow } from '@/components/settings/SupportRow';
import { Group, Header, IconTile, Screen, Text } from '@/components/ui';
import { LEGAL_PAGES } from '@/constants/legal';
import type { ScreenProps } from '@/constants/routes';
import { useGetSupportQuery } from '@/store/session/api';

export function LegalScreen({ route }: ScreenProps<'Legal'>) {
  const { title, summary, sections } = LEGAL_PAGES[route.params.page];
  const { data: support } = useGetSupportQuery();
  return (
    <Screen header={<Header title={title} />}>
      <View className="gap-7 px-1 pb-2">
        <Text variant="lead">{summary}</Text>
        {sections.map(({ icon, heading, paragraphs }) => (
          <View key={heading} className="gap-2.5">
            <View className="flex-row items-center gap-3">
              <IconTile icon={icon} fill="raised" />
              <Text role="heading" aria-level={2} variant="strong" className="flex-1">
                {heading}
              </Text>
            </View>
            {paragraphs.map((paragraph) => (
              <Text key={paragraph} tone="muted">
                {paragraph}
              </Text>
            ))}
          </View>
        ))}
      </View>
      {support && (
        <Group>
          <SupportRow email={support.email} />
        </Group>
      )}
    </Screen>
  );
}
