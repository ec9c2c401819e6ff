import type { Match } from '@second-take/contract';
import { FlatList } from 'react-native';
import { Avatar, Section, Text, Touchable } from '@/components/ui';
import type { MatchList } from '@/hooks/chat/useMatchLists';
import { useAppNavigation } from '@/hooks/useAppNavigation';

function NewMatch({ match: { id, profile } }: { match: Match }) {
  const navigation = useAppNavigation();
  return (
    <Touchable
      aria-label={`${profile.displayName}, new match`}
      className="w-[72px] gap-1.5"
      onPress={() => navigation.navigate('Chat', { matchId: id })}
    >
      <Avatar ring photo={profile.photos[0]} size={72} />
      <Text variant="caption" weight="medium" centered numberOfLines={1}>
        {profile.displayName}
      </Text>
    </Touchable>
  );
}

export function NewMatchesRow({ list }: { list: MatchList }) {
  return (
    <Section label="New matches">
      <FlatList
        horizontal
        data={list.matches}
        renderItem={({ item }) => <NewMatch match={item} />}
        onEndReached={list.loadNextPage}
        showsHorizontalScrollIndicator={false}
        className="-mx-4"
        contentContainerClassName="gap-4 px-4"
      />
    </Section>
  );
}
