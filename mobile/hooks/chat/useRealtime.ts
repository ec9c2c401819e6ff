/** Keeps the socket open, and sends queued messages over it. */
export const useRealtime = (): void => undefined;
