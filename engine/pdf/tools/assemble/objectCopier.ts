import {
  PDFArray,
  PDFCatalog,
  PDFDict,
  PDFNull,
  PDFPageLeaf,
  PDFPageTree,
  PDFRawStream,
  PDFRef,
  type PDFContext,
  type PDFName,
  type PDFObject,
} from 'pdf-lib';

/** Each leads to the rest of the file. A certificate signature refers to the catalog. */
const DOCUMENT_NODE_TYPES = [PDFPageLeaf, PDFPageTree, PDFCatalog];

export type Entries = Map<PDFName, PDFObject>;

export interface CopyFilter {
  /** An excluded dictionary is left out of every array and dictionary that names it. */
  isExcluded(dictionary: PDFDict): boolean;
  /** Changes the `entries` of `owner`, which are still the source's objects, before they are copied. */
  editEntries(entries: Entries, owner: PDFDict | PDFRawStream): void;
}

/**
 * Copies objects to another file, each once, and leaves the source unchanged. Unlike pdf-lib's
 * copier it never follows a reference to a page or to the catalog: one that has no `setTarget`
 * becomes null.
 */
export class ObjectCopier {
  private readonly targetRefs = new Map<PDFObject, PDFRef>();
  /** A queue, because a chain of bookmarks is deeper than the call stack. */
  private readonly pendingObjects: PDFObject[] = [];

  constructor(
    private readonly source: PDFContext,
    private readonly target: PDFContext,
    private readonly filter?: CopyFilter,
  ) {}

  /** Makes references to `sourceObject` lead to `targetRef`, which the caller fills. */
  setTarget(sourceObject: PDFObject, targetRef: PDFRef): void {
    this.targetRefs.set(sourceObject, targetRef);
  }

  /** Returns undefined for an excluded or missing object. */
  copyObject(object: PDFObject | undefined): PDFObject | undefined {
    const copy = this.copyValue(object);
    this.copyPendingObjects();
    return copy;
  }

  /** Returns a new dictionary with the entries of `dictionary`, even if it is excluded or a page. */
  copyDictionary(dictionary: PDFDict): PDFDict {
    const copy = this.copyEntries(dictionary);
    this.copyPendingObjects();
    return copy;
  }

  private copyPendingObjects(): void {
    for (let object = this.pendingObjects.pop(); object; object = this.pendingObjects.pop()) {
      this.target.assign(this.targetRefs.get(object)!, this.copyContent(object));
    }
  }

  private copyValue(value: PDFObject | undefined): PDFObject | undefined {
    if (value === undefined) return undefined;
    const object = value instanceof PDFRef ? (this.source.lookup(value) ?? PDFNull) : value;
    const isContainer =
      object instanceof PDFDict || object instanceof PDFArray || object instanceof PDFRawStream;
    if (!isContainer) return object instanceof PDFRef ? PDFNull : object;
    const knownRef = this.targetRefs.get(object);
    if (knownRef) return knownRef;
    if (DOCUMENT_NODE_TYPES.some((type) => object instanceof type)) return PDFNull;
    if (object instanceof PDFDict && this.filter?.isExcluded(object)) return undefined;
    if (object === value && !(object instanceof PDFRawStream)) return this.copyContent(object);
    const ref = this.target.nextRef();
    this.targetRefs.set(object, ref);
    this.pendingObjects.push(object);
    return ref;
  }

  private copyContent(object: PDFObject): PDFObject {
    if (object instanceof PDFRawStream)
      return PDFRawStream.of(this.copyEntries(object), object.contents);
    if (object instanceof PDFDict) return this.copyEntries(object);
    const copy = PDFArray.withContext(this.target);
    for (const element of (object as PDFArray).asArray()) {
      const elementCopy = this.copyValue(element);
      if (elementCopy) copy.push(elementCopy);
    }
    return copy;
  }

  private copyEntries(owner: PDFDict | PDFRawStream): PDFDict {
    const entries = (owner instanceof PDFDict ? owner : owner.dict).asMap();
    this.filter?.editEntries(entries, owner);
    for (const [key, value] of entries) {
      const copy = this.copyValue(value);
      if (copy && copy !== PDFNull) entries.set(key, copy);
      else entries.delete(key);
    }
    return PDFDict.fromMapWithContext(entries, this.target);
  }
}
