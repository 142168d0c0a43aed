import {
  PDFDict,
  PDFName,
  PDFNumber,
  PDFPageLeaf,
  PDFRawStream,
  type PDFDocument,
  type PDFObject,
  type PDFRef,
} from 'pdf-lib';

import type { SelectedPage } from '../../../../src/domain/engine/pdfToolsApi';
import { lookUp, lookUpName, lookUpNumber } from '../../objects/dictionaries';
import { getPdfPage } from '../../write/writePdf';
import { listDictionaries, listWithAncestors } from '../pdfCollections';
import { ObjectCopier, type CopyFilter, type Entries } from './objectCopier';
import type { SourcePdf } from './sourcePdf';
import { StructureFilter } from './structureFilter';
import { selectUsedResources } from './usedResources';

const STRUCTURE_PARENT_KEYS = ['StructParents', 'StructParent'].map(PDFName.of);
/** An editor's private data and the thumbnails in XMP metadata can show any page. */
const CROSS_PAGE_KEYS = ['PieceInfo', 'Metadata'].map(PDFName.of);
/** Article beads and document parts link a page with the data of the other pages. */
const PAGE_LINK_KEYS = ['B', 'DPart'].map(PDFName.of);

/** Copies some pages of one file, with what they refer to and nothing of its other pages. */
export class PageImport implements CopyFilter {
  readonly copier: ObjectCopier;
  readonly removesPages: boolean;
  readonly structureFilter: StructureFilter;
  /** The source's structure parent numbers that the copied objects use. */
  readonly structureParentNumbers = new Set<number>();
  private readonly keptPages: Set<PDFObject>;
  /** The annotations of the kept pages, and the fields that they belong to. */
  private readonly keptAnnotations: Set<PDFDict>;
  private hasCopiedPages = false;

  /** `structureParentOffset` keeps the numbers of this source apart from those of the others. */
  constructor(
    readonly source: SourcePdf,
    private readonly target: PDFDocument,
    private readonly pages: SelectedPage[],
    readonly structureParentOffset: number,
  ) {
    const nodes = pages.map(({ pageIndex }) => this.getPageNode(pageIndex));
    this.keptPages = new Set(nodes);
    this.removesPages = source.document.getPages().some(({ node }) => !this.keptPages.has(node));
    this.copier = new ObjectCopier(source.document.context, target.context, this);
    this.structureFilter = new StructureFilter(this.keptPages);
    this.keptAnnotations = new Set(
      listWithAncestors(nodes.flatMap((node) => listDictionaries(node, 'Annots'))),
    );
  }

  /** Appends the pages to the target. */
  copyPages(): void {
    const { context } = this.target;
    const refs = this.pages.map(({ pageIndex }) => {
      const ref = context.nextRef();
      this.copier.setTarget(this.getPageNode(pageIndex), ref);
      return ref;
    });
    this.pages.forEach((page, index) => this.copyPage(page, refs[index]));
    this.hasCopiedPages = true;
  }

  isRemovedPage(page: PDFObject | undefined): boolean {
    return page !== undefined && !this.keptPages.has(page);
  }

  isExcluded(dictionary: PDFDict): boolean {
    if (!this.removesPages) return false;
    // The copier does not ask again about a layer that it copied with a kept page.
    const isUnusedLayer = this.hasCopiedPages && lookUpName(dictionary, 'Type') === 'OCG';
    return (
      isUnusedLayer ||
      (this.source.annotations.has(dictionary) && !this.keptAnnotations.has(dictionary)) ||
      this.isRemovedPage(this.source.destinations.findPage(dictionary)) ||
      this.structureFilter.isExcluded(dictionary)
    );
  }

  editEntries(entries: Entries, owner: PDFDict | PDFRawStream): void {
    const dictionary = owner instanceof PDFRawStream ? owner.dict : owner;
    if (owner instanceof PDFPageLeaf) this.inheritEntries(entries, owner);
    this.resolveDestination(entries, dictionary);
    this.renumberStructureParents(entries, dictionary);
    if (!this.removesPages) return;
    for (const key of CROSS_PAGE_KEYS) entries.delete(key);
    if (owner instanceof PDFPageLeaf) PAGE_LINK_KEYS.forEach((key) => entries.delete(key));
    this.structureFilter.editEntries(entries, dictionary);
    const resources = dictionary.context.lookup(entries.get(PDFName.Resources));
    if (resources instanceof PDFDict)
      entries.set(PDFName.Resources, selectUsedResources(owner, resources));
  }

  private getPageNode(pageIndex: number): PDFPageLeaf {
    return getPdfPage(this.source.document.getPages(), pageIndex).node;
  }

  private copyPage({ pageIndex, rotation }: SelectedPage, ref: PDFRef): void {
    const { context, catalog } = this.target;
    const copy = this.copier.copyDictionary(this.getPageNode(pageIndex));
    if (rotation !== 0) {
      const angle = (lookUpNumber(copy, 'Rotate') ?? 0) + rotation;
      copy.set(PDFName.Rotate, PDFNumber.of(((angle % 360) + 360) % 360));
    }
    copy.set(PDFName.Parent, catalog.get(PDFName.of('Pages'))!);
    context.assign(ref, PDFPageLeaf.fromMapWithContext(copy.asMap(), context));
    catalog.Pages().pushLeafNode(ref);
  }

  private inheritEntries(entries: Entries, page: PDFPageLeaf): void {
    for (const key of PDFPageLeaf.InheritableEntries.map(PDFName.of)) {
      const value = page.getInheritableAttribute(key);
      if (value) entries.set(key, value);
    }
  }

  /** An explicit destination cannot be confused with an equal name in another source. */
  private resolveDestination(entries: Entries, dictionary: PDFDict): void {
    const { destinations } = this.source;
    const key = destinations.findKey(dictionary);
    const destination = key && destinations.resolveDestination(lookUp(dictionary, key));
    if (key && destination) entries.set(PDFName.of(key), destination);
  }

  private renumberStructureParents(entries: Entries, dictionary: PDFDict): void {
    for (const key of STRUCTURE_PARENT_KEYS) {
      const number = dictionary.lookup(key);
      if (!(number instanceof PDFNumber)) continue;
      if (this.source.structureParents.has(number.asNumber())) {
        this.structureParentNumbers.add(number.asNumber());
        entries.set(key, PDFNumber.of(number.asNumber() + this.structureParentOffset));
      } else entries.delete(key);
    }
  }
}
