import { PDFName, PDFPage, type PDFDict, type PDFRef } from 'pdf-lib';

import { mergeBoxes } from '../../../src/domain/geometry';
import { deleteEntries } from '../objects/dictionaries';
import { readPageContent } from '../objects/streams';
import { transformBox } from '../read/matrix';
import { appendAnnotation, listAnnotations, moveAnnotation, type Annotation } from './annotations';
import { formatNumbers, getLocalTransform } from './content/formatOperators';
import { copyInheritedEntries, describePage } from './sourcePage';
import { createTranslation, IDENTITY } from './transforms';

const FIELD_KEYS = ['Parent', 'T', 'FT', 'V', 'DV', 'Ff', 'A', 'AA'];

/** A field can be filled in only once, so its copy is a picture of its current value. */
function copyAnnotation({ dictionary, subtype }: Annotation): PDFDict[] {
  const isBlankField = subtype === 'Widget' && !dictionary.has(PDFName.of('AP'));
  if (isBlankField || subtype === 'Popup') return [];
  const copy = dictionary.clone();
  deleteEntries(copy, ['P', 'Popup', 'StructParent']);
  if (subtype === 'Widget') {
    deleteEntries(copy, FIELD_KEYS);
    copy.set(PDFName.of('Subtype'), PDFName.of('Stamp'));
  }
  return [copy];
}

/** Returns a copy of `page` that is not yet part of the page tree. */
export function copyPage(page: PDFPage): PDFPage {
  const { context } = page.node;
  const node = page.node.clone();
  copyInheritedEntries(node);
  const annotations = listAnnotations(describePage(page)).flatMap(copyAnnotation);
  node.set(
    PDFName.Annots,
    context.obj(annotations.map((annotation) => context.register(annotation))),
  );
  return PDFPage.of(node, context.register(node), page.doc);
}

function convertToForm(pdfPage: PDFPage): PDFRef {
  const { node } = pdfPage;
  const { box, displayToUser } = describePage(pdfPage);
  const form = node.context.flateStream(readPageContent(node), {
    Type: 'XObject',
    Subtype: 'Form',
    BBox: transformBox(displayToUser, box),
    Resources: node.getInheritableAttribute(PDFName.Resources) ?? {},
  });
  const group = node.get(PDFName.of('Group'));
  if (group) form.dict.set(PDFName.of('Group'), group);
  return node.context.register(form);
}

/**
 * Widens `translated` and draws `original` beside it. The translation keeps its coordinates, so
 * links, outlines and form fields that refer to it stay valid.
 */
export function joinSideBySide(
  translated: PDFPage,
  original: PDFPage,
  originalSide: 'left' | 'right',
): void {
  const { node } = translated;
  const { context } = node;
  const page = describePage(translated);
  const shift = createTranslation(originalSide === 'left' ? -page.width : page.width, 0);
  const forms = { Original: convertToForm(original), Translated: convertToForm(translated) };
  const originalMatrix = formatNumbers(getLocalTransform(page.userToDisplay, shift, IDENTITY));
  const content = context.flateStream(`q ${originalMatrix} cm /Original Do Q /Translated Do`);
  node.set(PDFName.Contents, context.obj([context.register(content)]));
  node.set(PDFName.Resources, context.obj({ XObject: forms }));
  for (const annotation of listAnnotations(describePage(original))) {
    moveAnnotation(page, annotation, shift);
    appendAnnotation(page, annotation.dictionary);
  }
  const spread = transformBox(
    page.displayToUser,
    mergeBoxes([page.box, transformBox(shift, page.box)]),
  );
  node.set(PDFName.MediaBox, context.obj(spread));
  node.set(PDFName.CropBox, context.obj(spread));
  deleteEntries(node, ['BleedBox', 'TrimBox', 'ArtBox']);
}
