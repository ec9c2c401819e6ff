import { useState } from 'react';
import { View } from 'react-native';
import { Icon, Touchable } from '@/components/ui';
import { useLayoutSize } from '@/hooks/useLayoutSize';
import type { MediaItem } from '@/store/uploads/selectors';
import { computeSlots, findSlotIndex, moveItem } from '@/utils/photoGrid';
import { DraggableTile } from './DraggableTile';
import { PhotoTile } from './PhotoTile';

interface PhotoGridProps {
  items: MediaItem[];
  onAdd: () => void;
  onPressItem: (item: MediaItem) => void;
  onMoveItem: (item: MediaItem, toIndex: number) => void;
}

export function PhotoGrid({ items, onAdd, onPressItem, onMoveItem }: PhotoGridProps) {
  const [gridSize, onLayout] = useLayoutSize();
  const [drag, setDrag] = useState<{ fromIndex: number; toIndex: number } | null>(null);
  const slots = gridSize.width > 0 ? computeSlots(gridSize) : [];
  const displayOrder = drag ? moveItem(items, drag.fromIndex, drag.toIndex) : items;

  function updateDrag(fromIndex: number, x: number, y: number) {
    const toIndex = findSlotIndex(slots, x, y);
    // Only photos that the server has can be reordered.
    if (items[toIndex]?.media && toIndex !== drag?.toIndex) setDrag({ fromIndex, toIndex });
  }

  function finishDrag(item: MediaItem) {
    if (drag && drag.toIndex !== drag.fromIndex) onMoveItem(item, drag.toIndex);
    setDrag(null);
  }

  return (
    <View testID="photo-grid" onLayout={onLayout} className="aspect-[4/5] w-full">
      {slots.map(
        (slot, index) =>
          index >= items.length && (
            <View key={index} className="absolute" style={slot}>
              <Touchable
                aria-label={`Add photo ${index + 1}`}
                onPress={onAdd}
                className="flex-1 items-center justify-center rounded-[18px] border border-dashed border-outline bg-group"
              >
                <Icon name={index === 0 ? 'camera' : 'add'} size={index === 0 ? 36 : 26} tone="muted" />
              </Touchable>
            </View>
          ),
      )}
      {items.map((item, index) => {
        const displayIndex = displayOrder.indexOf(item);
        const slot = slots[displayIndex];
        return (
          slot && (
            <DraggableTile
              key={item.key}
              slot={slot}
              isEnabled={item.state.status === 'ready'}
              onDragMove={(x, y) => updateDrag(index, x, y)}
              onDrop={() => finishDrag(item)}
            >
              <PhotoTile item={item} index={displayIndex} onPress={() => onPressItem(item)} />
              {drag?.fromIndex === index && (
                <View
                  testID="dragged-photo"
                  className="absolute inset-0 rounded-[18px] border-[3px] border-primary"
                />
              )}
            </DraggableTile>
          )
        );
      })}
    </View>
  );
}
