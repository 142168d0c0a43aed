import { getBoxHeight, getBoxWidth, scaleBox, type Box } from '../../../src/domain/geometry';
import { getSum } from '../../layout/statistics';
import { DEFAULT_FONT_SIZE, EMU_PER_POINT } from '../drawing/drawingParagraph';
import type { TextUnit } from '../officeContent';
import { findChild, getNumber, type XmlElement } from '../xml/xmlElement';

/** Maps a box from the coordinates of a group to points on the slide. */
export type BoxMapper = (box: Box) => Box;

const AVERAGE_CHARACTER_WIDTH_EM = 0.5;

export const mapSlideBox: BoxMapper = (box) => scaleBox(box, 1 / EMU_PER_POINT);

function readBox(
  transform: XmlElement | undefined,
  offsetName: string,
  extentName: string,
): Box | undefined {
  const [offset, extent] = [findChild(transform, offsetName), findChild(transform, extentName)];
  if (!offset || !extent) return undefined;
  const [left, top] = [getNumber(offset, 'x') ?? 0, getNumber(offset, 'y') ?? 0];
  return [left, top, left + (getNumber(extent, 'cx') ?? 0), top + (getNumber(extent, 'cy') ?? 0)];
}

/** Returns the box of a shape before its rotation. */
export function getShapeBox(transform: XmlElement | undefined, mapBox: BoxMapper): Box | undefined {
  const box = readBox(transform, 'a:off', 'a:ext');
  return box && mapBox(box);
}

export function createGroupMapper(group: XmlElement, mapParentBox: BoxMapper): BoxMapper {
  const transform = findChild(group, 'p:grpSpPr', 'a:xfrm');
  const outer = readBox(transform, 'a:off', 'a:ext');
  const inner = readBox(transform, 'a:chOff', 'a:chExt');
  if (!outer || !inner) return mapParentBox;
  const scales = [getBoxWidth, getBoxHeight].map((getLength) =>
    getLength(inner) > 0 ? getLength(outer) / getLength(inner) : 1,
  );
  return (box) =>
    mapParentBox(
      box.map((value, index) => {
        const axis = index % 2;
        return outer[axis] + (value - inner[axis]) * scales[axis];
      }) as Box,
    );
}

/** Divides the height of `box` among `units` by an estimate of the lines that each takes. */
export function assignBoxes(units: TextUnit[], box: Box | undefined): void {
  if (!box) return;
  const heights = units.map(({ richText, style: { fontSize = DEFAULT_FONT_SIZE } }) => {
    const textWidth = richText.text.length * fontSize * AVERAGE_CHARACTER_WIDTH_EM;
    return fontSize * Math.ceil(textWidth / Math.max(getBoxWidth(box), fontSize));
  });
  const scale = getBoxHeight(box) / getSum(heights);
  let top = box[1];
  units.forEach((unit, index) => {
    const bottom = top + heights[index] * scale;
    unit.bbox = [box[0], top, box[2], bottom];
    top = bottom;
  });
}
