export const createFakeNotices = () => ({});
