import { encodeByteString } from '../byteStrings';
import { decodeBytes } from '../decodeText';
import type { RtfHeader } from './rtfHeader';
import { applyFormatControl, type RtfState } from './rtfState';
import { getDestination, unescapeRtfText, type RtfGroup, type RtfNode } from './rtfTree';

const SPECIAL_CHARACTERS = new Map(
  Object.entries({
    tab: '\t',
    line: '\n',
    '~': '\u00a0',
    _: '\u2011',
    '-': '',
    emdash: '—',
    endash: '–',
    emspace: '\u2003',
    enspace: '\u2002',
    bullet: '•',
    lquote: '‘',
    rquote: '’',
    ldblquote: '“',
    rdblquote: '”',
    zwj: '\u200d',
    zwnj: '\u200c',
    ltrmark: '',
    rtlmark: '',
  }),
);

export function getFont(state: RtfState, header: RtfHeader): number {
  return state.character.f?.parameter ?? header.defaultFont;
}

/** Reads the characters of the children of one group, which must be passed in order. */
export class CharacterReader {
  private pendingFallbackLength = 0;

  constructor(private readonly header: RtfHeader) {}

  /** Returns the text that `node` represents, or null if it is not character data. */
  readCharacters(node: RtfNode, state: RtfState): string | null {
    if (node.type === 'text') {
      const bytes = unescapeRtfText(node);
      const content = bytes.slice(this.pendingFallbackLength);
      this.pendingFallbackLength -= bytes.length - content.length;
      if (!/\P{ASCII}/u.test(content)) return bytes ? content : null;
      const { fontEncodings, defaultEncoding } = this.header;
      const encoding = fontEncodings.get(getFont(state, this.header)) ?? defaultEncoding;
      return decodeBytes(encodeByteString(content), encoding);
    }
    const isFallback = this.pendingFallbackLength > 0;
    this.pendingFallbackLength = 0;
    if (node.type === 'group') return null;
    if (node.name === 'u') {
      this.pendingFallbackLength = state.fallbackLength;
      return String.fromCharCode(node.parameter ?? 0);
    }
    const character = SPECIAL_CHARACTERS.get(node.name) ?? null;
    return isFallback && character ? '' : character;
  }
}

/** Returns the text of `group` without its formatting, as needed for a field or a list marker. */
export function readPlainText(group: RtfGroup, outerState: RtfState, header: RtfHeader): string {
  const state = { ...outerState };
  const reader = new CharacterReader(header);
  let text = '';
  for (const node of group.children) {
    text += reader.readCharacters(node, state) ?? '';
    if (node.type === 'control') applyFormatControl(state, node);
    if (node.type !== 'group') continue;
    const { name, isOptional } = getDestination(node);
    if (!isOptional && name !== 'pict') text += readPlainText(node, state, header);
  }
  return text;
}

/** Returns `text` as RTF source in ASCII, for a group with `\uc1`. */
export function escapeRtfText(text: string): string {
  return text.replace(/[^ -~]|[\\{}]/g, (character) => {
    if (character === '\n') return '\\line ';
    if (character === '\t') return '\\tab ';
    if (character < ' ') return '';
    if (character <= '~') return `\\${character}`;
    // The parameter is a signed 16-bit number.
    return `\\u${(character.charCodeAt(0) << 16) >> 16}?`;
  });
}
