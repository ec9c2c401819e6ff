import type { Report } from '@second-take/contract';
import { View } from 'react-native';
import { Section, Text } from '@/components/ui';
import { joinClasses } from '@/utils/joinClasses';
import { isolateBidiText } from '@/utils/text';
import { formatDay, formatTime } from '@/utils/time';

export function MessageEvidence({ report: { messages, reportedName }, now }: { report: Report; now: Date }) {
  return (
    <Section label="Latest messages">
      {messages.length === 0 && <Text tone="muted">They hadn’t messaged each other.</Text>}
      {messages.map(({ fromReported, body, sentAt }, index) => (
        <View
          key={index}
          accessible
          className={joinClasses('gap-1', fromReported ? 'items-start' : 'items-end')}
        >
          <View
            className={joinClasses(
              'max-w-[85%] rounded-[20px] px-3.5 py-2.5',
              fromReported ? 'bg-raised' : 'border border-outline',
            )}
          >
            <Text selectable>{body}</Text>
          </View>
          <Text variant="caption" tone="muted" className="px-1">
            {formatDay(sentAt, now)} {formatTime(sentAt)} ·{' '}
            {fromReported ? isolateBidiText(reportedName) : 'Reporter'}
          </Text>
        </View>
      ))}
    </Section>
  );
}
