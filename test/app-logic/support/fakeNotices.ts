/** A fake push gateway and notification centre. `fireNotification` and `tapNotification` drive it. */
export function createFakeNotices() {
  const noticeCallbacks = new Set();
  const tapCallbacks = new Set();
  const createSubscriber = (callbacks) => (callback) => {
    callbacks.add(callback);
    return () => callbacks.delete(callback);
  };

  const notices = {
    registeredTokens: [],
    presentedNotices: [],
    permissionRequestCount: 0,
    isPermissionGranted: true,
    fireNotification: (notice) => noticeCallbacks.forEach((callback) => callback(notice)),
    tapNotification: (target) => tapCallbacks.forEach((callback) => callback(target)),

    createPushGateway: () => ({
      register: async (token) => void notices.registeredTokens.push(token),
      onNotification: createSubscriber(noticeCallbacks),
    }),
    requestPermission: async () => void notices.permissionRequestCount++,
    async presentNotice(notice) {
      if (notices.isPermissionGranted) notices.presentedNotices.push(notice);
      return notices.isPermissionGranted;
    },
    async dismissNotifications(matchId) {
      notices.presentedNotices = notices.presentedNotices.filter(
        (notice) => matchId !== undefined && notice.matchId !== matchId,
      );
    },
    subscribeToTaps: createSubscriber(tapCallbacks),
  };
  return notices;
}
