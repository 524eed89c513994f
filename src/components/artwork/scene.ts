import type { PathProps } from 'react-native-svg';

export type SceneLayer = Pick<PathProps, 'd' | 'fill' | 'stroke' | 'strokeWidth' | 'transform'>;

/** A drawing on a 390 × 200 canvas: a sky gradient under `layers`, which run from back to front. */
export interface Scene {
  skyColors: [top: string, middle: string, horizon: string];
  layers: SceneLayer[];
}

export function drawCircle(x: number, y: number, radius: number, fill: string): SceneLayer {
  const arc = `a${radius} ${radius} 0 1 0`;
  return { d: `M${x - radius} ${y}${arc} ${radius * 2} 0${arc} ${-radius * 2} 0Z`, fill };
}

export function drawLine(d: string, stroke: string, strokeWidth: number): SceneLayer {
  return { d, stroke, strokeWidth, fill: 'none' };
}
