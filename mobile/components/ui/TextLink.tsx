import { Text } from './Text';
import { Touchable } from './Touchable';

interface TextLinkProps {
  label: string;
  onPress: () => void;
}

/** Underlined text with a 44-point touch target. */
export function TextLink({ label, onPress }: TextLinkProps) {
  return (
    <Touchable onPress={() => onPress()} className="min-h-11 min-w-11 items-center justify-center">
      <Text variant="caption" weight="medium" tone="muted" className="underline">
        {label}
      </Text>
    </Touchable>
  );
}
