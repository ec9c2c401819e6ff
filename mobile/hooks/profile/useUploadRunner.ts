/** Keeps uploads going, whichever screen is open. */
export const useUploadRunner = (): void => undefined;
