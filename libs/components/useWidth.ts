import { useState } from 'react';
import { useWindowDimensions, type LayoutChangeEvent } from 'react-native';
import { GUTTER, MAX_CONTENT_WIDTH } from '../styles/metrics';

/** The width of a view that spans the page's content. Until measured, the window's width gives it. */
export function useWidth(): [number, (event: LayoutChangeEvent) => void] {
  const window = useWindowDimensions();
  const [measured, setMeasured] = useState(0);
  return [
    measured || Math.min(window.width, MAX_CONTENT_WIDTH) - 2 * GUTTER,
    ({ nativeEvent }) => setMeasured(last => nativeEvent.layout.width || last),
  ];
}
