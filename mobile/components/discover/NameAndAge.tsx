import { View } from 'react-native';
import { Text } from '@/components/ui';
import type { PlayableCard } from '@/utils/cards';

const MAX_TITLE_NAME_LENGTH = 12;

/** Separate text nodes keep the age visible after a truncated or right-to-left name. */
export function NameAndAge({ card, numberOfLines }: { card: PlayableCard; numberOfLines?: number }) {
  const variant = card.displayName.length > MAX_TITLE_NAME_LENGTH ? 'heading' : 'title';
  return (
    <View className="shrink flex-row items-baseline gap-1.5">
      <Text variant={variant} weight="heavy" numberOfLines={numberOfLines} className="shrink">
        {card.displayName}
      </Text>
      <Text variant={variant} weight="regular">
        {card.age}
      </Text>
    </View>
  );
}
