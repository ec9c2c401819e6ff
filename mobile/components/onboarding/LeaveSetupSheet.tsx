import { Menu, Sheet } from '@/components/ui';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { useAsyncAction } from '@/hooks/useAsyncAction';
import { useAppDispatch } from '@/store/hooks';
import { signOut } from '@/store/session/thunks';

export function LeaveSetupSheet({ isOpen, onClose }: { isOpen: boolean; onClose: () => void }) {
  const dispatch = useAppDispatch();
  const navigation = useAppNavigation();
  const [startSignOut] = useAsyncAction(() => dispatch(signOut()));

  function openAccountDeletion() {
    onClose();
    navigation.navigate('DeleteAccount');
  }

  return (
    <Sheet open={isOpen} label="Leave setup" onClose={onClose}>
      <Menu
        title="Finish another time?"
        items={[
          {
            icon: 'log-out',
            label: 'Sign out',
            detail: 'We’ll keep the steps you finished.',
            onPress: startSignOut,
          },
          { icon: 'trash', label: 'Delete account', danger: true, onPress: openAccountDeletion },
        ]}
        onCancel={onClose}
      />
    </Sheet>
  );
}
