import { DeviceRequestNotice } from '@/components/onboarding/DeviceRequestNotice';
import { Menu, Sheet } from '@/components/ui';
import { useServices } from '@/context/services';
import { useDeviceRequest } from '@/hooks/profile/useDeviceRequest';
import type { LocalImage } from '@/utils/localMedia';

interface AddPhotoSheetProps {
  isOpen: boolean;
  maxCount: number;
  onPick: (photos: LocalImage[]) => void;
  onClose: () => void;
}

/** Stays open until the picker returns, because iOS cannot present a picker while a modal is closing. */
export function AddPhotoSheet({ isOpen, maxCount, onPick, onClose }: AddPhotoSheetProps) {
  const { capture } = useServices();
  const { state, startRequest, cancelRequest } = useDeviceRequest();
  const isPending = state.status === 'pending';

  const pickPhotos = (source: 'camera' | 'library') =>
    startRequest({
      permissions: [source],
      getResult: () => capture.pickPhotos(source, maxCount),
      onResult(photos) {
        onPick(photos);
        onClose();
      },
      errorMessage: 'We couldn’t open that as a photo. Try again, or choose another.',
    });

  function cancelAndClose() {
    cancelRequest();
    onClose();
  }

  return (
    <Sheet open={isOpen} label="Add photos" onClose={cancelAndClose}>
      <DeviceRequestNotice state={state} />
      <Menu
        title={isPending ? 'Preparing your photos…' : 'Add photos'}
        items={[
          {
            icon: 'images',
            label: 'Choose from library',
            disabled: isPending,
            onPress: () => pickPhotos('library'),
          },
          { icon: 'camera', label: 'Take a photo', disabled: isPending, onPress: () => pickPhotos('camera') },
        ]}
        onCancel={cancelAndClose}
      />
    </Sheet>
  );
}
