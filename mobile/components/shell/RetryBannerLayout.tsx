import { useMemo, type ReactNode } from 'react';
import { View } from 'react-native';
import { SafeAreaInsetsContext, useSafeAreaInsets } from 'react-native-safe-area-context';
import { Button, Icon, Text } from '@/components/ui';
import { useNetworkListener } from '@/hooks/shell/useNetworkListener';
import { useAsyncAction } from '@/hooks/useAsyncAction';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import { selectHasNetwork, selectIsOnline } from '@/store/connection/slice';
import { checkConnection } from '@/store/connection/thunks';
import { useAppDispatch, useAppSelector } from '@/store/hooks';

function RetryBanner() {
  const dispatch = useAppDispatch();
  const { top } = useSafeAreaInsets();
  const [retryConnection, isRetrying] = useAsyncAction(() => dispatch(checkConnection()));
  const message = useAppSelector(selectHasNetwork) ? 'Can’t reach Second Take' : 'You’re offline';
  useAnnouncement(message);
  return (
    <View className="flex-row items-center gap-2.5 bg-raised pl-4 pr-1" style={{ paddingTop: top }}>
      <Icon name="cloud-offline" size={18} tone="muted" />
      <Text role="status" variant="small" weight="medium" className="flex-1">
        {message}
      </Text>
      <Button compact variant="plain" label="Retry" busy={isRetrying} onPress={retryConnection} />
    </View>
  );
}

/** Renders the retry banner above `children` while the server is unreachable. */
export function RetryBannerLayout({ children }: { children: ReactNode }) {
  useNetworkListener();
  const isOnline = useAppSelector(selectIsOnline);
  const insets = useSafeAreaInsets();
  const contentInsets = useMemo(() => (isOnline ? insets : { ...insets, top: 0 }), [isOnline, insets]);
  return (
    <>
      {!isOnline && <RetryBanner />}
      <SafeAreaInsetsContext value={contentInsets}>
        <View className="flex-1">{children}</View>
      </SafeAreaInsetsContext>
    </>
  );
}
