import type { Notice } from '@second-take/contract';
import { useCallback, useEffect } from 'react';
import { useAppIsActive } from '@/hooks/useAppIsActive';
import { useAppDispatch, useAppSelector } from '@/store/hooks';
import { selectBanners } from '@/store/notices/slice';
import { markNoticesSeen } from '@/store/notices/thunks';

const getDisplayDurationMs = ({ body }: Notice) => 4000 + body.length * 50;

/** The notice to show now. It expires only while the app is in the foreground. */
export function useBanner() {
  const dispatch = useAppDispatch();
  const isActive = useAppIsActive();
  const notice = useAppSelector((state) => (isActive ? selectBanners(state)[0] : undefined));

  const dismissBanner = useCallback(() => {
    if (notice) dispatch(markNoticesSeen([notice]));
  }, [notice, dispatch]);

  useEffect(() => {
    if (!notice) return;
    const timer = setTimeout(dismissBanner, getDisplayDurationMs(notice));
    return () => clearTimeout(timer);
  }, [notice, dismissBanner]);

  return { notice, dismissBanner };
}
