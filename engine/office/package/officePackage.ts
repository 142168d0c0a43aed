import type JSZip from 'jszip';

import { AppError } from '../../../src/domain/errors';
import { parseXml, serializeXml } from '../xml/xmlCodec';
import type { XmlElement } from '../xml/xmlElement';
import { MAX_TAG_COUNT, MAX_UNPACKED_BYTES } from './limits';
import { decodeXmlBytes, loadArchive, unpackEntry, unpackXmlEntries } from './zipArchive';

export const CONTENT_TYPES_PART_NAME = '[Content_Types].xml';

/** The date that Office gives every entry. Equal content then makes equal bytes. */
const ENTRY_DATE = new Date(Date.UTC(1980, 0, 1));

/** The level that Office uses as well. It is several times faster than the default. */
const COMPRESSION_LEVEL = 1;

/** The file as it was opened. */
interface PackageSource {
  bytes: Uint8Array;
  archive: JSZip;
  xmlEntries: Map<string, Uint8Array>;
  /** Entry names by lower-case part name, since part names are case-insensitive. */
  entryNames: Map<string, string>;
}

function normalizePartName(name: string): string {
  return name.replaceAll('\\', '/').replaceAll('%20', ' ').toLowerCase();
}

function countTags(xml: string): number {
  let count = 0;
  for (let index = xml.indexOf('<'); index >= 0; index = xml.indexOf('<', index + 1)) count += 1;
  return count;
}

/** The parts of an OOXML file. Part names have no leading slash. */
export class OfficePackage {
  private readonly changedPartNames = new Set<string>();
  private readonly addedBinaryParts = new Map<string, Uint8Array>();
  private readonly roots = new Map<string, XmlElement>();
  private tagCount = 0;

  private constructor(private readonly source: PackageSource) {}

  static async open(bytes: Uint8Array): Promise<OfficePackage> {
    const archive = await loadArchive(bytes);
    const entryNames = new Map(
      Object.keys(archive.files).map((name) => [normalizePartName(name), name]),
    );
    if (!entryNames.has(normalizePartName(CONTENT_TYPES_PART_NAME))) {
      throw new AppError('unsupported_type', `The ZIP archive has no ${CONTENT_TYPES_PART_NAME}`);
    }
    const xmlEntries = await unpackXmlEntries(archive);
    return new OfficePackage({ bytes, archive, xmlEntries, entryNames });
  }

  /** Returns the same file without the edits that were made to this package. */
  reopen(): OfficePackage {
    return new OfficePackage(this.source);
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
      archive.file(entryName, serializeXml(this.getRoot(entryName)), options);
    }
    for (const [partName, bytes] of this.addedBinaryParts) archive.file(partName, bytes, options);
    return archive.generateAsync({
      type: 'uint8array',
      compression: 'DEFLATE',
      compressionOptions: { level: COMPRESSION_LEVEL },
    });
  }

  private getEntryName(partName: string): string {
    return this.source.entryNames.get(normalizePartName(partName)) ?? partName;
  }

  private loadRoot(entryName: string): XmlElement {
    const bytes = this.source.xmlEntries.get(entryName);
    if (!bytes) throw new AppError('damaged_file', `partName=${entryName} does not exist`);
    const xml = decodeXmlBytes(bytes);
    this.tagCount += countTags(xml);
    if (this.tagCount > MAX_TAG_COUNT) {
      throw new AppError('file_too_complex', `tagCount=${this.tagCount} exceeds ${MAX_TAG_COUNT}`);
    }
    return parseXml(xml, entryName);
  }
}
