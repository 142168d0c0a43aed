/** The text and pictures of a sheet that are not in its cells. */
import type { Figure } from '../../../src/domain/blocks';
import { readExtent } from '../drawing/drawingParagraph';
import { createShapeDefaultStyle } from '../drawing/drawingUnits';
import {
  readGraphics,
  readShapeFrame,
  readTextBodies,
  type GraphicText,
} from '../drawing/graphicParts';
import { createFigureAnchor, findPicturePartName } from '../drawing/pictures';
import type { TextUnit } from '../officeContent';
import { readPartsByType, type Part } from '../package/relationships';
import { createPlainUnits } from '../text/textUnits';
import {
  findChild,
  findDescendants,
  getChildren,
  getText,
  removeChildren,
  type XmlElement,
} from '../xml/xmlElement';
import { createCellRuns, readCellText } from './cellText';

/** Excel's default font size is 11 points. */
const SHEET_SHAPE_STYLE = createShapeDefaultStyle(11);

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

/** Returns the extent of each shape, by its text body. A group scales its shapes, so it is left out. */
function readShapeExtents(drawing: Part): Map<XmlElement | undefined, XmlElement | undefined> {
  return new Map(
    findDescendants(drawing.root, 'xdr:sp', 'xdr:grpSp').map((shape) => [
      findChild(shape, 'xdr:txBody'),
      findChild(shape, 'xdr:spPr', 'a:xfrm', 'a:ext'),
    ]),
  );
}

/** Reads the shapes, charts and SmartArt of `drawing`. */
export function readDrawingText(drawing: Part): GraphicText {
  const { units, cachedLabels, frames } = readGraphics(drawing, drawing.root);
  const bodies = readTextBodies(drawing, [SHEET_SHAPE_STYLE]);
  const extents = readShapeExtents(drawing);
  return {
    units: [...bodies.flatMap((body) => body.units), ...units],
    cachedLabels,
    frames: [...bodies.map((body) => readShapeFrame(body, extents.get(body.element))), ...frames],
  };
}

export function readFigures(drawing: Part, blockIndex: number): Figure[] {
  return findDescendants(drawing.root, 'xdr:pic').flatMap((picture, index) => {
    const partName = findPicturePartName(drawing, picture);
    const { width, height } = readExtent(findChild(picture, 'xdr:spPr', 'a:xfrm', 'a:ext'));
    if (!partName || width <= 0 || height <= 0) return [];
    return { anchor: createFigureAnchor(partName, index), width, height, blockIndex };
  });
}
