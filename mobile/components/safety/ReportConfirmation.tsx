import {
  Button,
  Group,
  Header,
  IconMessage,
  InlineNotice,
  Row,
  Screen,
  Section,
  Text,
} from '@/components/ui';
import type { BlockControl } from '@/hooks/safety/useBlockMember';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { useMe } from '@/hooks/useMe';

const TITLE = 'Thanks for telling us';

export function ReportConfirmation({ name, blockControl }: { name: string; blockControl: BlockControl }) {
  const navigation = useAppNavigation();
  const { supportEmail } = useMe();
  const { blockMember, isBlocking, isBlocked, errorMessage } = blockControl;
  useAnnouncement(TITLE);

  const footer = (
    <>
      <InlineNotice tone="error" title="They aren’t blocked yet" message={errorMessage} />
      {!isBlocked && (
        <Button
          variant="secondary"
          icon="ban"
          label="Block them too"
          busy={isBlocking}
          onPress={() => void blockMember()}
        />
      )}
      <Button label="Done" onPress={() => navigation.goBack()} />
    </>
  );
  return (
    <Screen header={<Header exit="close" />} footer={footer}>
      <IconMessage
        icon="shield-checkmark"
        iconTone="success"
        title={TITLE}
        message={isBlocked ? `You reported and blocked ${name}.` : `You reported ${name}.`}
      />
      <Section label="What happens next">
        <Group>
          <Row
            icon="search"
            label="A moderator takes a look"
            detail="They see the profile, your note and your recent messages with each other."
          />
          <Row
            icon="shield"
            label="We act if rules were broken"
            detail="That can mean hiding photos or videos, or suspending the account."
          />
          <Row
            icon="lock-closed"
            label="It stays confidential"
            detail="We never tell anyone who reported them."
          />
        </Group>
      </Section>
      <Text selectable variant="caption" tone="muted" centered>
        If you’re in danger, call your local emergency number. For anything else, write to {supportEmail}.
      </Text>
    </Screen>
  );
}
