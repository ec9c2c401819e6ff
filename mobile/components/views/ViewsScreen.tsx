import { hasPlus } from '@second-take/contract';
import { PageTitle, Screen } from '@/components/ui';
import { useMe } from '@/hooks/useMe';
import { LockedViews } from './LockedViews';
import { ViewerList } from './ViewerList';

export function ViewsScreen() {
  const { subscription } = useMe();
  return (
    <Screen fixed header={<PageTitle title="Views" subtitle="People who opened your profile" />}>
      {hasPlus(subscription) ? <ViewerList /> : <LockedViews />}
    </Screen>
  );
}
