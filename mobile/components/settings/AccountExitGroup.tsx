import { useState } from 'react';
import { Group, Row, Sheet } from '@/components/ui';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { useMe } from '@/hooks/useMe';
import { SignOutConfirmation } from './SignOutConfirmation';

/** The "Sign out" and "Delete account" rows. */
export function AccountExitGroup() {
  const navigation = useAppNavigation();
  const { email } = useMe();
  const [isConfirming, setConfirming] = useState(false);
  const closeSheet = () => setConfirming(false);
  return (
    <>
      <Group>
        <Row
          icon="log-out"
          label="Sign out"
          detail={email}
          trailing={null}
          onPress={() => setConfirming(true)}
        />
        <Row
          danger
          icon="trash"
          label="Delete account"
          onPress={() => navigation.navigate('DeleteAccount')}
        />
      </Group>
      <Sheet open={isConfirming} label="Sign out" onClose={closeSheet}>
        <SignOutConfirmation onCancel={closeSheet} />
      </Sheet>
    </>
  );
}
