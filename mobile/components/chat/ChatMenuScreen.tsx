import { useState } from 'react';
import { Menu, SheetPanel } from '@/components/ui';
import type { ScreenProps } from '@/constants/routes';
import { UnmatchConfirmation } from './UnmatchConfirmation';

/** A route rather than a `Sheet`, because iOS cannot present the Safety sheet while a `Modal` is closing. */
export function ChatMenuScreen({ navigation, route }: ScreenProps<'ChatMenu'>) {
  const { matchId, userId, displayName } = route.params;
  const [isConfirmingUnmatch, setIsConfirmingUnmatch] = useState(false);
  const closeMenu = () => navigation.goBack();

  return (
    <SheetPanel onClose={closeMenu}>
      {isConfirmingUnmatch ? (
        <UnmatchConfirmation
          matchId={matchId}
          displayName={displayName}
          onUnmatched={() => navigation.popTo('Tabs', { screen: 'Chats' })}
          onCancel={closeMenu}
        />
      ) : (
        <Menu
          title={displayName}
          onCancel={closeMenu}
          items={[
            {
              icon: 'calendar',
              label: 'We’re meeting',
              detail: 'Log your date, and rate it afterwards',
              onPress: () => navigation.replace('DateLogger', { matchId }),
            },
            { icon: 'heart-dislike', label: 'Unmatch', onPress: () => setIsConfirmingUnmatch(true) },
            {
              icon: 'shield',
              label: 'Report or block',
              danger: true,
              onPress: () => navigation.replace('Safety', { userId, displayName }),
            },
          ]}
        />
      )}
    </SheetPanel>
  );
}
