import { createFakeNotices } from './fakeNotices';

function createMemoryStore(entries = {}) {
  const values = new Map(Object.entries(entries));
  return {
    values,
    getItem: async (key) => values.get(key) ?? null,
    setItem: async (key, value) => void values.set(key, value),
    removeItem: async (key) => void values.delete(key),
  };
}

function createFakeReminders() {
  const fake = {
    scheduled: [],
    replaceReminders: async (reminders) => void (fake.scheduled = reminders),
  };
  return fake;
}

/** In-memory device services. Pass the same object to a second store to simulate a restart. */
export function createFakeDevice({ signedIn = false } = {}) {
  const tokens = JSON.stringify({ accessToken: 'access', refreshToken: 'refresh' });
  const listeners = new Set();
  return {
    storage: createMemoryStore(),
    secureStorage: createMemoryStore(signedIn ? { 'second-take.tokens': tokens } : {}),
    notices: createFakeNotices(),
    reminders: createFakeReminders(),
    sharing: { deleteSharedFiles: () => undefined },
    resetMediaCache: async () => undefined,
    subscribeToNetwork(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
    setNetwork: (hasNetwork) => listeners.forEach((listener) => listener(hasNetwork)),
  };
}
