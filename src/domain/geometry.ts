/** `[left, top, right, bottom]`, with the origin at the top left. */
export type Box = [number, number, number, number];

export type Point = [number, number];

/** Corners in the order top left, top right, bottom right, bottom left. */
export type Quad = [Point, Point, Point, Point];

/** Clockwise, in degrees. */
export type Rotation = 0 | 90 | 180 | 270;

export interface Size {
  width: number;
  height: number;
}

const A4_LONG_SIDE_POINTS = 842;

/** In points. */
export const A4_PAGE_SIZE: Size = { width: 595, height: A4_LONG_SIDE_POINTS };

export function getBoxWidth(box: Box): number {
  return box[2] - box[0];
}

export function getBoxHeight(box: Box): number {
  return box[3] - box[1];
}

export function getBoxArea(box: Box): number {
  return Math.max(0, getBoxWidth(box)) * Math.max(0, getBoxHeight(box));
}

/** The result is inverted, with an area of 0, if the boxes are disjoint. */
export function intersectBoxes(first: Box, second: Box): Box {
  return [
    Math.max(first[0], second[0]),
    Math.max(first[1], second[1]),
    Math.min(first[2], second[2]),
    Math.min(first[3], second[3]),
  ];
}

export function getBoxCenter(box: Box): Point {
  return [(box[0] + box[2]) / 2, (box[1] + box[3]) / 2];
}

export function containsPoint(box: Box, [x, y]: Point): boolean {
  return x >= box[0] && x <= box[2] && y >= box[1] && y <= box[3];
}

export function intersectsBox(first: Box, second: Box): boolean {
  return (
    first[0] < second[2] && second[0] < first[2] && first[1] < second[3] && second[1] < first[3]
  );
}

/** Returns the smallest box that contains all of `boxes`, which must not be empty. */
export function mergeBoxes(boxes: Box[]): Box {
  return boxes.reduce((merged, box) => [
    Math.min(merged[0], box[0]),
    Math.min(merged[1], box[1]),
    Math.max(merged[2], box[2]),
    Math.max(merged[3], box[3]),
  ]);
}

export function padBox(box: Box, padding: number): Box {
  return [box[0] - padding, box[1] - padding, box[2] + padding, box[3] + padding];
}

export function scaleBox(box: Box, scaleX: number, scaleY: number = scaleX): Box {
  return [box[0] * scaleX, box[1] * scaleY, box[2] * scaleX, box[3] * scaleY];
}

export function addRotations(first: Rotation, second: Rotation): Rotation {
  return ((first + second) % 360) as Rotation;
}

export function invertRotation(rotation: Rotation): Rotation {
  return ((360 - rotation) % 360) as Rotation;
}

export function rotateSize(size: Size, rotation: Rotation): Size {
  return rotation % 180 === 0
    ? { width: size.width, height: size.height }
    : { width: size.height, height: size.width };
}

/** Returns where `box` lies after the page of size `pageSize` is turned by `rotation`. */
export function rotateBox(box: Box, pageSize: Size, rotation: Rotation): Box {
  const [left, top, right, bottom] = box;
  const { width, height } = pageSize;
  switch (rotation) {
    case 0:
      return box;
    case 90:
      return [height - bottom, left, height - top, right];
    case 180:
      return [width - right, height - bottom, width - left, height - top];
    case 270:
      return [top, width - right, bottom, width - left];
  }
}

/** Returns the page size in points for an image: its aspect ratio, with the long side of A4. */
export function getImagePageSize(pixelSize: Size): Size {
  const scale = A4_LONG_SIDE_POINTS / Math.max(pixelSize.width, pixelSize.height);
  return {
    width: Math.max(1, Math.round(pixelSize.width * scale)),
    height: Math.max(1, Math.round(pixelSize.height * scale)),
  };
}
