import { useNavigation, usePreventRemove, type NavigationAction } from '@react-navigation/native';
import { useState } from 'react';
import { Confirmation, Sheet } from '@/components/ui';

const DEFAULT_TEXT = {
  title: 'Discard your changes?',
  message: 'What you entered here hasn’t been saved.',
  cancelLabel: 'Keep editing',
};

interface DiscardGuardProps {
  isDirty: boolean;
  text?: typeof DEFAULT_TEXT;
}

/** While `isDirty`, asks for confirmation before a button, gesture or Android's Back removes the screen. */
export function DiscardGuard({ isDirty, text = DEFAULT_TEXT }: DiscardGuardProps) {
  const navigation = useNavigation();
  const [pendingAction, setPendingAction] = useState<NavigationAction | null>(null);
  usePreventRemove(isDirty, ({ data }) => setPendingAction(data.action));

  const cancelNavigation = () => setPendingAction(null);

  function discardChanges() {
    setPendingAction(null);
    if (pendingAction) navigation.dispatch(pendingAction);
  }

  return (
    <Sheet open={pendingAction !== null} label="Discard changes" onClose={cancelNavigation}>
      <Confirmation
        danger
        icon="trash"
        {...text}
        confirmLabel="Discard"
        onConfirm={discardChanges}
        onCancel={cancelNavigation}
      />
    </Sheet>
  );
}
