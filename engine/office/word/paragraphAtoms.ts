/** Flattens the runs of a Word paragraph, at any depth, into a list. */
import { getExternalUrl, type Part } from '../package/relationships';
import { isSymbolFont } from '../text/officeLanguages';
import {
  createElement,
  findChild,
  findDescendants,
  getChildren,
  getText,
  removeChildren,
  type XmlElement,
} from '../xml/xmlElement';
import { isComputedField } from './fields';
import { getRunFont, type WordFormat, type Wrapper } from './runFormat';
import type { WrappedElement } from './wrappedElements';

interface TextAtom {
  type: 'text';
  text: string;
  format: WordFormat;
  wrappers: Wrapper[];
}

interface ObjectAtom extends WrappedElement {
  type: 'object';
  displayText?: string;
}

export type Atom = TextAtom | ObjectAtom;

interface AtomContext {
  part: Part;
  readFormat(run: XmlElement): WordFormat;
  createWrapperId(): number;
  /** Returns the number that Word shows for a footnote or endnote reference. */
  countNoteReference(reference: XmlElement): string;
}

const CHARACTER_ELEMENTS = new Map([
  ['w:tab', '\t'],
  ['w:cr', '\n'],
  ['w:noBreakHyphen', '\u2011'],
  ['w:softHyphen', ''],
]);

/** Properties, and hints that Word regenerates. */
const SKIPPED_ELEMENT_PATTERN = /^w:(\w+Pr|proofErr|lastRenderedPageBreak)$/;
const WRAPPER_PATTERN = /^w:(hyperlink|ins|moveTo|smartTag|customXml|fldSimple|dir|bdo)$/;

function getRunText(child: XmlElement): string | undefined {
  if (child.name === 'w:t') return getText(child).replaceAll('\n', ' ');
  const isLineBreak =
    child.name === 'w:br' && (child.attributes['w:type'] ?? 'textWrapping') === 'textWrapping';
  return isLineBreak ? '\n' : CHARACTER_ELEMENTS.get(child.name);
}

function getObjectDisplayText(child: XmlElement, context: AtomContext): string | undefined {
  if (/^w:(foot|end)noteReference$/.test(child.name)) return context.countNoteReference(child);
  // A symbol in the line belongs to the sentence, though it has no text.
  return child.name === 'w:sym' ? '' : undefined;
}

function readRun(run: XmlElement, wrappers: Wrapper[], context: AtomContext): Atom[] {
  const format = context.readFormat(run);
  const isSymbolRun = isSymbolFont(getRunFont(format)) && !format.isComplex;
  return getChildren(run).flatMap((child): Atom | Atom[] => {
    if (SKIPPED_ELEMENT_PATTERN.test(child.name)) return [];
    // A phonetic guide has no meaning above translated words.
    if (child.name === 'w:ruby')
      return readAtoms(findChild(child, 'w:rubyBase'), wrappers, context);
    const text = getRunText(child);
    const isSymbol = isSymbolRun && text !== undefined && /^\s*\S\s*$/.test(text);
    if (text !== undefined && !isSymbol) return { type: 'text', text, format, wrappers };
    const element = createElement('w:r', run.attributes, [...getChildren(run, 'w:rPr'), child]);
    const displayText = isSymbol ? '' : getObjectDisplayText(child, context);
    return { type: 'object', element, wrappers, displayText };
  });
}

function wrapInElement(element: XmlElement, content: XmlElement[]): XmlElement {
  const properties = getChildren(element).filter(({ name }) => name.endsWith('Pr'));
  if (element.name !== 'w:sdt') return { ...element, children: [...properties, ...content] };
  unbindContentControl(element);
  return { ...element, children: [...properties, createElement('w:sdtContent', {}, content)] };
}

/** Word would replace the translation with the bound value when it opens the file. */
export function unbindContentControl(control: XmlElement): void {
  removeChildren(findChild(control, 'w:sdtPr'), 'w:dataBinding');
}

/** Makes `control` a rich-text control, since these types may hold one paragraph only. */
export function allowSeveralParagraphs(control: XmlElement): void {
  removeChildren(findChild(control, 'w:sdtPr'), 'w:text', 'w:date', 'w:comboBox', 'w:dropDownList');
}

function readWrapper(element: XmlElement, wrappers: Wrapper[], context: AtomContext): Atom[] {
  const wrapper: Wrapper = {
    id: context.createWrapperId(),
    linkUrl:
      element.name === 'w:hyperlink'
        ? (getExternalUrl(context.part, element.attributes['r:id']) ?? '')
        : undefined,
    wrapContent: (content) => [wrapInElement(element, content)],
  };
  const container = element.name === 'w:sdt' ? findChild(element, 'w:sdtContent') : element;
  const atoms = readAtoms(container, [...wrappers, wrapper], context);
  return atoms.length > 0 ? atoms : [{ type: 'object', element, wrappers }];
}

function isOpaque(element: XmlElement): boolean {
  if (element.name === 'w:fldSimple') return isComputedField(element.attributes['w:instr'] ?? '');
  if (element.name === 'w:sdt') return findChild(element, 'w:sdtPr', 'w14:checkbox') !== undefined;
  return /^m:oMath/.test(element.name);
}

export function readAtoms(
  parent: XmlElement | undefined,
  wrappers: Wrapper[],
  context: AtomContext,
): Atom[] {
  return getChildren(parent).flatMap((element): Atom | Atom[] => {
    if (element.name === 'w:r') return readRun(element, wrappers, context);
    if (SKIPPED_ELEMENT_PATTERN.test(element.name)) return [];
    if (isOpaque(element)) {
      const displayText = findDescendants(element, 'w:t', 'm:t').map(getText).join('');
      return { type: 'object', element, wrappers, displayText };
    }
    if (element.name === 'w:sdt' || WRAPPER_PATTERN.test(element.name)) {
      return readWrapper(element, wrappers, context);
    }
    return { type: 'object', element, wrappers };
  });
}
