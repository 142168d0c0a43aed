/** Finds the text that is not visible, which must be neither translated nor drawn again. */
import { TextRenderingMode } from 'pdf-lib';

import {
  containsPoint,
  getBoxArea,
  getBoxCenter,
  intersectBoxes,
  intersectsBox,
  padBox,
  type Box,
} from '../../../src/domain/geometry';
import type { PdfCharacter, TextObject } from './readCharacters';
import type { PageGraphics, TextObjectBounds } from './readGraphics';

const MIN_FONT_SIZE_POINTS = 1.5;
const MIN_COVERED_SHARE = 0.7;
/** Gives an area to the empty box of a space. */
const INK_PADDING_POINTS = 0.05;

function isPainted({ renderMode, opacity, fontSize }: TextObject): boolean {
  return (
    renderMode !== TextRenderingMode.Invisible && opacity > 0 && fontSize >= MIN_FONT_SIZE_POINTS
  );
}

function isCovered(ink: Box, covers: Box[]): boolean {
  const minArea = MIN_COVERED_SHARE * getBoxArea(ink);
  return covers.some((cover) => getBoxArea(intersectBoxes(cover, ink)) >= minArea);
}

/** Drops the odd descender that sticks out from under the cover of a hidden line. */
function dropProtrusions(visible: PdfCharacter[], all: PdfCharacter[]): PdfCharacter[] {
  if (visible.length === all.length) return visible;
  const visibleSet = new Set(visible);
  const isHiddenAt = (index: number): boolean => index in all && !visibleSet.has(all[index]);
  return all.filter((character, index) => {
    const isInsideHiddenText = [index - 1, index + 1].every(
      (neighbor) => isHiddenAt(neighbor) && all[neighbor].origin[1] === character.origin[1],
    );
    return visibleSet.has(character) && !isInsideHiddenText;
  });
}

export function filterVisible(
  characters: PdfCharacter[],
  { textObjects, covers }: PageGraphics,
  pageBox: Box,
  hiddenLayerNames: ReadonlySet<string>,
): PdfCharacter[] {
  const isLayerVisible = ({ layerNames }: { layerNames: string[] }): boolean =>
    !layerNames.some((name) => hiddenLayerNames.has(name));
  const visibleCovers = covers.filter(isLayerVisible);
  const placements = new Map(
    textObjects.map((object, index): [number, TextObjectBounds & { laterCovers: Box[] }] => {
      const later = visibleCovers.filter(
        ({ box, textObjectCount }) => textObjectCount > index && intersectsBox(box, object.bounds),
      );
      return [object.pointer, { ...object, laterCovers: later.map(({ box }) => box) }];
    }),
  );
  const visible = characters.filter(({ box, textObject }) => {
    if (!isPainted(textObject) || !containsPoint(pageBox, getBoxCenter(box))) return false;
    const placement = placements.get(textObject.pointer);
    if (!placement) return true;
    const ink = padBox(box, INK_PADDING_POINTS);
    return (
      isLayerVisible(placement) &&
      intersectsBox(placement.clip, ink) &&
      !isCovered(ink, placement.laterCovers)
    );
  });
  return dropProtrusions(visible, characters);
}
