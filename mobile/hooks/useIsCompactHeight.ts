import { useWindowDimensions } from 'react-native';

const COMPACT_HEIGHT = 700;

/** True on short screens, where full-size artwork would push the main action out of view. */
export const useIsCompactHeight = (): boolean => useWindowDimensions().height < COMPACT_HEIGHT;
