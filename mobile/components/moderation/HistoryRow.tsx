import type { ModerationAction, Verdict } from '@second-take/contract';
import { View } from 'react-native';
import { Button, Pill, Row, type IconName } from '@/components/ui';
import { REPORT_REASON_LABELS } from '@/constants/labels';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { DELETED_MEMBER_LABEL, formatMemberName } from '@/utils/memberName';
import { isUndoable, VERDICT_RESULT_LABELS } from '@/utils/moderation';
import { formatDay } from '@/utils/time';

const VERDICT_ICONS: Record<Verdict, IconName> = {
  dismiss: 'checkmark',
  hide_media: 'eye-off',
  suspend: 'ban',
};

interface HistoryRowProps {
  entry: ModerationAction;
  now: Date;
  onUndo: () => void;
}

export function HistoryRow({ entry, now, onUndo }: HistoryRowProps) {
  const navigation = useAppNavigation();
  const { action, reportId, reason, subjectName, moderatorName, createdAt, undoneAt } = entry;
  const result = VERDICT_RESULT_LABELS[action];
  const attribution = `${formatDay(createdAt, now)}, by ${formatMemberName(moderatorName ?? 'a former moderator')}`;
  return (
    <View className="flex-row items-center pr-4">
      <View className="flex-1">
        <Row
          icon={VERDICT_ICONS[action]}
          label={subjectName ?? DELETED_MEMBER_LABEL}
          detail={`${result} · ${REPORT_REASON_LABELS[reason]}\n${attribution}`}
          trailing={null}
          onPress={
            reportId === null ? undefined : () => navigation.navigate('ModerationReport', { reportId })
          }
        />
      </View>
      {undoneAt !== null && <Pill label="Undone" />}
      {isUndoable(entry) && (
        <Button
          compact
          variant="secondary"
          label="Undo"
          aria-label={`Undo: ${result}, ${formatMemberName(subjectName)}`}
          onPress={onUndo}
        />
      )}
    </View>
  );
}
