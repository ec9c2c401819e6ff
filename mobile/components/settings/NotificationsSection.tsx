import { Group, Section } from '@/components/ui';
import { SettingSwitch } from './SettingSwitch';

export function NotificationsSection() {
  return (
    <Section label="Notify me about">
      <Group>
        <SettingSwitch name="notifyMessages" icon="chatbubble" label="Messages" />
        <SettingSwitch name="notifyMatches" icon="heart" label="Matches" />
        <SettingSwitch name="notifyViews" icon="eye" label="Views" />
        <SettingSwitch
          name="notifyByEmail"
          icon="mail"
          label="E-mail me too"
          detail="One a day at most, when something’s unread. No names or message text."
        />
      </Group>
    </Section>
  );
}
