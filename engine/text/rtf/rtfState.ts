/** The formatting that is in force at a point of an RTF file. Each group starts with a copy. */
import type { RunFormat } from '../../office/text/inlineContent';
import type { RtfHeader } from './rtfHeader';
import type { RtfControl, RtfGroup } from './rtfTree';

/** Control words by the property that they set, such as `\qc` for `alignment`. */
export type RtfProperties = Readonly<Partial<Record<string, RtfControl>>>;

export interface RtfLink {
  url: string;
  instruction: RtfGroup;
}

export interface RtfState {
  character: RtfProperties;
  paragraph: RtfProperties;
  link: RtfLink | null;
  /** The number of characters after each `\u` that are only for readers without Unicode. */
  fallbackLength: number;
}

export interface RtfFormat extends RunFormat {
  character: RtfProperties;
  link: RtfLink | null;
}

export const INITIAL_STATE: RtfState = {
  character: {},
  paragraph: {},
  link: null,
  fallbackLength: 1,
};

/** Maps each control word to its property. Words in one list replace each other. */
function indexProperties(
  singleWords: string,
  wordLists: Record<string, string>,
): Map<string, string> {
  return new Map([
    ...singleWords.split(' ').map((word): [string, string] => [word, word]),
    ...Object.entries(wordLists).flatMap(([property, words]) =>
      words.split(' ').map((word): [string, string] => [word, property]),
    ),
  ]);
}

const CHARACTER_PROPERTIES = indexProperties(
  'cs f fs b i cf cb chcbpat highlight strike striked caps scaps outl shad up dn expndtw charscalex v deleted',
  { underline: 'ul uld uldash uldb ulth ulw ulwave ulnone', position: 'super sub nosupersub' },
);

const PARAGRAPH_PROPERTIES = indexProperties(
  's li ri lin rin fi sb sa sl slmult keepn ls ilvl outlinelevel intbl itap',
  { alignment: 'ql qr qc qj', direction: 'ltrpar rtlpar' },
);

const PROPERTY_ORDER = [
  ...new Set([...CHARACTER_PROPERTIES.values(), ...PARAGRAPH_PROPERTIES.values()]),
];

function isReset({ name, parameter }: RtfControl): boolean {
  return name === 'ulnone' || name === 'nosupersub' || (parameter === 0 && name !== 'f');
}

/** Applies `control` to `state` if it sets formatting. */
export function applyFormatControl(state: RtfState, control: RtfControl): void {
  const characterProperty = CHARACTER_PROPERTIES.get(control.name);
  const paragraphProperty = PARAGRAPH_PROPERTIES.get(control.name);
  if (characterProperty) {
    state.character = {
      ...state.character,
      [characterProperty]: isReset(control) ? undefined : control,
    };
  }
  if (paragraphProperty) state.paragraph = { ...state.paragraph, [paragraphProperty]: control };
  if (control.name === 'plain') state.character = {};
  if (control.name === 'pard') state.paragraph = {};
  if (control.name === 'uc') state.fallbackLength = Math.max(control.parameter ?? 1, 0);
}

/** Returns the control words of `properties`, with the style first so that the rest override it. */
export function formatProperties(
  properties: RtfProperties,
  excludedProperties: string[] = [],
): string {
  return PROPERTY_ORDER.filter((property) => !excludedProperties.includes(property))
    .map((property) => properties[property])
    .map((control) => (control ? `\\${control.name}${control.parameter ?? ''}` : ''))
    .join('');
}

export function getRunFormat({ character, link }: RtfState, header: RtfHeader): RtfFormat {
  const color = header.colors[character.cf?.parameter ?? -1];
  // Writers switch fonts for each script, which is no reason to mark a span.
  const key = formatProperties(character, ['f', 'cs']) + (link?.url ?? '');
  const style = {
    bold: character.b !== undefined,
    italic: character.i !== undefined,
    underline: character.underline !== undefined,
    superscript: character.position?.name === 'super',
    color,
    linkUrl: link?.url,
  };
  return { key, style, character, link };
}
