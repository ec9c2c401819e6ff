import type { DateEvent } from '@second-take/contract';
import { useState } from 'react';
import { UnmatchConfirmation } from '@/components/chat/UnmatchConfirmation';
import { Button, Group, InlineNotice, Row, Sheet, StepFrame } from '@/components/ui';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { formatMemberName } from '@/utils/memberName';

interface NoWayFollowUpProps {
  date: DateEvent;
  hasMatchEnded: boolean;
  onDone: () => void;
}

export function NoWayFollowUp({
  date: { matchId, withUserId, withName },
  hasMatchEnded,
  onDone,
}: NoWayFollowUpProps) {
  const navigation = useAppNavigation();
  const [isSheetOpen, setSheetOpen] = useState(false);
  const closeSheet = () => setSheetOpen(false);
  const name = formatMemberName(withName);
  const help = `Your answer is saved, and ${name} will never see it.`;
  useAnnouncement(help);

  function handleUnmatched() {
    closeSheet();
    navigation.popTo('Tabs', { screen: 'Chats' });
  }

  return (
    <StepFrame
      exit="close"
      title="Not every take works"
      help={help}
      footer={<Button label="Done" onPress={onDone} />}
    >
      <Group>
        {!hasMatchEnded && (
          <Row
            icon="heart-dislike"
            label="Unmatch"
            detail="Your chat disappears for both of you"
            onPress={() => setSheetOpen(true)}
          />
        )}
        <Row
          icon="flag"
          label="Report"
          detail="If you felt unsafe, or they broke the rules"
          onPress={() => navigation.navigate('Report', { userId: withUserId, displayName: withName })}
        />
      </Group>
      <InlineNotice
        icon="eye-off"
        title="Moderators don’t see ratings"
        message="If something went wrong, a report is the way to tell us."
      />
      <Sheet open={isSheetOpen} label="Unmatch" onClose={closeSheet}>
        <UnmatchConfirmation
          matchId={matchId}
          displayName={name}
          onUnmatched={handleUnmatched}
          onCancel={closeSheet}
        />
      </Sheet>
    </StepFrame>
  );
}
