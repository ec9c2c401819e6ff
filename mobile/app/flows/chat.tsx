import Chat from '@/app/routes/Chat';
import ChatMenu from '@/app/routes/ChatMenu';
import { SHEET_OPTIONS, Stack } from '@/app/stack';

export const chatFlow = (
  <Stack.Group>
    <Stack.Screen name="Chat" component={Chat} getId={({ params }) => params.matchId} />
    <Stack.Screen name="ChatMenu" component={ChatMenu} options={SHEET_OPTIONS} />
  </Stack.Group>
);
