import { LIMITS } from '@second-take/contract';
import { useServices } from '@/context/services';
import { useAsyncAction } from '@/hooks/useAsyncAction';
import type { PhotoSource } from '@/services/capture/types';
import { useAppDispatch, useAppSelector } from '@/store/hooks';
import { useOrderPhotosMutation } from '@/store/profileEditing/api';
import { toastShown } from '@/store/toast/slice';
import { selectPhotoItems, type MediaItem } from '@/store/uploads/selectors';
import { uploadQueued } from '@/store/uploads/slice';
import type { LocalImage } from '@/utils/localMedia';
import { moveItem } from '@/utils/photoGrid';
import { useDeviceRequest } from './useDeviceRequest';

export function usePhotoEditor() {
  const { capture } = useServices();
  const { state: requestState, startRequest } = useDeviceRequest();
  const dispatch = useAppDispatch();
  const items = useAppSelector(selectPhotoItems);
  const [orderPhotos] = useOrderPhotosMutation();
  const freeSlotCount = Math.max(0, LIMITS.photos - items.length);

  function addPhotos(files: LocalImage[]) {
    for (const file of files.slice(0, freeSlotCount)) dispatch(uploadQueued({ kind: 'photo', file }));
    // Older Android pickers ignore the selection limit.
    if (files.length > freeSlotCount) {
      dispatch(
        toastShown(`A profile holds ${LIMITS.photos} photos, so we added the first ${freeSlotCount}.`),
      );
    }
  }

  const pickPhotos = (source: PhotoSource) =>
    startRequest({
      permissions: [source],
      getResult: () => capture.pickPhotos(source, freeSlotCount),
      onResult: addPhotos,
      errorMessage: 'We couldn’t open that as a photo. Try again, or choose another.',
    });

  const [movePhoto] = useAsyncAction((item: MediaItem, toIndex: number) => {
    const ids = moveItem(items, items.indexOf(item), toIndex).flatMap(({ media }) => media?.id ?? []);
    return orderPhotos({ body: { ids } }).unwrap();
  });

  return { items, requestState, pickPhotos, movePhoto };
}
