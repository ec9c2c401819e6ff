import type { ModerationAction } from '@second-take/contract';
import { useState } from 'react';
import { PagedGroup } from '@/components/lists/PagedGroup';
import { Confirmation, EmptyState, Sheet } from '@/components/ui';
import { useUndoAction } from '@/hooks/moderation/useUndoAction';
import { useNow } from '@/hooks/useNow';
import { useListModerationActionsInfiniteQuery } from '@/store/moderation/api';
import { formatMemberName } from '@/utils/memberName';
import { HistoryRow } from './HistoryRow';

function UndoConfirmation({ entry, onClose }: { entry: ModerationAction; onClose: () => void }) {
  const { undoAction, isUndoing, errorMessage } = useUndoAction(entry.id, onClose);
  const name = formatMemberName(entry.subjectName);
  const isSuspension = entry.action === 'suspend';
  return (
    <Confirmation
      icon="arrow-undo"
      title={isSuspension ? `Lift the suspension of ${name}?` : `Restore the media of ${name}?`}
      message="If another report led to the same action, that one still stands. The undo is logged."
      confirmLabel={isSuspension ? 'Lift suspension' : 'Restore media'}
      busy={isUndoing}
      error={errorMessage}
      onConfirm={() => void undoAction()}
      onCancel={onClose}
    />
  );
}

export function ModerationHistory() {
  const query = useListModerationActionsInfiniteQuery();
  const now = useNow();
  const [selectedEntry, setSelectedEntry] = useState<ModerationAction | null>(null);
  const closeSheet = () => setSelectedEntry(null);
  return (
    <>
      <PagedGroup
        query={query}
        getKey={({ id }) => id}
        empty={
          <EmptyState
            icon="time"
            title="No decisions yet"
            message="Every decision is logged here, where you can undo a hide or a suspension."
          />
        }
        renderRow={(entry) => <HistoryRow entry={entry} now={now} onUndo={() => setSelectedEntry(entry)} />}
      />
      <Sheet open={selectedEntry !== null} label="Undo" onClose={closeSheet}>
        {selectedEntry && <UndoConfirmation entry={selectedEntry} onClose={closeSheet} />}
      </Sheet>
    </>
  );
}
