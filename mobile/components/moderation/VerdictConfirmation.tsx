import type { Report } from '@second-take/contract';
import { Confirmation } from '@/components/ui';
import { useDecideReport } from '@/hooks/moderation/useDecideReport';

const CONFIRMATIONS = {
  dismiss: {
    icon: 'checkmark',
    title: 'Dismiss this report?',
    message: 'It closes with no action against the member. You can’t undo a dismissal.',
    confirmLabel: 'Dismiss report',
  },
  suspend: {
    danger: true,
    icon: 'ban',
    title: 'Suspend this account?',
    message:
      'They disappear from Second Take at once, and are shown the reason. You can undo this in History.',
    confirmLabel: 'Suspend account',
  },
} as const;

interface VerdictConfirmationProps {
  report: Report;
  verdict: keyof typeof CONFIRMATIONS;
  onClose: () => void;
}

export function VerdictConfirmation({ report, verdict, onClose }: VerdictConfirmationProps) {
  const { decideReport, isDeciding, errorMessage } = useDecideReport(report.id, onClose);
  return (
    <Confirmation
      {...CONFIRMATIONS[verdict]}
      busy={isDeciding}
      error={errorMessage}
      onConfirm={() => void decideReport(verdict)}
      onCancel={onClose}
    />
  );
}
