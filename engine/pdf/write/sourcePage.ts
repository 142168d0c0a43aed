import { PDFName, PDFPageLeaf, type PDFPage } from 'pdf-lib';

import {
  getBoxArea,
  intersectBoxes,
  rotateSize,
  type Box,
  type Rotation,
  type Size,
} from '../../../src/domain/geometry';
import { listNumbers, lookUpDictionary } from '../objects/dictionaries';
import { readPageContent } from '../objects/streams';
import { createDisplayMatrix, invertMatrix, transformBox, type Matrix } from '../read/matrix';
import type { Content } from './content/contentItems';
import { readContent } from './content/readContent';
import type { RewrittenContent } from './content/rewriteContent';
import { IDENTITY } from './transforms';

/** A page and its geometry. The size is in points, as displayed. */
export interface SourcePage extends Size {
  pdfPage: PDFPage;
  box: Box;
  userToDisplay: Matrix;
  displayToUser: Matrix;
}

/** What viewers assume for a page without a usable media box. */
const US_LETTER_BOX: Box = [0, 0, 612, 792];

function readPageBox({ node }: PDFPage, name: string): Box | null {
  const values = listNumbers(node.context.lookup(node.getInheritableAttribute(PDFName.of(name))));
  const box = values.length === 4 ? transformBox(IDENTITY, values as Box) : null;
  return box && getBoxArea(box) > 0 ? box : null;
}

export function describePage(pdfPage: PDFPage): SourcePage {
  const mediaBox = readPageBox(pdfPage, 'MediaBox') ?? US_LETTER_BOX;
  const visibleBox = intersectBoxes(readPageBox(pdfPage, 'CropBox') ?? mediaBox, mediaBox);
  const cropBox = getBoxArea(visibleBox) > 0 ? visibleBox : mediaBox;
  const quarterTurns = Math.trunc(pdfPage.getRotation().angle / 90);
  const rotation = ((((quarterTurns % 4) + 4) % 4) * 90) as Rotation;
  const size = rotateSize(
    { width: cropBox[2] - cropBox[0], height: cropBox[3] - cropBox[1] },
    rotation,
  );
  const userToDisplay = createDisplayMatrix(cropBox, rotation);
  return {
    ...size,
    pdfPage,
    box: [0, 0, size.width, size.height],
    userToDisplay,
    displayToUser: invertMatrix(userToDisplay),
  };
}

export function interpretPage({ pdfPage: { node }, userToDisplay, box }: SourcePage): Content {
  const inherited = node.context.obj({
    Resources: node.getInheritableAttribute(PDFName.Resources),
  });
  const resources = lookUpDictionary(inherited, 'Resources') ?? node.context.obj({});
  return readContent(readPageContent(node), resources, userToDisplay, box);
}

/** Call it before drawing on the page. */
export function replaceContent({ node }: PDFPage, { bytes, resources }: RewrittenContent): void {
  const { context } = node;
  node.set(PDFName.Contents, context.obj([context.register(context.flateStream(bytes))]));
  node.set(PDFName.Resources, resources);
}

/** Makes a page independent of its position in the page tree. */
export function copyInheritedEntries(node: PDFPageLeaf): void {
  for (const key of PDFPageLeaf.InheritableEntries) {
    const value = node.getInheritableAttribute(PDFName.of(key));
    if (value) node.set(PDFName.of(key), value);
  }
}
