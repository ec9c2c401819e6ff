import type { ReportReason } from '@second-take/contract';
import { EmptyState, Group, Row, Screen } from '@/components/ui';
import type { ScreenProps } from '@/constants/routes';
import { useMe } from '@/hooks/useMe';
import { AccountExitGroup } from './AccountExitGroup';
import { SupportRow } from './SupportRow';

const REASON_MESSAGES: Record<ReportReason, string> = {
  fake: 'A moderator found that your profile is fake or misleading.',
  offensive: 'A moderator found offensive content in your profile or messages.',
  underage: 'A moderator believes that you’re under 18.',
  harassment: 'A moderator found that you harassed another member.',
  other: 'A moderator found that you broke the community rules.',
};

export function SuspendedScreen({ navigation }: ScreenProps<'Suspended'>) {
  const { suspensionReason, supportEmail } = useMe();
  return (
    <Screen>
      <EmptyState
        icon="hand-left"
        iconTone="error"
        title="Your account is suspended"
        message={`${REASON_MESSAGES[suspensionReason ?? 'other']} Other members can’t see you or message you. If this is a mistake, write to us.`}
      />
      <Group>
        <SupportRow email={supportEmail} />
        <Row
          icon="people"
          label="Community rules"
          onPress={() => navigation.navigate('Legal', { page: 'rules' })}
        />
      </Group>
      <AccountExitGroup />
    </Screen>
  );
}
