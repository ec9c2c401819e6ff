import type { Preferences } from '@second-take/contract';
import { useEffect, type ComponentProps } from 'react';
import { View } from 'react-native';
import { Button, EmptyState } from '@/components/ui';
import { useRewind } from '@/hooks/discover/useRewind';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { useAsyncAction } from '@/hooks/useAsyncAction';
import { useMe } from '@/hooks/useMe';
import { selectLastSwipe } from '@/store/deck/slice';
import { useAppSelector } from '@/store/hooks';
import { useSetPreferencesMutation } from '@/store/me/api';
import { formatAgeRange, widenAgeRange, widenDistance } from '@/utils/preferences';

interface WidenButtonProps extends Omit<ComponentProps<typeof Button>, 'onPress'> {
  preferences: Preferences;
}

function WidenButton({ preferences, ...buttonProps }: WidenButtonProps) {
  const [setPreferences] = useSetPreferencesMutation();
  const [savePreferences, isSaving] = useAsyncAction(() => setPreferences({ body: preferences }).unwrap());
  return <Button {...buttonProps} busy={isSaving} onPress={savePreferences} />;
}

export function NoCandidates({ onReload }: { onReload: () => void }) {
  const navigation = useAppNavigation();
  const { preferences, profile } = useMe();
  const widerDistance = widenDistance(preferences);
  const widerAgeRange = widenAgeRange(preferences);
  const canRewind = useAppSelector(selectLastSwipe)?.action === 'pass';
  const rewindPass = useRewind();
  useEffect(() => navigation.addListener('focus', onReload), [navigation, onReload]);

  return (
    <EmptyState
      icon="telescope"
      title="No one new nearby — widen your preferences."
      message={`You’re seeing ages ${formatAgeRange(preferences)} within ${preferences.maxKm}\u00a0km of ${profile.place ?? 'you'}.`}
    >
      {widerDistance && (
        <WidenButton
          icon="navigate"
          label={`Look up to ${widerDistance.maxKm} km`}
          preferences={widerDistance}
        />
      )}
      {widerAgeRange && (
        <WidenButton
          variant="secondary"
          icon="people"
          label={`Show ages ${formatAgeRange(widerAgeRange)}`}
          preferences={widerAgeRange}
        />
      )}
      <View className="flex-row flex-wrap justify-center">
        {canRewind && (
          <Button
            compact
            variant="plain"
            icon="arrow-undo"
            iconTone="plus"
            label="Rewind"
            onPress={rewindPass}
          />
        )}
        <Button compact variant="plain" icon="refresh" label="Check again" onPress={onReload} />
      </View>
    </EmptyState>
  );
}
