import { act, screen } from '@testing-library/react-native';
import { Modal, Platform } from 'react-native';

/** Emits the event that iOS sends after a sheet's closing animation. Android sends none. */
export async function finishSheetDismissal(label: string) {
  if (Platform.OS !== 'ios') return;
  const modal = screen.UNSAFE_getAllByType(Modal).find(({ props }) => props['aria-label'] === label);
  await act(async () => modal.props.onDismiss());
}
