/** A complex field is a sequence of runs: begin, instruction, separator, result and end. */
import type { InlineItem } from '../text/inlineContent';
import { findChild, getText, type XmlElement } from '../xml/xmlElement';
import type { Atom } from './paragraphAtoms';
import { addWrappers, type WordFormat, type Wrapper } from './runFormat';
import {
  applyWrappers,
  createTextRun,
  getCommonWrappers,
  removeWrappers,
  type WrappedElement,
} from './wrappedElements';

export type WordItem = InlineItem<WordFormat, WrappedElement>;

interface FieldRange {
  separatorIndex?: number;
  endIndex: number;
}

/** Fields whose result is prose. The result of any other field is a value that Word computes. */
const PROSE_FIELD_PATTERN =
  /^\s*(HYPERLINK|TOC|REF|STYLEREF|FORMTEXT|INDEX|BIBLIOGRAPHY|TITLE|SUBJECT|FILLIN|QUOTE|INCLUDETEXT)\b/i;
const LINK_FIELD_PATTERN = /^\s*HYPERLINK\s+(?:"([^"]*)")?/i;

export function isComputedField(instruction: string): boolean {
  return !PROSE_FIELD_PATTERN.test(instruction);
}

function getFieldCharacterType(atom: Atom): string | undefined {
  if (atom.type === 'text') return undefined;
  return findChild(atom.element, 'w:fldChar')?.attributes['w:fldCharType'];
}

/** Returns the fields that begin and end within `atoms`, by the index of their first atom. */
function findFieldRanges(atoms: Atom[]): Map<number, FieldRange> {
  const ranges = new Map<number, FieldRange>();
  const openFields: { beginIndex: number; separatorIndex?: number }[] = [];
  atoms.forEach((atom, index) => {
    const type = getFieldCharacterType(atom);
    const openField = openFields.at(-1);
    if (type === 'begin') openFields.push({ beginIndex: index });
    if (type === 'separate' && openField) openField.separatorIndex = index;
    if (type === 'end' && openField) {
      openFields.pop();
      ranges.set(openField.beginIndex, {
        separatorIndex: openField.separatorIndex,
        endIndex: index,
      });
    }
  });
  return ranges;
}

function toWrappedElement(atom: Atom): WrappedElement {
  if (atom.type === 'object') return atom;
  const { runAttributes, properties } = atom.format;
  return { element: createTextRun(runAttributes, properties, atom.text), wrappers: atom.wrappers };
}

function getAtomText(atom: Atom): string {
  return atom.type === 'text' ? atom.text : (atom.displayText ?? '');
}

function getInstruction(atoms: Atom[]): string {
  return atoms
    .map((atom) => (atom.type === 'object' ? getText(findChild(atom.element, 'w:instrText')) : ''))
    .join('');
}

/** A prose field becomes a wrapper around its result. Any other field becomes one object. */
function readField(atoms: Atom[], resultIndex: number, createWrapperId: () => number): WordItem[] {
  const [opening, result] = [atoms.slice(0, resultIndex), atoms.slice(resultIndex, -1)];
  const instruction = getInstruction(opening);
  const resultText = result.map(getAtomText).join('');
  if (isComputedField(instruction) || resultText.trim() === '') {
    const isVisible = resultText !== '' || /^\s*(FORM|PAGE|NUMPAGES)/.test(instruction);
    const displayText = isVisible ? resultText : undefined;
    return [{ type: 'object', contents: atoms.map(toWrappedElement), displayText }];
  }
  const outerWrappers = getCommonWrappers(atoms);
  const buildRuns = (runAtoms: Atom[]): XmlElement[] =>
    applyWrappers(removeWrappers(runAtoms.map(toWrappedElement), outerWrappers));
  const link = LINK_FIELD_PATTERN.exec(instruction);
  const field: Wrapper = {
    id: createWrapperId(),
    linkUrl: link ? (link[1] ?? '') : undefined,
    wrapContent: (content) => [...buildRuns(opening), ...content, ...buildRuns(atoms.slice(-1))],
  };
  const wrappedResult = result.map((atom) => ({
    ...atom,
    wrappers: [...outerWrappers, field, ...atom.wrappers.slice(outerWrappers.length)],
  }));
  return groupFields(wrappedResult, createWrapperId);
}

/** The runs of a field that spans paragraphs, such as a table of contents, stay markers. */
export function groupFields(atoms: Atom[], createWrapperId: () => number): WordItem[] {
  const ranges = findFieldRanges(atoms);
  const items: WordItem[] = [];
  for (let index = 0; index < atoms.length; index += 1) {
    const [atom, range] = [atoms[index], ranges.get(index)];
    if (range) {
      const resultIndex = (range.separatorIndex ?? range.endIndex - 1) + 1 - index;
      items.push(
        ...readField(atoms.slice(index, range.endIndex + 1), resultIndex, createWrapperId),
      );
      index = range.endIndex;
    } else if (atom.type === 'text') {
      items.push({
        type: 'text',
        text: atom.text,
        format: addWrappers(atom.format, atom.wrappers),
      });
    } else {
      items.push({ type: 'object', contents: [atom], displayText: atom.displayText });
    }
  }
  return items;
}
