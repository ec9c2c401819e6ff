import { LIMITS } from '@second-take/contract';
import { useController } from 'react-hook-form';
import { DiscardGuard } from '@/components/forms/DiscardGuard';
import { Button, FormTextField, Group, Header, InlineNotice, Screen, SwitchRow } from '@/components/ui';
import type { ScreenProps } from '@/constants/routes';
import { useReportForm } from '@/hooks/safety/useReportForm';
import { formatMemberName } from '@/utils/memberName';
import { ReasonPicker } from './ReasonPicker';
import { ReportConfirmation } from './ReportConfirmation';

export function ReportScreen({ route: { params } }: ScreenProps<'Report'>) {
  const { control, submit, busy, error, isSent, blockControl } = useReportForm(params.userId);
  const reason = useController({ control, name: 'reason' });
  const note = useController({ control, name: 'note' });
  const shouldBlock = useController({ control, name: 'shouldBlock' });
  const name = formatMemberName(params.displayName);

  if (isSent) return <ReportConfirmation name={name} blockControl={blockControl} />;

  const footer = (
    <>
      {/* The reasons may be scrolled out of view, so their error is shown next to the button. */}
      <InlineNotice tone="error" message={reason.fieldState.error?.message ?? error} />
      <Button
        label={shouldBlock.field.value ? 'Report and block' : 'Send report'}
        busy={busy}
        onPress={submit}
      />
    </>
  );
  return (
    <Screen header={<Header title={`Report ${name}`} />} footer={footer}>
      <ReasonPicker value={reason.field.value} onChange={reason.field.onChange} />
      <Group>
        <SwitchRow
          icon="ban"
          label="Block them too"
          detail="Ends any match and chat for good"
          value={shouldBlock.field.value}
          onChange={shouldBlock.field.onChange}
        />
      </Group>
      <FormTextField
        control={control}
        name="note"
        label="Note (optional)"
        placeholder="What happened?"
        hint="Only moderators read this."
        limit={LIMITS.reportNote}
        multiline
      />
      <DiscardGuard isDirty={note.fieldState.isDirty} />
    </Screen>
  );
}
