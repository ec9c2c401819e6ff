import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';

const TONES = {
  info: { icon: 'information-circle', color: 'muted' },
  success: { icon: 'checkmark-circle', color: 'success' },
  warning: { icon: 'warning', color: 'plus' },
  error: { icon: 'alert-circle', color: 'error' },
} as const;

interface InlineNoticeProps {
  /** When undefined, nothing is rendered. */
  message: string | undefined;
  title?: string;
  tone?: keyof typeof TONES;
  icon?: IconName;
  /** Compact buttons, under the text. */
  children?: ReactNode;
}

export function InlineNotice({ message, title, tone = 'info', icon, children }: InlineNoticeProps) {
  const isError = tone === 'error';
  useAnnouncement(isError ? message : undefined);
  if (!message) return null;
  return (
    <View className="gap-3 rounded-[18px] border border-line bg-group p-3.5">
      <View accessible role={isError ? 'alert' : 'status'} className="flex-row gap-2.5">
        <Icon name={icon ?? TONES[tone].icon} tone={TONES[tone].color} />
        <View className="shrink justify-center gap-0.5">
          {title !== undefined && <Text weight="bold">{title}</Text>}
          <Text variant="small" tone={title === undefined ? 'foreground' : 'muted'}>
            {message}
          </Text>
        </View>
      </View>
      {children}
    </View>
  );
}
