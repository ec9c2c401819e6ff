import { useState } from 'react';
import { Keyboard } from 'react-native';
import { SettingSwitch } from '@/components/settings/SettingSwitch';
import { Button, Group, Icon, Row, TextField } from '@/components/ui';
import { useLocationEditor } from '@/hooks/profile/useLocationEditor';
import { useProfileStep } from '@/hooks/profile/useProfileStep';
import { useMe } from '@/hooks/useMe';
import { CityResults } from './CityResults';
import { DeviceRequestNotice } from './DeviceRequestNotice';
import { ProfileStepFrame } from './ProfileStepFrame';

function SavedLocation() {
  const { profile } = useMe();
  return (
    <Group>
      <Row
        icon="location"
        label={profile.place ?? 'Location saved'}
        detail="You’ll see people near here."
        trailing={<Icon name="checkmark-circle" size={22} tone="success" />}
      />
      <SettingSwitch
        name="hideDistance"
        icon="eye-off"
        label="Hide my distance"
        detail="Leaves it off your card."
      />
    </Group>
  );
}

export function LocationScreen() {
  const hasLocation = !useMe().missing.includes('location');
  const { isSetup, finishStep } = useProfileStep('location');
  const [cityText, setCityText] = useState('');
  const { requestState, isSaving, locateDevice, chooseCity } = useLocationEditor(() => {
    setCityText('');
    Keyboard.dismiss();
  });
  const cityQuery = cityText.trim();

  return (
    <ProfileStepFrame
      step="location"
      title="Where are you?"
      help="People see a rough distance, never where you are."
      footer={
        <Button
          label={isSetup ? 'Continue' : 'Done'}
          disabled={!hasLocation || cityQuery !== ''}
          onPress={finishStep}
        />
      }
    >
      <TextField kind="search" label="Type your city" value={cityText} onChangeText={setCityText} />
      {cityQuery ? (
        <CityResults query={cityQuery} disabled={isSaving} onChoose={chooseCity} />
      ) : (
        <>
          <Button
            variant="secondary"
            icon="navigate"
            label="Use my location"
            busy={requestState.status === 'pending' || isSaving}
            onPress={locateDevice}
          />
          <DeviceRequestNotice state={requestState} />
          {hasLocation && <SavedLocation />}
        </>
      )}
    </ProfileStepFrame>
  );
}
