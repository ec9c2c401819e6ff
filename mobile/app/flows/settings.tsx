import ChangePassword from '@/app/routes/ChangePassword';
import DeleteAccount from '@/app/routes/DeleteAccount';
import Legal from '@/app/routes/Legal';
import { Stack } from '@/app/stack';

export const settingsFlow = <Stack.Screen name="ChangePassword" component={ChangePassword} />;

export const deletionFlow = <Stack.Screen name="DeleteAccount" component={DeleteAccount} />;

export const legalFlow = <Stack.Screen name="Legal" component={Legal} />;
