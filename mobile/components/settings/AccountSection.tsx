import { hasPlus } from '@second-take/contract';
import { Group, Row, Section } from '@/components/ui';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { useAsyncAction } from '@/hooks/useAsyncAction';
import { useMe } from '@/hooks/useMe';
import { useAppDispatch } from '@/store/hooks';
import { exportAccount } from '@/store/session/thunks';

export function AccountSection() {
  const navigation = useAppNavigation();
  const dispatch = useAppDispatch();
  const { subscription } = useMe();
  const [downloadData, isDownloading] = useAsyncAction(() => dispatch(exportAccount()));
  return (
    <Section label="Account">
      <Group>
        <Row
          icon="sparkles"
          label="Subscription"
          value={hasPlus(subscription) ? 'Plus' : 'Free'}
          onPress={() => navigation.navigate('Subscription')}
        />
        <Row icon="key" label="Change password" onPress={() => navigation.navigate('ChangePassword')} />
        <Row
          icon="download"
          label="Download my data"
          detail={isDownloading ? 'Preparing your file…' : undefined}
          onPress={downloadData}
        />
      </Group>
    </Section>
  );
}
