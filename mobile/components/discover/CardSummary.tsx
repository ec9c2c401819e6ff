import { memo } from 'react';
import { View } from 'react-native';
import { Avatar, Icon, Pill, Text } from '@/components/ui';
import { compareInterests, formatDistanceAndIntent, type PlayableCard } from '@/utils/cards';
import { NameAndAge } from './NameAndAge';

const MAX_INTEREST_COUNT = 3;

interface CardSummaryProps {
  card: PlayableCard;
  myInterestIds: string[];
  hasChevron: boolean;
}

/** The name panel of a card. */
export const CardSummary = memo(function CardSummary({ card, myInterestIds, hasChevron }: CardSummaryProps) {
  const interests = compareInterests(card.interests, myInterestIds).slice(0, MAX_INTEREST_COUNT);
  return (
    <View className="pointer-events-none gap-2">
      <View className="flex-row items-center gap-2">
        <View className="rounded-full border-[1.5px] border-white">
          <Avatar photo={card.photos[0]} size={36} />
        </View>
        <NameAndAge card={card} numberOfLines={1} />
        {hasChevron && <Icon name="chevron-up-circle" size={24} />}
      </View>
      <View className="flex-row items-center gap-1.5">
        <Icon name={card.distanceKm === null ? 'sparkles' : 'location'} size={14} />
        <Text variant="small" weight="medium" maxFontSizeMultiplier={1.4} className="shrink">
          {formatDistanceAndIntent(card)}
        </Text>
      </View>
      {interests.length > 0 && (
        // Shows one row: a pill that does not fit wraps below the clipped area.
        <View className="max-h-9 flex-row flex-wrap gap-x-1.5 gap-y-3 overflow-hidden">
          {interests.map(({ id, emoji, label, isShared }) => (
            <Pill key={id} variant={isShared ? 'primary' : 'overScrim'} label={`${emoji} ${label}`} />
          ))}
        </View>
      )}
    </View>
  );
});
