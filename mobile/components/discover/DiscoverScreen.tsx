import { Screen } from '@/components/ui';
import { useMe } from '@/hooks/useMe';
import { getBrowsingRestriction } from '@/utils/browsing';
import { Deck } from './Deck';
import { DiscoverHeader } from './DiscoverHeader';
import { LikeLimitSheet } from './LikeLimitSheet';
import { RestrictedDeck } from './RestrictedDeck';

export function DiscoverScreen() {
  const restriction = getBrowsingRestriction(useMe());
  return (
    <Screen fixed header={<DiscoverHeader />}>
      {restriction ? <RestrictedDeck restriction={restriction} /> : <Deck />}
      <LikeLimitSheet />
    </Screen>
  );
}
