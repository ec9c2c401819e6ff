import { useState } from 'react';
import type { LayoutChangeEvent } from 'react-native';

/** Returns the size of a view (zero before layout) and its `onLayout` handler. */
export function useLayoutSize() {
  const [size, setSize] = useState({ width: 0, height: 0 });

  function onLayout({ nativeEvent }: LayoutChangeEvent) {
    const { width, height } = nativeEvent.layout;
    // A hidden screen can report a zero size, which would cause a flash when it is shown again.
    if (width > 0 && (width !== size.width || height !== size.height)) setSize({ width, height });
  }

  return [size, onLayout] as const;
}
