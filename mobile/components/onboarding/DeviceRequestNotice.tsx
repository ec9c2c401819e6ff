import { Button, InlineNotice } from '@/components/ui';
import { useServices } from '@/context/services';
import type { DeviceRequestState } from '@/hooks/profile/useDeviceRequest';
import { useAsyncAction } from '@/hooks/useAsyncAction';
import type { Permission } from '@/services/capture/types';

const DENIED_NOTICES: Record<Permission, { title: string; message: string }> = {
  camera: {
    title: 'Camera access is off',
    message: 'Choose from your library instead, or allow Camera for Second Take in Settings.',
  },
  microphone: {
    title: 'Microphone access is off',
    message: 'Choose from your library instead, or allow Microphone for Second Take in Settings.',
  },
  library: {
    title: 'Library access is off',
    message: 'Open Settings, allow Photos for Second Take, then come back and try again.',
  },
  location: {
    title: 'Location access is off',
    message: 'Type your city instead, or allow Location for Second Take in Settings.',
  },
};

/** Explains a denied permission or a failed request. Renders nothing in other states. */
export function DeviceRequestNotice({ state }: { state: DeviceRequestState }) {
  const [openSettings] = useAsyncAction(useServices().capture.openSettings);
  if (state.status === 'failed') return <InlineNotice tone="error" message={state.message} />;
  if (state.status !== 'denied') return null;
  return (
    <InlineNotice tone="error" icon="lock-closed" {...DENIED_NOTICES[state.permission]}>
      <Button compact variant="secondary" label="Open Settings" onPress={openSettings} />
    </InlineNotice>
  );
}
