import { readPartByType, type Part } from '../package/relationships';
import { formatListNumber } from '../text/listNumbers';
import { getChildren, type XmlElement } from '../xml/xmlElement';

export interface Note {
  part: Part;
  element: XmlElement;
  /** The number of a footnote or endnote. */
  marker?: string;
}

/** The relationship type and the default number format for each kind of reference. */
const NOTE_TYPES = new Map([
  ['w:footnoteReference', { relationshipType: 'footnotes', numberStyle: 'decimal' }],
  ['w:endnoteReference', { relationshipType: 'endnotes', numberStyle: 'lowerRoman' }],
  ['w:commentReference', { relationshipType: 'comments', numberStyle: null }],
]);

export const NOTE_REFERENCE_NAMES = [...NOTE_TYPES.keys()];

function getNoteKey(referenceName: string, element: XmlElement): string {
  return `${referenceName} ${element.attributes['w:id']}`;
}

/** The footnotes, endnotes and comments of a document. Each is taken once. */
export class WordNotes {
  private readonly notesByKey = new Map<string, Note>();
  private readonly referenceCounts = new Map<string, number>();

  constructor(documentPart: Part) {
    for (const [referenceName, { relationshipType }] of NOTE_TYPES) {
      const part = readPartByType(documentPart, relationshipType);
      if (!part) continue;
      for (const element of getChildren(part.root)) {
        this.notesByKey.set(getNoteKey(referenceName, element), { part, element });
      }
    }
  }

  /** Returns the number that Word shows for `reference`. Call it in document order. */
  countReference(reference: XmlElement): string {
    const count = (this.referenceCounts.get(reference.name) ?? 0) + 1;
    this.referenceCounts.set(reference.name, count);
    const marker = formatListNumber(count, NOTE_TYPES.get(reference.name)?.numberStyle ?? '');
    const note = this.notesByKey.get(getNoteKey(reference.name, reference));
    if (note) note.marker = marker;
    return marker;
  }

  takeNote(reference: XmlElement): Note | undefined {
    const key = getNoteKey(reference.name, reference);
    const note = this.notesByKey.get(key);
    this.notesByKey.delete(key);
    return note;
  }

  /** Returns the notes that the main text does not refer to, such as continuation notices. */
  takeRemainingNotes(): Note[] {
    const notes = [...this.notesByKey.values()];
    this.notesByKey.clear();
    return notes;
  }
}
