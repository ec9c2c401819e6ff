import { InlineNotice, Menu } from '@/components/ui';
import type { RowProps } from '@/components/ui/Row';
import { useMediaItemActions } from '@/hooks/profile/useMediaItemActions';
import type { MediaItem } from '@/store/uploads/selectors';
import { isUploadActive } from '@/store/uploads/transitions';

interface PhotoMenuProps {
  item: MediaItem;
  items: MediaItem[];
  onMove: (item: MediaItem, toIndex: number) => void;
  onClose: () => void;
}

export function PhotoMenu({ item, items, onMove, onClose }: PhotoMenuProps) {
  const { removeItem, retryItem } = useMediaItemActions();
  const index = items.indexOf(item);
  const failedState = item.state.status === 'failed' ? item.state : undefined;
  const isMovable = item.state.status === 'ready';

  const rows: RowProps[] = [];
  function addRow(row: RowProps, runAction: () => void) {
    rows.push({
      ...row,
      onPress() {
        onClose();
        runAction();
      },
    });
  }

  if (failedState?.canRetry) addRow({ icon: 'refresh', label: 'Try again' }, () => retryItem(item));
  if (isMovable && index > 0) addRow({ icon: 'star', label: 'Make first' }, () => onMove(item, 0));
  if (isMovable && index > 1)
    addRow({ icon: 'arrow-back', label: 'Move earlier' }, () => onMove(item, index - 1));
  if (isMovable && items[index + 1]?.media) {
    addRow({ icon: 'arrow-forward', label: 'Move later' }, () => onMove(item, index + 1));
  }
  const removeLabel = isUploadActive(item) ? 'Cancel upload' : 'Remove photo';
  addRow({ icon: 'trash', label: removeLabel, danger: true }, () => removeItem(item));

  return (
    <>
      <InlineNotice tone="error" message={failedState?.message} />
      <Menu title={`Photo ${index + 1}`} items={rows} onCancel={onClose} />
    </>
  );
}
