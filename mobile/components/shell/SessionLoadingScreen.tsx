import { View } from 'react-native';
import { Button, ErrorState, Loading, Screen, Wordmark } from '@/components/ui';
import { useAsyncAction } from '@/hooks/useAsyncAction';
import { useAppDispatch } from '@/store/hooks';
import { useGetMeQuery } from '@/store/me/api';
import { signOut } from '@/store/session/thunks';

/** Shown while tokens exist but `GET /me` has not returned. */
export function SessionLoadingScreen() {
  const dispatch = useAppDispatch();
  const { error, isFetching, refetch } = useGetMeQuery();
  const [handleSignOut] = useAsyncAction(() => dispatch(signOut()));

  return (
    <Screen footer={error && <Button variant="plain" label="Sign out" onPress={handleSignOut} />}>
      {error ? (
        <ErrorState error={error} busy={isFetching} onRetry={() => void refetch()} />
      ) : (
        <Loading>
          <View className="grow items-center justify-center">
            <Wordmark size={36} />
          </View>
        </Loading>
      )}
    </Screen>
  );
}
