import { useCallback, useState } from 'react';
import { getNextPreloadLevel, PRELOAD_LEVEL } from '@/utils/preloading';

interface Report {
  userId?: string;
  level: number;
}

// Reports name their card, because React can apply the last one of a swiped card after the swipe.
const getLevelOf = (userId: string | undefined, report: Report) =>
  report.userId === userId ? report.level : PRELOAD_LEVEL.nothing;

/** Follows the forward buffer that the top card reports, and starts again with each new top card. */
export function usePreloadLevel(topUserId: string | undefined) {
  const [report, setReport] = useState<Report>({ level: PRELOAD_LEVEL.nothing });
  const reportForwardBuffer = useCallback((userId: string, forwardBufferSec: number) => {
    setReport((previous) => {
      const level = getNextPreloadLevel(getLevelOf(userId, previous), forwardBufferSec);
      return previous.userId === userId && previous.level === level ? previous : { userId, level };
    });
  }, []);
  return { preloadLevel: getLevelOf(topUserId, report), reportForwardBuffer };
}
