/** Keeps the deck filled, and sends queued swipes. */
export const useDeckSync = (): void => undefined;
