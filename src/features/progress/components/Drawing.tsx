import { useState, type ReactNode } from 'react';
import { View } from 'react-native';
import Svg, { G } from 'react-native-svg';
import { useDirection } from '@/lib/i18n/language';

interface Props {
  height: number;
  /** Shapes only: Android reverses Arabic text inside an SVG. */
  children: (width: number) => ReactNode;
}

/** An SVG as wide as its parent, whose x runs from the side where reading starts. */
export function Drawing({ height, children }: Props) {
  const [width, setWidth] = useState(0);
  const mirror = useDirection() === 'rtl' ? `translate(${width} 0) scale(-1 1)` : undefined;
  return (
    <View aria-hidden style={{ height }} onLayout={(event) => setWidth(event.nativeEvent.layout.width)}>
      {width > 0 && (
        <Svg width={width} height={height} style={{ position: 'absolute' }}>
          <G transform={mirror}>{children(width)}</G>
        </Svg>
      )}
    </View>
  );
}
