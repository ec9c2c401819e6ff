import { useState } from 'react';
import { Confirmation, Menu, SheetPanel } from '@/components/ui';
import type { ScreenProps } from '@/constants/routes';
import { useBlockMember } from '@/hooks/safety/useBlockMember';
import { useAppDispatch } from '@/store/hooks';
import { toastShown } from '@/store/toast/slice';
import { formatMemberName } from '@/utils/memberName';

export function SafetyScreen({ navigation, route: { params } }: ScreenProps<'Safety'>) {
  const dispatch = useAppDispatch();
  const [isConfirmingBlock, setConfirmingBlock] = useState(false);
  const { blockMember, isBlocking, errorMessage } = useBlockMember(params.userId, () =>
    dispatch(toastShown('Blocked. They won’t be told.', 'success')),
  );
  const name = formatMemberName(params.displayName);
  const closeSheet = () => navigation.goBack();

  return (
    <SheetPanel onClose={closeSheet}>
      {isConfirmingBlock ? (
        <Confirmation
          danger
          icon="ban"
          title={`Block ${name}?`}
          message="You won’t see each other on Second Take, and any match and chat end for good. They won’t be told."
          confirmLabel="Block"
          busy={isBlocking}
          error={errorMessage}
          onConfirm={() => void blockMember()}
          onCancel={closeSheet}
        />
      ) : (
        <Menu
          title="Report or block"
          items={[
            {
              icon: 'flag',
              label: `Report ${name}`,
              detail: 'Tell our moderators, in confidence',
              // `replace`, because iOS presents any screen pushed over this modal as another modal.
              onPress: () => navigation.replace('Report', params),
            },
            {
              icon: 'ban',
              danger: true,
              label: `Block ${name}`,
              detail: 'Stop seeing each other, straight away',
              onPress: () => setConfirmingBlock(true),
            },
          ]}
          onCancel={closeSheet}
        />
      )}
    </SheetPanel>
  );
}
