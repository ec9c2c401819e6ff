import { Screen } from '@/components/ui';
import { AccountExitGroup } from './AccountExitGroup';
import { AccountSection } from './AccountSection';
import { AppearanceSection } from './AppearanceSection';
import { DiscoverySection } from './DiscoverySection';
import { HelpSection } from './HelpSection';
import { LiveStatusNotices } from './LiveStatusNotices';
import { NotificationsSection } from './NotificationsSection';
import { ProfileSummary } from './ProfileSummary';
import { SafetySection } from './SafetySection';

export function MeScreen() {
  return (
    <Screen>
      <ProfileSummary />
      <LiveStatusNotices />
      <DiscoverySection />
      <NotificationsSection />
      <SafetySection />
      <AppearanceSection />
      <AccountSection />
      <HelpSection />
      <AccountExitGroup />
    </Screen>
  );
}
