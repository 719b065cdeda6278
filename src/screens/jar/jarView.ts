import type {LayoutRectangle} from 'react-native';
import {JAR_WIDTH} from '../../rules/jar/jar';
import {BASE_Y} from './Glass';
import {LID} from './Lid';

/** Where the jar's origin is on the screen, and the points per jar unit. */
export interface JarView {
  x: number;
  y: number;
  scale: number;
}

const WIDTH_WITH_MARGINS = JAR_WIDTH + 20;
const TOP = LID.y - 5;
const BOTTOM = BASE_Y + 4;

export function fitJar(stage: LayoutRectangle): JarView {
  const scale = Math.min(
    stage.width / WIDTH_WITH_MARGINS,
    stage.height / (BOTTOM - TOP),
  );
  return {
    scale,
    x: stage.x + (stage.width - JAR_WIDTH * scale) / 2,
    y: stage.y + (stage.height - (BOTTOM + TOP) * scale) / 2,
  };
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
