import { useEffect, useRef, useState } from 'react';
import { Modal, Platform } from 'react-native';
import { ThemeScope, useTheme } from '@/context/theme';
import { SheetPanel, type SheetPanelProps } from './SheetPanel';

interface SheetProps extends SheetPanelProps {
  open: boolean;
  /** Accessibility label. */
  label: string;
  /** Called once the modal is dismissed. A native picker must not be presented before this. */
  onClosed?: () => void;
}

/** iOS cannot present a modal while another is closing, so a multi-step sheet changes its `children`. */
export function Sheet({ open, label, onClose, onClosed, children }: SheetProps) {
  const { scheme } = useTheme();
  // Retains the last children during the fade-out animation.
  const [content, setContent] = useState(children);
  if (open && content !== children) setContent(children);

  // Android removes the modal immediately and never calls `onDismiss`.
  const wasOpen = useRef(open);
  useEffect(() => {
    if (Platform.OS === 'android' && wasOpen.current && !open) onClosed?.();
    wasOpen.current = open;
  }, [open, onClosed]);

  return (
    <Modal
      visible={open}
      aria-label={label}
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      animationType="fade"
      onRequestClose={onClose}
      onDismiss={onClosed}
    >
      <ThemeScope scheme={scheme} className={open ? 'flex-1' : 'pointer-events-none flex-1'}>
        <SheetPanel onClose={onClose}>{content}</SheetPanel>
      </ThemeScope>
    </Modal>
  );
}
