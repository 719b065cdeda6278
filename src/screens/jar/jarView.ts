import type {Transforms3d} from '@shopify/react-native-skia';
import type {LayoutRectangle} from 'react-native';
import {JAR_WIDTH} from '../../rules/jar/jar';
import {HEADROOM, LID, SIDE_ROOM} from '../../rules/jar/lid';
import {BASE_Y} from './Glass';

/** Where the jar's origin is on the screen, and the points per jar unit. */
export interface JarView {
  x: number;
  y: number;
  scale: number;
}

const WIDTH_WITH_MARGINS = JAR_WIDTH + 2 * SIDE_ROOM;
const TOP = LID.y - HEADROOM;
const BOTTOM = BASE_Y + 4;

export function fitJar(area: LayoutRectangle): JarView {
  const scale = Math.min(
    area.width / WIDTH_WITH_MARGINS,
    area.height / (BOTTOM - TOP),
  );
  return {
    scale,
    x: area.x + (area.width - JAR_WIDTH * scale) / 2,
    y: area.y + (area.height - (BOTTOM + TOP) * scale) / 2,
  };
}

export function jarTransform({x, y, scale}: JarView): Transforms3d {
  'worklet';
  return [{translateX: x}, {translateY: y}, {scale}];
}

export const placeOnScreen = (
  view: JarView,
  {x, y, width, height}: LayoutRectangle,
): Record<'left' | 'top' | 'width' | 'height', number> => ({
  left: view.x + x * view.scale,
  top: view.y + y * view.scale,
  width: width * view.scale,
  height: height * view.scale,
});
