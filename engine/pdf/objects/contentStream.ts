/** Splits a content stream into operations. Malformed input yields fewer operands, never an error. */

/** A name is a string without its slash, a PDF string is its bytes, and a dictionary is a map. */
export type Operand =
  number | boolean | null | string | Uint8Array | Operand[] | Map<string, Operand>;

export interface ContentOperation {
  /** An inline image is one operation, `BI`, whose operand is its dictionary. */
  operator: string;
  operands: Operand[];
  /** The byte range of the operands and the operator. */
  start: number;
  end: number;
}

const REGULAR = 0;
const WHITESPACE = 1;
const DELIMITER = 2;
const BYTE_CLASSES = new Uint8Array(256);
for (const character of '\0\t\n\f\r ') BYTE_CLASSES[character.charCodeAt(0)] = WHITESPACE;
for (const character of '()<>[]{}/%') BYTE_CLASSES[character.charCodeAt(0)] = DELIMITER;

const STRING_ESCAPES: Record<string, string> = { n: '\n', r: '\r', t: '\t', b: '\b', f: '\f' };
const KEYWORD_VALUES = new Map([
  ['true', true],
  ['false', false],
  ['null', null],
]);
const NUMBER_PATTERN = /^[-+.\d]+$/;
/** Operators are printable, so binary bytes after `EI` show that the image data continues. */
const TEXT_PATTERN = /^[\t\n\r -~]*$/;
const LETTER_E = 0x45;
const LETTER_I = 0x49;
const LAST_PRINTABLE_BYTE = 0x7e;
const INLINE_IMAGE_LOOKAHEAD_BYTES = 10;

function createDictionary(entries: Operand[]): Map<string, Operand> {
  const dictionary = new Map<string, Operand>();
  for (let index = 0; index + 1 < entries.length; index += 2) {
    const key = entries[index];
    if (typeof key === 'string') dictionary.set(key, entries[index + 1]);
  }
  return dictionary;
}

class ContentParser {
  private offset = 0;
  private operands: Operand[] = [];
  /** The operand lists that enclose the array or dictionary being read. */
  private parents: Operand[][] = [];

  constructor(private readonly bytes: Uint8Array) {}

  readOperations(): ContentOperation[] {
    const operations: ContentOperation[] = [];
    let start = 0;
    while (this.offset < this.bytes.length) {
      const operator = this.readToken();
      if (operator === null || operator === 'BI') continue;
      const operands = this.parents[0] ?? this.operands;
      if (operator === 'ID') {
        this.skipInlineImageData();
        operations.push({
          operator: 'BI',
          operands: [createDictionary(operands)],
          start,
          end: this.offset,
        });
      } else {
        operations.push({ operator, operands, start, end: this.offset });
      }
      start = this.offset;
      this.operands = [];
      if (this.parents.length > 0) this.parents = [];
    }
    return operations;
  }

  /** Returns an operator, or null after any other token. */
  private readToken(): string | null {
    const byteClass = BYTE_CLASSES[this.bytes[this.offset]];
    if (byteClass === WHITESPACE) this.offset++;
    else if (byteClass === DELIMITER) this.readDelimitedToken();
    else {
      const word = this.readWord();
      if (NUMBER_PATTERN.test(word)) this.operands.push(parseFloat(word) || 0);
      else if (KEYWORD_VALUES.has(word)) this.operands.push(KEYWORD_VALUES.get(word) ?? null);
      else return word;
    }
    return null;
  }

  private readDelimitedToken(): void {
    const delimiter = this.readCharacter();
    const isDoubled = '<>'.includes(delimiter) && this.peekCharacter() === delimiter;
    if (isDoubled) this.offset++;
    if (delimiter === '/') this.operands.push(this.readName());
    else if (delimiter === '(') this.operands.push(this.readLiteralString());
    else if (delimiter === '<' && !isDoubled) this.operands.push(this.readHexString());
    else if (delimiter === '%') this.readUntil('\r\n');
    else if (delimiter === '[' || delimiter === '<') {
      this.parents.push(this.operands);
      this.operands = [];
    } else if ((delimiter === ']' || isDoubled) && this.parents.length > 0) {
      const entries = this.operands;
      this.operands = this.parents.pop()!;
      this.operands.push(isDoubled ? createDictionary(entries) : entries);
    }
  }

  private peekCharacter(): string {
    return String.fromCharCode(this.bytes[this.offset]);
  }

  private readCharacter(): string {
    return String.fromCharCode(this.bytes[this.offset++]);
  }

  private readWord(): string {
    let word = '';
    while (BYTE_CLASSES[this.bytes[this.offset]] === REGULAR) word += this.readCharacter();
    return word;
  }

  private readName(): string {
    return this.readWord().replace(/#([\da-f]{2})/gi, (_, hex) =>
      String.fromCharCode(parseInt(hex, 16)),
    );
  }

  /** Consumes the terminator too. */
  private readUntil(terminators: string): string {
    let text = '';
    while (this.offset < this.bytes.length) {
      const character = this.readCharacter();
      if (terminators.includes(character)) break;
      text += character;
    }
    return text;
  }

  private readHexString(): Uint8Array {
    const digits = this.readUntil('>').replace(/[^\da-f]/gi, '');
    const bytes = new Uint8Array(Math.ceil(digits.length / 2));
    for (let index = 0; index < bytes.length; index++) {
      bytes[index] = parseInt(digits.slice(index * 2, index * 2 + 2).padEnd(2, '0'), 16);
    }
    return bytes;
  }

  private readLiteralString(): Uint8Array {
    const codes: number[] = [];
    let depth = 1;
    while (this.offset < this.bytes.length) {
      const character = this.readCharacter();
      if (character === '(') depth++;
      if (character === ')' && --depth === 0) break;
      const value = character === '\\' ? this.readEscape() : character;
      if (value) codes.push(value.charCodeAt(0));
    }
    return Uint8Array.from(codes);
  }

  /** Returns an empty string for a line continuation. */
  private readEscape(): string {
    let octalDigits = '';
    while (octalDigits.length < 3 && /[0-7]/.test(this.peekCharacter()))
      octalDigits += this.readCharacter();
    if (octalDigits) return String.fromCharCode(parseInt(octalDigits, 8));
    if (this.offset >= this.bytes.length) return '';
    const character = this.readCharacter();
    if (character === '\r' && this.peekCharacter() === '\n') this.offset++;
    return '\r\n'.includes(character) ? '' : (STRING_ESCAPES[character] ?? character);
  }

  private skipInlineImageData(): void {
    const { bytes } = this;
    for (let offset = this.offset + 1; offset + 1 < bytes.length; offset++) {
      const isEndKeyword = bytes[offset] === LETTER_E && bytes[offset + 1] === LETTER_I;
      if (!isEndKeyword || BYTE_CLASSES[bytes[offset + 2]] === REGULAR) continue;
      const following = bytes.subarray(offset + 2, offset + 2 + INLINE_IMAGE_LOOKAHEAD_BYTES);
      const isSeparated =
        BYTE_CLASSES[bytes[offset - 1]] !== REGULAR || bytes[offset - 1] > LAST_PRINTABLE_BYTE;
      if (!isSeparated || !TEXT_PATTERN.test(String.fromCharCode(...following))) continue;
      this.offset = offset + 2;
      return;
    }
    this.offset = bytes.length;
  }
}

export function parseContentStream(bytes: Uint8Array): ContentOperation[] {
  return new ContentParser(bytes).readOperations();
}
