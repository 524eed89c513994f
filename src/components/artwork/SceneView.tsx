import { memo, useId } from 'react';
import { View } from 'react-native';
import Svg, { Defs, LinearGradient, Path, Rect, Stop } from 'react-native-svg';
import { twMerge } from 'tailwind-merge';

import type { Scene } from './scene';

const SKY_STOP_SPACING = 0.34;

/** Fills the box that `className` defines with `scene`, cropped around its centre. */
export const SceneView = memo(function SceneView({
  scene,
  className,
}: {
  scene: Scene;
  className: string;
}) {
  const gradientId = useId();
  return (
    <View aria-hidden className={twMerge('overflow-hidden', className)}>
      <Svg width="100%" height="100%" viewBox="0 0 390 200" preserveAspectRatio="xMidYMid slice">
        <Defs>
          <LinearGradient id={gradientId} x1="0" y1="0" x2="0" y2="1">
            {scene.skyColors.map((color, index) => (
              <Stop key={color} offset={index * SKY_STOP_SPACING} stopColor={color} />
            ))}
          </LinearGradient>
        </Defs>
        <Rect width={390} height={200} fill={`url(#${gradientId})`} />
        {scene.layers.map((layer, index) => (
          <Path key={index} strokeLinecap="round" strokeLinejoin="round" {...layer} />
        ))}
      </Svg>
    </View>
  );
});
