import { LIMITS, type DateEvent } from '@second-take/contract';
import { useState } from 'react';
import { useController } from 'react-hook-form';
import { DiscardGuard } from '@/components/forms/DiscardGuard';
import { FormFooter } from '@/components/forms/FormFooter';
import { Confirmation, FormTextField, Group, InlineNotice, Row, Sheet, StepFrame } from '@/components/ui';
import { useDateForm } from '@/hooks/dates/useDateForm';
import { DateTimeField } from './DateTimeField';

const NEW_DATE_TEXT = {
  title: 'We’re meeting',
  help: 'It shows in your chat for both of you. Already met? Pick when, then rate it.',
};

const EXISTING_DATE_TEXT = {
  title: 'Change of plan',
  help: 'Either of you can move or cancel this date until it starts.',
};

export function DateForm({ matchId, existingDate }: { matchId: string; existingDate?: DateEvent }) {
  const { control, submit, busy, error, hasUnsavedChanges, cancelDate, isCancelling, cancellationError } =
    useDateForm(matchId, existingDate);
  const { field, fieldState } = useController({ control, name: 'scheduledAt' });
  const [isSheetOpen, setSheetOpen] = useState(false);
  const closeSheet = () => setSheetOpen(false);

  const footer = (
    <FormFooter
      label={existingDate ? 'Save changes' : 'Save date'}
      busy={busy}
      error={error}
      onSubmit={submit}
    />
  );
  return (
    <StepFrame exit="close" {...(existingDate ? EXISTING_DATE_TEXT : NEW_DATE_TEXT)} footer={footer}>
      <DateTimeField value={field.value} error={fieldState.error?.message} onChange={field.onChange} />
      <FormTextField
        control={control}
        name="placeLabel"
        label="Place (optional)"
        placeholder="A café, a park, a gallery"
        limit={LIMITS.placeLabel}
        autoCapitalize="words"
        enterKeyHint="done"
      />
      {existingDate ? (
        <>
          <Group>
            <Row
              danger
              icon="trash"
              label="Cancel this date"
              trailing={null}
              onPress={() => setSheetOpen(true)}
            />
          </Group>
          <Sheet open={isSheetOpen} label="Cancel this date" onClose={closeSheet}>
            <Confirmation
              danger
              icon="calendar-clear"
              title="Cancel this date?"
              message="It leaves the chat for both of you. We don’t send a message, so let them know yourself."
              confirmLabel="Cancel date"
              cancelLabel="Keep it"
              busy={isCancelling}
              error={cancellationError}
              onConfirm={() => void cancelDate(existingDate.id)}
              onCancel={closeSheet}
            />
          </Sheet>
        </>
      ) : (
        <InlineNotice
          icon="shield-checkmark"
          title="Meeting for the first time?"
          message="Choose somewhere public, get there on your own, and tell a friend."
        />
      )}
      <DiscardGuard isDirty={hasUnsavedChanges} />
    </StepFrame>
  );
}
