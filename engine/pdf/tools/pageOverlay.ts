import {
  concatTransformationMatrix,
  PDFArray,
  PDFDict,
  PDFName,
  popGraphicsState,
  pushGraphicsState,
  type PDFPage,
  type PDFPageLeaf,
} from 'pdf-lib';

import { parseContentStream } from '../objects/contentStream';
import { lookUp, lookUpDictionary } from '../objects/dictionaries';
import { readPageContent } from '../objects/streams';
import { multiplyMatrices, type Matrix } from '../read/matrix';
import type { SourcePage } from '../write/sourcePage';

const EDITED_RESOURCE_KEYS = ['Font', 'XObject', 'ExtGState'];

/** Encloses the content in as many `q` and `Q` as it takes to restore the initial state after it. */
function isolateContent(node: PDFPageLeaf): void {
  let depth = 0;
  let minDepth = 0;
  for (const { operator } of parseContentStream(readPageContent(node))) {
    if (operator === 'q') depth += 1;
    if (operator === 'Q') depth -= 1;
    minDepth = Math.min(minDepth, depth);
  }
  const { context } = node;
  const contents = lookUp(node, 'Contents');
  const streams = contents instanceof PDFArray ? contents.asArray() : [node.get(PDFName.Contents)];
  const opening = context.register(context.stream('q\n'.repeat(1 - minDepth)));
  const closing = context.register(context.stream('\nQ'.repeat(1 - minDepth + depth) + '\n'));
  node.set(PDFName.Contents, context.obj([opening, ...(contents ? streams : []), closing]));
}

/** Other pages may share the resources, and must not carry this page's signature. */
function unshareResources(node: PDFPageLeaf): void {
  const shared = node.context.lookup(node.getInheritableAttribute(PDFName.Resources));
  const resources = shared instanceof PDFDict ? shared.clone() : node.context.obj({});
  for (const key of EDITED_RESOURCE_KEYS) {
    resources.set(
      PDFName.of(key),
      lookUpDictionary(resources, key)?.clone() ?? node.context.obj({}),
    );
  }
  node.set(PDFName.Resources, resources);
}

/** Runs `draw` above the page's content, in the space that `overlayToDisplay` maps to the display. */
export function drawOverlay(
  { pdfPage, displayToUser }: SourcePage,
  overlayToDisplay: Matrix,
  draw: (page: PDFPage) => void,
): void {
  isolateContent(pdfPage.node);
  unshareResources(pdfPage.node);
  const matrix = multiplyMatrices(overlayToDisplay, displayToUser);
  pdfPage.pushOperators(pushGraphicsState(), concatTransformationMatrix(...matrix));
  draw(pdfPage);
  pdfPage.pushOperators(popGraphicsState());
}
