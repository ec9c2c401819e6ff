import { Button, EmptyState } from '@/components/ui';
import { useAppNavigation } from '@/hooks/useAppNavigation';

export function NoViews() {
  const navigation = useAppNavigation();
  return (
    <EmptyState
      icon="eye"
      title="No views yet"
      message="Nobody has opened your profile in the last 30 days. A fresh intro or first photo can change that."
    >
      <Button variant="secondary" label="Edit profile" onPress={() => navigation.navigate('EditProfile')} />
    </EmptyState>
  );
}
