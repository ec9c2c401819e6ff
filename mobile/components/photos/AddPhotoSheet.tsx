import { useState } from 'react';
import { Menu, Sheet } from '@/components/ui';
import type { PhotoSource } from '@/services/capture/types';

interface AddPhotoSheetProps {
  isOpen: boolean;
  /** Called after the sheet is dismissed. On iOS, a modal that presents a picker can fail to close. */
  onChooseSource: (source: PhotoSource) => void;
  onClose: () => void;
}

export function AddPhotoSheet({ isOpen, onChooseSource, onClose }: AddPhotoSheetProps) {
  const [chosenSource, setChosenSource] = useState<PhotoSource | null>(null);

  function chooseSource(source: PhotoSource) {
    setChosenSource(source);
    onClose();
  }

  function reportChosenSource() {
    if (chosenSource) onChooseSource(chosenSource);
    setChosenSource(null);
  }

  return (
    <Sheet open={isOpen} label="Add photos" onClose={onClose} onClosed={reportChosenSource}>
      <Menu
        title="Add photos"
        items={[
          { icon: 'images', label: 'Choose from library', onPress: () => chooseSource('library') },
          { icon: 'camera', label: 'Take a photo', onPress: () => chooseSource('camera') },
        ]}
        onCancel={onClose}
      />
    </Sheet>
  );
}
