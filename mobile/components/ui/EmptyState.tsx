import type { ReactNode } from 'react';
import { View } from 'react-native';
import { IconMessage, type IconMessageProps } from './IconMessage';

/** Fills the content area. `children` are the action buttons. */
export function EmptyState({ children, ...messageProps }: IconMessageProps & { children?: ReactNode }) {
  return (
    <View className="w-full max-w-[340px] grow justify-center gap-6 self-center px-4 py-6">
      <IconMessage {...messageProps} />
      {children !== undefined && <View className="gap-2.5">{children}</View>}
    </View>
  );
}
