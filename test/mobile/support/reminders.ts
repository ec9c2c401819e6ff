export const createFakeReminders = () => ({});
