import type { Match } from '@second-take/contract';
import { View } from 'react-native';
import {
  Button,
  Chip,
  ChipGroup,
  EmptyState,
  Header,
  QueryState,
  Screen,
  Section,
  Skeleton,
} from '@/components/ui';
import type { ScreenProps } from '@/constants/routes';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { useIsCompactHeight } from '@/hooks/useIsCompactHeight';
import { useMe } from '@/hooks/useMe';
import { useGetMatchQuery } from '@/store/matches/api';
import { toFailure } from '@/utils/failure';
import { suggestOpeners } from '@/utils/openers';
import { isolateBidiText } from '@/utils/text';
import { CelebrationScreen } from './CelebrationScreen';
import { PhotoPair } from './PhotoPair';

function MatchCelebration({ match }: { match: Match }) {
  const navigation = useAppNavigation();
  const { profile } = useMe();
  const openerCount = useIsCompactHeight() ? 2 : 3;
  const openChat = (opener?: string) => navigation.replace('Chat', { matchId: match.id, opener });
  return (
    <CelebrationScreen
      title="It’s a match"
      subtitle={`You and ${isolateBidiText(match.profile.displayName)} liked each other.`}
      footer={
        <>
          <Button label="Send a message" onPress={openChat} />
          <Button variant="plain" label="Keep swiping" onPress={() => navigation.goBack()} />
        </>
      }
    >
      <PhotoPair
        myPhoto={profile.photos.find(({ status }) => status === 'ready')}
        theirPhoto={match.profile.photos[0]}
      />
      <Section label="Break the ice">
        <ChipGroup>
          {suggestOpeners(match.profile, profile.interests, openerCount).map((opener) => (
            <Chip key={opener} role="button" label={opener} onPress={() => openChat(opener)} />
          ))}
        </ChipGroup>
      </Section>
    </CelebrationScreen>
  );
}

export function MatchModalScreen({ route }: ScreenProps<'MatchModal'>) {
  const query = useGetMatchQuery({ params: { id: route.params.matchId } });
  const hasEnded = query.isError && toFailure(query.error).code === 'not_found';
  if (query.currentData && !hasEnded) return <MatchCelebration match={query.currentData} />;

  return (
    <Screen header={<Header exit="close" />}>
      <QueryState
        query={query}
        skeleton={
          <View className="grow items-center justify-center gap-6">
            <Skeleton className="h-11 w-2/3 rounded-full" />
            <Skeleton className="h-60 w-5/6 rounded-card" />
          </View>
        }
        notFound={
          <EmptyState
            icon="heart-dislike"
            title="This match has ended"
            message="There are more people to meet in Discover."
          />
        }
      >
        {() => null}
      </QueryState>
    </Screen>
  );
}
