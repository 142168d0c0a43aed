import type JSZip from 'jszip';

import { AppError } from '../../../src/domain/errors';
import { parseXml, serializeXml } from '../xml/xmlCodec';
import { cloneElement, type XmlElement } from '../xml/xmlElement';
import { MAX_UNPACKED_BYTES } from './limits';
import { decodeXmlBytes, loadArchive, unpackEntry, unpackXmlEntries } from './zipArchive';

export const CONTENT_TYPES_PART_NAME = '[Content_Types].xml';

/** The date that Office gives every entry. Equal content then makes equal bytes. */
const ENTRY_DATE = new Date(Date.UTC(1980, 0, 1));

/** What a package shares with its working copies, and never changes. */
interface PackageSource {
  bytes: Uint8Array;
  archive: JSZip;
  xmlEntries: Map<string, Uint8Array>;
  /** Entry names by lower-case part name, since part names are case-insensitive. */
  entryNames: Map<string, string>;
  roots: Map<string, XmlElement>;
}

function normalizePartName(name: string): string {
  return name.replaceAll('\\', '/').replaceAll('%20', ' ').toLowerCase();
}

/** The parts of an OOXML file. Part names have no leading slash. */
export class OfficePackage {
  private readonly changedPartNames = new Set<string>();
  private readonly addedBinaryParts = new Map<string, Uint8Array>();

  private constructor(
    private readonly source: PackageSource,
    private readonly roots: Map<string, XmlElement>,
  ) {}

  static async open(bytes: Uint8Array): Promise<OfficePackage> {
    const archive = await loadArchive(bytes);
    const entryNames = new Map(
      Object.keys(archive.files).map((name) => [normalizePartName(name), name]),
    );
    if (!entryNames.has(normalizePartName(CONTENT_TYPES_PART_NAME))) {
      throw new AppError('unsupported_type', `The ZIP archive has no ${CONTENT_TYPES_PART_NAME}`);
    }
    const xmlEntries = await unpackXmlEntries(archive);
    const roots = new Map<string, XmlElement>();
    return new OfficePackage({ bytes, archive, xmlEntries, entryNames, roots }, roots);
  }

  /** Returns a package whose trees can be edited without changing this one. */
  createWorkingCopy(): OfficePackage {
    return new OfficePackage(this.source, new Map());
  }

  hasPart(partName: string): boolean {
    return (
      this.source.entryNames.has(normalizePartName(partName)) ||
      this.roots.has(partName) ||
      this.addedBinaryParts.has(partName)
    );
  }

  isXmlPart(partName: string): boolean {
    const entryName = this.getEntryName(partName);
    return this.roots.has(entryName) || this.source.xmlEntries.has(entryName);
  }

  getRoot(partName: string): XmlElement {
    const entryName = this.getEntryName(partName);
    const root = this.roots.get(entryName) ?? this.loadRoot(entryName);
    this.roots.set(entryName, root);
    return root;
  }

  /** Returns the root of a part and marks it as changed. Only changed parts are rewritten. */
  editRoot(partName: string): XmlElement {
    this.changedPartNames.add(this.getEntryName(partName));
    return this.getRoot(partName);
  }

  /** Discards the changes to every part of the source file, except to `keptPartNames`. */
  revertParts(keptPartNames: string[]): void {
    const keptEntryNames = keptPartNames.map((partName) => this.getEntryName(partName));
    for (const entryName of this.changedPartNames) {
      if (!this.source.xmlEntries.has(entryName) || keptEntryNames.includes(entryName)) continue;
      this.changedPartNames.delete(entryName);
      this.roots.delete(entryName);
    }
  }

  addXmlPart(partName: string, root: XmlElement): void {
    this.roots.set(partName, root);
    this.changedPartNames.add(partName);
  }

  addBinaryPart(partName: string, bytes: Uint8Array): void {
    this.addedBinaryParts.set(partName, bytes);
  }

  async readBytes(partName: string): Promise<Uint8Array> {
    const entry = this.source.archive.file(this.getEntryName(partName));
    if (!entry) throw new AppError('not_found', `partName=${partName} does not exist`);
    return unpackEntry(entry, MAX_UNPACKED_BYTES);
  }

  async save(): Promise<Uint8Array> {
    const archive = await loadArchive(this.source.bytes);
    const options = { createFolders: false, date: ENTRY_DATE };
    for (const entryName of this.changedPartNames) {
      const bytes = new TextEncoder().encode(serializeXml(this.getRoot(entryName)));
      archive.file(entryName, bytes, options);
    }
    for (const [partName, bytes] of this.addedBinaryParts) archive.file(partName, bytes, options);
    return archive.generateAsync({ type: 'uint8array', compression: 'DEFLATE' });
  }

  private getEntryName(partName: string): string {
    return this.source.entryNames.get(normalizePartName(partName)) ?? partName;
  }

  private loadRoot(entryName: string): XmlElement {
    const { xmlEntries, roots: sourceRoots } = this.source;
    const bytes = xmlEntries.get(entryName);
    if (!bytes) throw new AppError('damaged_file', `partName=${entryName} does not exist`);
    const root = sourceRoots.get(entryName) ?? parseXml(decodeXmlBytes(bytes), entryName);
    sourceRoots.set(entryName, root);
    return this.roots === sourceRoots ? root : cloneElement(root);
  }
}
