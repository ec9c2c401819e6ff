import type { ReactNode } from 'react';
import { ScrollView } from 'react-native';

/** A scrollable area for a state that replaces the cards. */
export function DeckMessage({ children }: { children: ReactNode }) {
  return (
    <ScrollView alwaysBounceVertical={false} contentContainerStyle={{ flexGrow: 1 }}>
      {children}
    </ScrollView>
  );
}
