export const createFakeRealtime = () => ({});
