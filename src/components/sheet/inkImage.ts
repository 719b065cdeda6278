import {Skia} from '@shopify/react-native-skia';
import type {SkImage, SkSurface} from '@shopify/react-native-skia';
import {useEffect, useMemo} from 'react';
import type {Paper} from '../../theme/papers';
import type {Stroke} from '../../types/note';
import {paintInk} from './paintMarks';

/** A full-width sheet on a 3× screen. */
const INK_PIXELS = 1080;
/** A canvas draws a little after React does, so it may still want the last image. */
const DISPOSE_AFTER = 1000;

let surface: SkSurface | undefined;
let onSurface: {drawing: Stroke[]; paper?: Paper} = {drawing: []};

/** All sheets share one surface. When a drawing has only grown, just its new strokes are drawn. */
function inkImage(drawing: Stroke[], paper: Paper): SkImage {
  surface ??= Skia.Surface.Make(INK_PIXELS, INK_PIXELS)!;
  const canvas = surface.getCanvas();
  const hasGrown =
    onSurface.paper === paper &&
    onSurface.drawing.every((stroke, i) => stroke === drawing[i]);
  if (!hasGrown) {
    canvas.clear(Skia.Color('transparent'));
  }
  canvas.save();
  canvas.scale(INK_PIXELS, INK_PIXELS);
  paintInk(
    canvas,
    drawing.slice(hasGrown ? onSurface.drawing.length : 0),
    paper,
  );
  canvas.restore();
  onSurface = {drawing, paper};
  return surface.makeImageSnapshot();
}

/** Finished ink as one image, so that a frame costs the same however much is drawn. */
export function useInkImage(drawing: Stroke[], paper: Paper): SkImage | null {
  const image = useMemo(
    () => (drawing.length > 0 ? inkImage(drawing, paper) : null),
    [drawing, paper],
  );
  useEffect(
    () => () => {
      setTimeout(() => image?.dispose(), DISPOSE_AFTER);
    },
    [image],
  );
  return image;
}
