import {
  PDFArray,
  PDFDict,
  PDFName,
  type PDFContext,
  type PDFDocument,
  type PDFObject,
  type PDFRef,
} from 'pdf-lib';

import { lookUp, lookUpDictionary } from '../../objects/dictionaries';
import { addMissingEntries, pickEntries } from '../pdfCollections';
import type { PageImport } from './pageImport';

function getStructureRoot({ source }: PageImport): PDFDict | undefined {
  return lookUpDictionary(source.document.catalog, 'StructTreeRoot');
}

/** Returns the source's part of the parent tree, as numbers and values in turn. */
function copyParents(pageImport: PageImport): (number | PDFObject)[] {
  const { source, copier, structureFilter, structureParentOffset } = pageImport;
  const numbers = [...pageImport.structureParentNumbers].sort((first, second) => first - second);
  for (const number of numbers) {
    structureFilter.keepElements(
      source.document.context.lookup(source.structureParents.get(number)),
    );
  }
  return numbers.flatMap((number) => {
    const copy = copier.copyObject(source.structureParents.get(number));
    return copy ? [number + structureParentOffset, copy] : [];
  });
}

function listRootElements(root: PDFDict): PDFObject[] {
  const children = lookUp(root, 'K');
  if (children instanceof PDFArray) return children.asArray();
  return children ? [root.get(PDFName.of('K'))!] : [];
}

/** A tagged PDF has one top-level element. */
function groupElements(context: PDFContext, elements: PDFObject[], rootRef: PDFRef): PDFObject {
  if (elements.length === 1) return elements[0];
  const ref = context.register(context.obj({ S: 'Document', P: rootRef, K: elements }));
  for (const element of elements.map((value) => context.lookup(value))) {
    if (element instanceof PDFDict) element.set(PDFName.of('P'), ref);
  }
  return ref;
}

/** Joins the tags of the copied pages, which screen readers follow. */
export function joinStructure({ context, catalog }: PDFDocument, imports: PageImport[]): void {
  const taggedImports = imports.filter(getStructureRoot);
  if (taggedImports.length === 0) return;
  const joinedRoot = context.obj({ Type: 'StructTreeRoot' });
  const rootRef = context.register(joinedRoot);
  for (const pageImport of taggedImports) {
    pageImport.copier.setTarget(getStructureRoot(pageImport)!, rootRef);
  }
  const parents = taggedImports.flatMap(copyParents);
  const roots = taggedImports.map((pageImport) =>
    pageImport.copier.copyDictionary(
      pickEntries(getStructureRoot(pageImport)!, ['K', 'RoleMap', 'ClassMap']),
    ),
  );
  for (const key of ['RoleMap', 'ClassMap']) {
    const map = context.obj({});
    for (const root of roots) addMissingEntries(map, lookUpDictionary(root, key));
    joinedRoot.set(PDFName.of(key), map);
  }
  joinedRoot.set(PDFName.of('K'), groupElements(context, roots.flatMap(listRootElements), rootRef));
  joinedRoot.set(PDFName.of('ParentTree'), context.register(context.obj({ Nums: parents })));
  catalog.set(PDFName.of('StructTreeRoot'), rootRef);
  catalog.set(PDFName.of('MarkInfo'), context.obj({ Marked: true }));
}
