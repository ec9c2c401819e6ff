import { useState } from 'react';
import { View } from 'react-native';
import { SignOutConfirmation } from '@/components/settings/SignOutConfirmation';
import { Button, ErrorState, Loading, Screen, Sheet, Wordmark } from '@/components/ui';
import { useGetMeQuery } from '@/store/me/api';

/** Shown while tokens exist but `GET /me` has not returned. */
export function SessionLoadingScreen() {
  const { error, isFetching, refetch } = useGetMeQuery();
  const [isConfirming, setConfirming] = useState(false);
  const closeSheet = () => setConfirming(false);

  return (
    <Screen footer={error && <Button variant="plain" label="Sign out" onPress={() => setConfirming(true)} />}>
      {error ? (
        <ErrorState error={error} busy={isFetching} onRetry={() => void refetch()} />
      ) : (
        <Loading>
          <View className="grow items-center justify-center">
            <Wordmark size={36} />
          </View>
        </Loading>
      )}
      <Sheet open={isConfirming} label="Sign out" onClose={closeSheet}>
        <SignOutConfirmation onCancel={closeSheet} />
      </Sheet>
    </Screen>
  );
}
