import { useLayoutEffect, useRef, useState, type ComponentRef } from 'react';
import type { LayoutChangeEvent, View } from 'react-native';

/** A view's size in whole points, known before the first paint. A hidden view keeps its last size. */
export function useSize() {
  const view = useRef<ComponentRef<typeof View>>(null);
  const [width, setWidth] = useState(0);
  const [height, setHeight] = useState(0);

  function take(size?: { width: number; height: number }) {
    if (!size?.width || !size.height) return;
    setWidth(Math.round(size.width));
    setHeight(Math.round(size.height));
  }
  useLayoutEffect(() => take(view.current?.getBoundingClientRect()), []);

  const onLayout = (event: LayoutChangeEvent) => take(event.nativeEvent.layout);
  return { width, height, viewProps: { ref: view, onLayout } };
}
