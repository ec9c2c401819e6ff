import { useAsyncAction } from '@/hooks/useAsyncAction';
import { useAppDispatch } from '@/store/hooks';
import type { MediaItem } from '@/store/uploads/selectors';
import { uploadRestarted } from '@/store/uploads/slice';
import { removeMediaItem } from '@/store/uploads/thunks';

export function useMediaItemActions() {
  const dispatch = useAppDispatch();
  const [removeItem] = useAsyncAction((item: MediaItem) => dispatch(removeMediaItem(item)));

  function retryItem({ upload }: MediaItem) {
    if (upload) dispatch(uploadRestarted({ uploadId: upload.uploadId }));
  }

  return { removeItem, retryItem };
}
