import { useState } from 'react';
import { Modal } from 'react-native';
import { ThemeScope, useTheme } from '@/context/theme';
import { SheetPanel, type SheetPanelProps } from './SheetPanel';

interface SheetProps extends SheetPanelProps {
  open: boolean;
  /** Accessibility label. */
  label: string;
}

/** iOS cannot present a modal while another is closing, so a multi-step sheet changes its `children`. */
export function Sheet({ open, label, onClose, children }: SheetProps) {
  const { scheme } = useTheme();
  // Retains the last children during the fade-out animation.
  const [content, setContent] = useState(children);
  if (open && content !== children) setContent(children);

  return (
    <Modal
      visible={open}
      aria-label={label}
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      animationType="fade"
      onRequestClose={onClose}
    >
      <ThemeScope scheme={scheme} className={open ? 'flex-1' : 'pointer-events-none flex-1'}>
        <SheetPanel onClose={onClose}>{content}</SheetPanel>
      </ThemeScope>
    </Modal>
  );
}
