import Chat from '@/app/routes/Chat';
import { Stack } from '@/app/stack';

export const chatFlow = <Stack.Screen name="Chat" component={Chat} />;
