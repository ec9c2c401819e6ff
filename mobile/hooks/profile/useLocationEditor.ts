import type { City, Position } from '@second-take/contract';
import { useServices } from '@/context/services';
import { useAsyncAction } from '@/hooks/useAsyncAction';
import { useSetLocationMutation } from '@/store/me/api';
import { useDeviceRequest } from './useDeviceRequest';

/** Includes the region, which distinguishes cities with the same name. */
const formatPlace = ({ name, region }: City) => (region && region !== name ? `${name}, ${region}` : name);

export function useLocationEditor(onSaved: () => void) {
  const { capture } = useServices();
  const [setLocation] = useSetLocationMutation();
  const { state, startRequest, cancelRequest } = useDeviceRequest();

  const [saveLocation, isSaving] = useAsyncAction(async (body: Position & { place?: string }) => {
    await setLocation({ body }).unwrap();
    onSaved();
  });

  const locateDevice = () =>
    startRequest({
      permissions: ['location'],
      getResult: capture.getPosition,
      onResult: saveLocation,
      errorMessage: 'We couldn’t find where you are. Check that location is switched on, or type your city.',
    });

  function chooseCity(city: City) {
    cancelRequest();
    saveLocation({ lat: city.lat, lng: city.lng, place: formatPlace(city) });
  }

  return { requestState: state, isSaving, locateDevice, chooseCity };
}
