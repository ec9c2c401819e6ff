import { useEffect, useState } from 'react';
import { DiscardGuard } from '@/components/forms/DiscardGuard';
import { FormFooter } from '@/components/forms/FormFooter';
import { Header, Screen, Text } from '@/components/ui';
import type { ScreenProps } from '@/constants/routes';
import { usePreferencesForm } from '@/hooks/discover/usePreferencesForm';
import { PreferencesFields } from './PreferencesFields';

export function PreferencesScreen({ navigation }: ScreenProps<'Preferences'>) {
  const [isSaved, setIsSaved] = useState(false);
  const { control, submit, busy, dirty, error } = usePreferencesForm(() => setIsSaved(true));

  // Navigates after the render that disables `DiscardGuard`.
  useEffect(() => {
    if (isSaved) navigation.popTo('Tabs', { screen: 'Discover' });
  }, [isSaved, navigation]);

  return (
    <Screen
      header={<Header title="Preferences" />}
      footer={<FormFooter label="Save" busy={busy} error={error} onSubmit={submit} />}
    >
      <PreferencesFields control={control} />
      <Text variant="caption" tone="muted">
        It works both ways: you only see people whose preferences you fit too.
      </Text>
      <DiscardGuard isDirty={dirty && !isSaved} />
    </Screen>
  );
}
