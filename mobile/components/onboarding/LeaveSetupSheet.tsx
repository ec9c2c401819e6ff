import { useState } from 'react';
import { SignOutConfirmation } from '@/components/settings/SignOutConfirmation';
import { Menu, Sheet } from '@/components/ui';
import { useAppNavigation } from '@/hooks/useAppNavigation';

function LeaveSetupMenu({ onClose }: { onClose: () => void }) {
  const navigation = useAppNavigation();
  const [isConfirmingSignOut, setIsConfirmingSignOut] = useState(false);

  function openAccountDeletion() {
    onClose();
    navigation.navigate('DeleteAccount');
  }

  if (isConfirmingSignOut) return <SignOutConfirmation onCancel={onClose} />;
  return (
    <Menu
      title="Finish another time?"
      items={[
        {
          icon: 'log-out',
          label: 'Sign out',
          detail: 'We’ll keep the steps you finished.',
          onPress: () => setIsConfirmingSignOut(true),
        },
        { icon: 'trash', label: 'Delete account', danger: true, onPress: openAccountDeletion },
      ]}
      onCancel={onClose}
    />
  );
}

export function LeaveSetupSheet({ isOpen, onClose }: { isOpen: boolean; onClose: () => void }) {
  return (
    <Sheet open={isOpen} label="Leave setup" onClose={onClose}>
      <LeaveSetupMenu onClose={onClose} />
    </Sheet>
  );
}
