import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Button, EmptyState, IconButton, QueryState } from '@/components/ui';
import type { ScreenProps } from '@/constants/routes';
import { useProfileDetail } from '@/hooks/discover/useProfileDetail';
import { ProfileContent, ProfileSkeleton } from './ProfileContent';
import { SwipeButtons } from './SwipeButtons';

const BUTTON_TOP_MARGIN = 12;

export function ProfileDetailScreen({ navigation, route }: ScreenProps<'ProfileDetail'>) {
  const { userId, from } = route.params;
  const { top, bottom } = useSafeAreaInsets();
  const isPreview = from === 'self';
  const canSwipe = from === 'deck' || from === 'views';
  const query = useProfileDetail(userId, isPreview);
  const closeScreen = () => navigation.goBack();
  const openSafety = () =>
    navigation.navigate('Safety', { userId, displayName: query.currentData?.displayName ?? null });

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
    <View className="flex-1 bg-page" style={{ paddingTop: top, paddingBottom: bottom }}>
      <View className="absolute left-4 z-10" style={{ top: top + BUTTON_TOP_MARGIN }}>
        <IconButton variant="overMedia" icon="chevron-down" label="Close" onPress={closeScreen} />
      </View>
      {!isPreview && (
        <View className="absolute right-4 z-10" style={{ top: top + BUTTON_TOP_MARGIN }}>
          <IconButton
            variant="overMedia"
            icon="shield-outline"
            label="Report or block"
            onPress={openSafety}
          />
        </View>
      )}
      <QueryState query={query} skeleton={<ProfileSkeleton />} notFound={unavailableState}>
        {(card) => (
          <>
            <ProfileContent card={card} isPreview={isPreview} />
            {canSwipe && <SwipeButtons card={card} onSwiped={closeScreen} />}
          </>
        )}
      </QueryState>
    </View>
  );
}
