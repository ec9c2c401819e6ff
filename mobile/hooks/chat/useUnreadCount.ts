/** The number on the Chats tab. */
export const useUnreadCount = (): number => 0;
