import type { PaintStyle, SkImage, StrokeCap, StrokeJoin } from '@shopify/react-native-skia';

import { getBoxHeight, getBoxWidth } from '../domain/geometry';
import { formatStrokes, getStrokeBounds, STROKE_WIDTH, type Drawing } from '../domain/strokes';
import type { SkiaScope } from './skiaScope';

// Importing Skia's enums would load its native module. The annotations check these values.
const STROKE: PaintStyle.Stroke = 1;
const ROUND_CAP: StrokeCap.Round = 1;
const ROUND_JOIN: StrokeJoin.Round = 1;

/** A signature across a phone's pad prints at 300 dpi when it is 10 cm wide. */
const PIXELS_PER_POINT = 4;

/** Returns the drawing, cropped to its ink, on a transparent background. */
export function drawStrokes(scope: SkiaScope, { strokes, color }: Drawing): SkImage {
  const { skia } = scope;
  const path = skia.Path.MakeFromSVGString(formatStrokes(strokes));
  if (!path) throw new Error(`Skia cannot parse the path of ${strokes.length} strokes`);
  scope.track(path);
  const paint = scope.track(skia.Paint());
  paint.setAntiAlias(true);
  paint.setColor(skia.Color(color));
  paint.setStyle(STROKE);
  paint.setStrokeWidth(STROKE_WIDTH);
  paint.setStrokeCap(ROUND_CAP);
  paint.setStrokeJoin(ROUND_JOIN);

  const bounds = getStrokeBounds(strokes);
  const size = {
    width: Math.ceil(getBoxWidth(bounds) * PIXELS_PER_POINT),
    height: Math.ceil(getBoxHeight(bounds) * PIXELS_PER_POINT),
  };
  return scope.drawImage(size, (canvas) => {
    canvas.clear(skia.Color('transparent'));
    canvas.scale(PIXELS_PER_POINT, PIXELS_PER_POINT);
    canvas.translate(-bounds[0], -bounds[1]);
    canvas.drawPath(path, paint);
  });
}
