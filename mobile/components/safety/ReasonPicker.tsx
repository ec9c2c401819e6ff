import { ReportReason } from '@second-take/contract';
import { View } from 'react-native';
import { OptionRow, Section } from '@/components/ui';
import { REPORT_REASON_LABELS } from '@/constants/labels';

const REASON_DETAILS: Record<ReportReason, string> = {
  fake: 'Someone else’s face, a scam or spam',
  offensive: 'Nudity, hate or violence',
  underage: 'They look or say they’re too young',
  harassment: 'Threats or pressure, here or in person',
  other: 'Tell us in the note below',
};

interface ReasonPickerProps {
  value: ReportReason | undefined;
  onChange: (reason: ReportReason) => void;
}

export function ReasonPicker({ value, onChange }: ReasonPickerProps) {
  return (
    <Section label="What’s wrong?">
      <View role="radiogroup" aria-label="Reason" className="gap-2">
        {ReportReason.options.map((reason) => (
          <OptionRow
            key={reason}
            label={REPORT_REASON_LABELS[reason]}
            detail={REASON_DETAILS[reason]}
            selected={reason === value}
            onPress={() => onChange(reason)}
          />
        ))}
      </View>
    </Section>
  );
}
