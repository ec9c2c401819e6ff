import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { IconButton } from './IconButton';
import { Text } from './Text';

const EXITS = {
  back: { icon: 'arrow-back', label: 'Back' },
  close: { icon: 'close', label: 'Close' },
} as const;

export interface HeaderProps {
  title?: string;
  exit?: keyof typeof EXITS | 'none';
  /** Defaults to `navigation.goBack`. */
  onExit?: () => void;
  /** Rendered after the title, in the same row. */
  children?: ReactNode;
}

export function Header({ title, exit = 'back', onExit, children }: HeaderProps) {
  const navigation = useNavigation();
  return (
    <View className="min-h-[64px] flex-row items-center gap-3 px-4 py-2.5">
      {exit !== 'none' && <IconButton {...EXITS[exit]} onPress={onExit ?? (() => navigation.goBack())} />}
      {title !== undefined && (
        <Text role="heading" variant="heading" numberOfLines={2} className="flex-1">
          {title}
        </Text>
      )}
      {children}
    </View>
  );
}
