/** The text and pictures of a sheet that are not in its cells. */
import type { Figure } from '../../../src/domain/blocks';
import { EMU_PER_POINT } from '../drawing/drawingParagraph';
import { SHAPE_DEFAULT_STYLE } from '../drawing/drawingUnits';
import { readGraphics, readTextBodies, type GraphicText } from '../drawing/graphicParts';
import { createFigureAnchor, findPicturePartName } from '../drawing/pictures';
import type { TextUnit } from '../officeContent';
import { readPartsByType, type Part } from '../package/relationships';
import { createPlainUnits } from '../text/textUnits';
import {
  findChild,
  findDescendants,
  getChildren,
  getNumber,
  getText,
  removeChildren,
} from '../xml/xmlElement';
import { createCellRuns, readCellText } from './cellText';

export function readComments(sheetPart: Part): TextUnit[] {
  return readPartsByType(sheetPart, 'comments').flatMap((part) =>
    findDescendants(part.root, 'x:text').flatMap((container): TextUnit | [] => {
      const text = readCellText(container);
      if (text.richText.text === '') return [];
      return {
        partName: part.name,
        richText: text.richText,
        kind: 'paragraph',
        style: {},
        writeTranslation(translation, { targetLanguage }) {
          container.children = createCellRuns(text, translation, targetLanguage);
        },
      };
    }),
  );
}

export function readThreadedComments(sheetPart: Part): TextUnit[] {
  return readPartsByType(sheetPart, 'threadedComment').flatMap((part) =>
    getChildren(part.root).flatMap((comment) =>
      getChildren(comment, 'tc:text')
        .flatMap((element) => createPlainUnits(part.name, element, getText(element)))
        .map((unit): TextUnit => ({
          ...unit,
          writeTranslation(translation, options) {
            // A mention is stored as offsets into the source text.
            removeChildren(comment, 'tc:mentions');
            unit.writeTranslation?.(translation, options);
          },
        })),
    ),
  );
}

/** Reads the shapes, charts and SmartArt of `drawing`. */
export function readDrawingText(drawing: Part): GraphicText {
  const graphics = readGraphics(drawing, drawing.root);
  const shapeUnits = readTextBodies(drawing, [SHAPE_DEFAULT_STYLE]).flatMap(({ units }) => units);
  return { ...graphics, units: [...shapeUnits, ...graphics.units] };
}

export function readFigures(drawing: Part, blockIndex: number): Figure[] {
  return findDescendants(drawing.root, 'xdr:pic').flatMap((picture, index) => {
    const partName = findPicturePartName(drawing, picture);
    const extent = findChild(picture, 'xdr:spPr', 'a:xfrm', 'a:ext');
    const [width, height] = ['cx', 'cy'].map(
      (name) => (getNumber(extent, name) ?? 0) / EMU_PER_POINT,
    );
    if (!partName || width <= 0 || height <= 0) return [];
    return { anchor: createFigureAnchor(partName, index), width, height, blockIndex };
  });
}
