import { memo } from 'react';
import { View } from 'react-native';
import { Icon, IconButton, Text, Touchable, type IconName } from '@/components/ui';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import type { MessageItem } from '@/store/chat/timeline';
import { selectIsOnline } from '@/store/connection/slice';
import { useAppDispatch, useAppSelector } from '@/store/hooks';
import { entryRemoved, entryRetried } from '@/store/outbox/slice';
import { joinClasses } from '@/utils/joinClasses';

const DELIVERY_LABELS = {
  offline: { icon: 'time-outline', label: 'Waiting for a connection' },
  pending: { icon: 'time-outline', label: 'Sending…' },
  sent: { icon: 'checkmark', label: 'Sent' },
  delivered: { icon: 'checkmark-done', label: 'Delivered' },
  read: { icon: 'checkmark-done', label: 'Read' },
} satisfies Record<string, { icon: IconName; label: string }>;

type MessageRowProps = MessageItem & { matchName: string };

function Bubble({ body, isOwn, matchName, isSelectable }: MessageRowProps & { isSelectable: boolean }) {
  return (
    <View
      accessible
      role="article"
      aria-label={`${isOwn ? 'You' : matchName}: ${body}`}
      className={joinClasses(
        'max-w-[80%] rounded-[20px] px-[14px] py-[9px]',
        isOwn ? 'self-end bg-primary' : 'self-start bg-field',
      )}
      style={{ borderCurve: 'continuous' }}
    >
      <Text selectable={isSelectable} tone={isOwn ? 'on-primary' : 'foreground'}>
        {body}
      </Text>
    </View>
  );
}

function DeliveryStatus({ status }: { status: keyof typeof DELIVERY_LABELS }) {
  const isOnline = useAppSelector(selectIsOnline);
  const { icon, label } = DELIVERY_LABELS[status === 'pending' && !isOnline ? 'offline' : status];
  return (
    <View className="flex-row items-center gap-1 self-end pr-1 pt-1.5">
      <Icon name={icon} size={14} tone={status === 'read' ? 'success' : 'muted'} />
      <Text variant="caption" tone="muted">
        {label}
      </Text>
    </View>
  );
}

function UnsentMessage(message: MessageRowProps) {
  const dispatch = useAppDispatch();
  useAnnouncement('Message not sent');
  return (
    <View className="flex-row items-start gap-1.5 pt-1.5">
      <Touchable className="flex-1 gap-1.5" onPress={() => dispatch(entryRetried(message.id))}>
        <Bubble {...message} isSelectable={false} />
        <View className="flex-row items-center justify-end gap-1 pr-1">
          <Icon name="alert-circle" size={14} tone="error" />
          <Text variant="caption" weight="medium" tone="error" className="shrink">
            Not sent. Tap to retry
          </Text>
        </View>
        {message.status === 'rejected' && (
          <Text variant="caption" tone="muted" className="-mt-1 self-end pb-1 pr-1">
            {message.failureMessage}
          </Text>
        )}
      </Touchable>
      <IconButton
        variant="plain"
        icon="trash-outline"
        label="Discard message"
        className="-mr-2 -mt-0.5"
        onPress={() => dispatch(entryRemoved(message.id))}
      />
    </View>
  );
}

export const MessageRow = memo(function MessageRow(message: MessageRowProps) {
  const { status } = message;
  if (status === 'failed' || status === 'rejected') return <UnsentMessage {...message} />;
  return (
    <View className="pt-1.5">
      <Bubble {...message} isSelectable />
      {status && <DeliveryStatus status={status} />}
    </View>
  );
});
