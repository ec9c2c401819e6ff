import { View } from 'react-native';
import { Button, Loading, Text } from '@/components/ui';
import { MessageSkeletons } from './MessageSkeletons';

export function OlderMessagesStatus({ hasFailed, onRetry }: { hasFailed: boolean; onRetry: () => void }) {
  if (!hasFailed) {
    return (
      <Loading>
        <MessageSkeletons />
      </Loading>
    );
  }
  return (
    <View className="items-center gap-2.5 py-4">
      <Text variant="small" tone="muted" centered>
        Earlier messages didn’t load.
      </Text>
      <Button compact variant="secondary" icon="refresh" label="Try again" onPress={onRetry} />
    </View>
  );
}
