import { useState } from 'react';
import { Button, EmptyState, QueryState, Screen } from '@/components/ui';
import type { ScreenProps } from '@/constants/routes';
import { useProfileDetail } from '@/hooks/discover/useProfileDetail';
import { isTransient, toFailure } from '@/utils/failure';
import { ProfileActions } from './ProfileActions';
import { ProfileContent, ProfileSkeleton } from './ProfileContent';
import { ProfileHeader } from './ProfileHeader';

export function ProfileDetailScreen({ navigation, route }: ScreenProps<'ProfileDetail'>) {
  const { userId, from } = route.params;
  const isPreview = from === 'self';
  const hasActions = from === 'deck' || from === 'views';
  const query = useProfileDetail(userId, isPreview);
  const [isIntroVisible, setIsIntroVisible] = useState(true);
  const displayName = query.currentData?.displayName;
  const isErrorShown = query.isError && !(query.currentData && isTransient(toFailure(query.error)));
  const closeScreen = () => navigation.goBack();
  const openSafety = () => navigation.navigate('Safety', { userId, displayName: displayName ?? null });

  const unavailableState = (
    <EmptyState
      icon="person-remove"
      title="This profile isn’t available"
      message="They may have paused their profile or left Second Take."
    >
      <Button variant="secondary" label="Go back" onPress={closeScreen} />
    </EmptyState>
  );

  return (
    <Screen fixed>
      <ProfileHeader
        isOverMedia={!isErrorShown && isIntroVisible}
        title={displayName}
        onClose={closeScreen}
        onOpenSafety={isPreview ? undefined : openSafety}
      />
      <QueryState query={query} skeleton={<ProfileSkeleton />} notFound={unavailableState}>
        {(card) => (
          <>
            <ProfileContent card={card} isPreview={isPreview} onIntroVisibilityChange={setIsIntroVisible} />
            {hasActions && <ProfileActions card={card} isFromDeck={from === 'deck'} />}
          </>
        )}
      </QueryState>
    </Screen>
  );
}
