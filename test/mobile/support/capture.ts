export const createFakeCapture = () => ({});
