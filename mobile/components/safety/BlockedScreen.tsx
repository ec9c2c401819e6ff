import type { BlockedMember } from '@second-take/contract';
import { useState } from 'react';
import { PagedGroup } from '@/components/lists/PagedGroup';
import { Avatar, Button, Confirmation, EmptyState, Header, Row, Screen, Sheet, Text } from '@/components/ui';
import { useUnblockMember } from '@/hooks/safety/useUnblockMember';
import { useNow } from '@/hooks/useNow';
import { useListBlocksInfiniteQuery } from '@/store/safety/api';
import { formatMemberName } from '@/utils/memberName';
import { formatDate } from '@/utils/time';

function UnblockConfirmation({ member, onClose }: { member: BlockedMember; onClose: () => void }) {
  const { unblockMember, isUnblocking, errorMessage } = useUnblockMember(member.userId, onClose);
  return (
    <Confirmation
      icon="lock-open"
      title={`Unblock ${formatMemberName(member.displayName)}?`}
      message="You may see each other on Second Take again. A match or chat that you had won’t come back."
      confirmLabel="Unblock"
      busy={isUnblocking}
      error={errorMessage}
      onConfirm={() => void unblockMember()}
      onCancel={onClose}
    />
  );
}

export function BlockedScreen() {
  const query = useListBlocksInfiniteQuery();
  const now = useNow();
  const [selectedMember, setSelectedMember] = useState<BlockedMember | null>(null);
  const closeSheet = () => setSelectedMember(null);

  return (
    <Screen fixed header={<Header title="Blocked people" />}>
      <PagedGroup
        query={query}
        getKey={({ userId }) => userId}
        header={
          <Text tone="muted" className="pb-4">
            You can’t see or message each other, and they haven’t been told.
          </Text>
        }
        empty={
          <EmptyState
            icon="ban"
            title="You haven’t blocked anyone"
            message="If you ever need to, choose Report or block on their profile or in your chat."
          />
        }
        renderRow={(member) => (
          <Row
            leading={<Avatar photo={undefined} size={40} />}
            label={member.displayName ?? 'Name unavailable'}
            detail={`Blocked ${formatDate(member.createdAt, now)}`}
            trailing={
              <Button
                compact
                variant="secondary"
                label="Unblock"
                aria-label={`Unblock ${formatMemberName(member.displayName)}`}
                onPress={() => setSelectedMember(member)}
              />
            }
          />
        )}
      />
      <Sheet open={selectedMember !== null} label="Unblock" onClose={closeSheet}>
        {selectedMember && <UnblockConfirmation member={selectedMember} onClose={closeSheet} />}
      </Sheet>
    </Screen>
  );
}
