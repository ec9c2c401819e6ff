import type { DateEvent } from '@second-take/contract';
import { useServices } from '@/context/services';
import { useAsyncAction } from '@/hooks/useAsyncAction';
import { formatShareText } from '@/utils/dates';

/** Returns a press handler that opens the share sheet with the name, time and place of `date`. */
export function useShareDate(date: DateEvent): () => void {
  const { sharing } = useServices();
  const [shareDate] = useAsyncAction(() => sharing.shareText(formatShareText(date)));
  return shareDate;
}
