import type { Report, Verdict } from '@second-take/contract';
import { useState } from 'react';
import { View } from 'react-native';
import { Button, Sheet } from '@/components/ui';
import { HideMediaForm } from './HideMediaForm';
import { VerdictConfirmation } from './VerdictConfirmation';

export function VerdictActions({ report }: { report: Report }) {
  const [verdict, setVerdict] = useState<Verdict | null>(null);
  const closeSheet = () => setVerdict(null);
  return (
    <View className="flex-row flex-wrap gap-2">
      <Button
        compact
        variant="secondary"
        label="Dismiss"
        className="grow"
        onPress={() => setVerdict('dismiss')}
      />
      <Button
        compact
        variant="secondary"
        label="Hide media"
        className="grow"
        disabled={report.media.length === 0}
        onPress={() => setVerdict('hide_media')}
      />
      <Button
        compact
        variant="danger"
        label="Suspend"
        className="grow"
        onPress={() => setVerdict('suspend')}
      />
      <Sheet open={verdict !== null} label="Confirm your decision" onClose={closeSheet}>
        {verdict === 'hide_media' && <HideMediaForm report={report} onClose={closeSheet} />}
        {(verdict === 'dismiss' || verdict === 'suspend') && (
          <VerdictConfirmation report={report} verdict={verdict} onClose={closeSheet} />
        )}
      </Sheet>
    </View>
  );
}
