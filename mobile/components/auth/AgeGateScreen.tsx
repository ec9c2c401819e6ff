import { ageOn, BirthDate, isAdult, UNDERAGE_MESSAGE } from '@second-take/contract';
import { startOfYear, subYears } from 'date-fns';
import { useState } from 'react';
import { useController } from 'react-hook-form';
import { z } from 'zod';
import { DateField } from '@/components/forms/DateField';
import { Button, Confirmation, InlineNotice, Sheet, StepFrame } from '@/components/ui';
import type { ScreenProps } from '@/constants/routes';
import { useNow } from '@/hooks/useNow';
import { useSchemaForm } from '@/hooks/useSchemaForm';
import { formatWallClock, toWallClock } from '@/utils/wallClock';

const INITIAL_PICKER_AGE = 25;

const ageGateSchema = z.object({
  dob: z
    .string()
    .min(1, 'Choose your date of birth.')
    .pipe(BirthDate.refine((dob) => isAdult(dob, new Date()), UNDERAGE_MESSAGE)),
});

export function AgeGateScreen({ navigation, route: { params } }: ScreenProps<'AgeGate'>) {
  const now = useNow();
  const [isConfirming, setConfirming] = useState(false);
  const { control, submit } = useSchemaForm(ageGateSchema, { dob: '' }, () => setConfirming(true));
  const {
    field: { value: dob, onChange },
    fieldState: { error },
  } = useController({ control, name: 'dob' });

  const closeSheet = () => setConfirming(false);

  function confirmAge() {
    closeSheet();
    navigation.navigate('SignUp', { ...params, dob });
  }

  return (
    <StepFrame
      title="When were you born?"
      help="People see your age, never your birthday."
      footer={<Button label="Continue" onPress={submit} />}
    >
      <InlineNotice message={params && `There’s no account for ${params.email} yet. Let’s make one.`} />
      <DateField
        label="Date of birth"
        mode="date"
        value={dob}
        initialPickerValue={toWallClock(startOfYear(subYears(now, INITIAL_PICKER_AGE)), 'date')}
        maxValue={toWallClock(now, 'date')}
        error={error?.message}
        onChange={onChange}
      />
      <Sheet open={isConfirming} label="Confirm your age" onClose={closeSheet}>
        {isConfirming && (
          <Confirmation
            icon="calendar"
            title={`You’re ${ageOn(dob, now)}`}
            message={`Born on ${formatWallClock(dob, 'date')}. You can’t change this later.`}
            confirmLabel="That’s right"
            cancelLabel="Change the date"
            onConfirm={confirmAge}
            onCancel={closeSheet}
          />
        )}
      </Sheet>
    </StepFrame>
  );
}
