const ESCAPES: Record<string, string> = {
  '&': '&amp;',
  '<': '&lt;',
  '>': '&gt;',
  '"': '&quot;',
  '\t': '&#9;',
  '\n': '&#10;',
  '\r': '&#13;',
};

const PREDEFINED_ENTITIES: Record<string, string> = {
  amp: '&',
  lt: '<',
  gt: '>',
  quot: '"',
  apos: "'",
};

const MAX_CODE_POINT = 0x10ffff;

/** Control characters, lone surrogates and non-characters, which XML 1.0 cannot hold. */
const ILLEGAL_CHARACTER_PATTERN = /[^\t\n\r\u0020-\ud7ff\ue000-\ufffd\u{10000}-\u{10ffff}]/gu;
const REFERENCE_PATTERN = /&(?:(amp|lt|gt|quot|apos)|#(\d+)|#x([\da-fA-F]+));/g;

/** Matches whatever may need escaping or dropping. Most values have no match. */
const SPECIAL_CHARACTER_PATTERN = /[^ !#-%'-;=?-\ud7ff]/;

function escapeCharacters(value: string, pattern: RegExp): string {
  if (!SPECIAL_CHARACTER_PATTERN.test(value)) return value;
  return value
    .replace(ILLEGAL_CHARACTER_PATTERN, '')
    .replace(pattern, (character) => ESCAPES[character]);
}

/** Escapes character data, and drops the characters that XML cannot hold. */
export function escapeXmlText(text: string): string {
  return escapeCharacters(text, /[&<>\r]/g);
}

/** Escapes a double-quoted attribute value, and drops the characters that XML cannot hold. */
export function escapeXmlAttribute(value: string): string {
  return escapeCharacters(value, /[&<>"\t\n\r]/g);
}

/** Resolves the five predefined entities and character references, and no other entity. */
export function unescapeXml(value: string): string {
  if (!value.includes('&')) return value;
  return value.replace(REFERENCE_PATTERN, (reference, name, decimal, hexadecimal) => {
    if (name) return PREDEFINED_ENTITIES[name];
    const codePoint = decimal ? Number(decimal) : Number.parseInt(hexadecimal, 16);
    return codePoint <= MAX_CODE_POINT ? String.fromCodePoint(codePoint) : reference;
  });
}
