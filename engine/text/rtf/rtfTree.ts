import { AppError } from '../../../src/domain/errors';
import { MAX_MARKUP_NESTING_DEPTH } from '../../../src/domain/limits';
import { checkCount } from '../limits';

export interface RtfGroup {
  type: 'group';
  children: RtfNode[];
}

export interface RtfControl {
  type: 'control';
  name: string;
  parameter: number | null;
  /** As in the file, one character a byte. For `\bin`, it includes the data. */
  source: string;
}

/** Literal and escaped bytes, in the code page of the current font. */
export interface RtfText {
  type: 'text';
  source: string;
}

export type RtfNode = RtfGroup | RtfControl | RtfText;

/** What is written for a node: RTF source, and nodes that keep their own content. */
export type RtfReplacements = Map<RtfNode, (string | RtfNode)[]>;

const TOKEN_PATTERN =
  /([^\\{}]+|\\'[\da-f]{2}|\\[\\{}])|\\([a-z]{1,32})(-?\d{1,10})? ?|\\([^])|[{}]/giy;

function appendText(children: RtfNode[], source: string): void {
  const previous = children.at(-1);
  if (previous?.type === 'text') previous.source += source;
  else children.push({ type: 'text', source });
}

/** Parses the outermost group of `source`. Whatever follows that group is ignored, as in Word. */
export function parseRtfTree(source: string): RtfGroup {
  const openGroups: RtfGroup[] = [{ type: 'group', children: [] }];
  const pattern = new RegExp(TOKEN_PATTERN);
  pattern.lastIndex = source.indexOf('{') + 1;
  let nodeCount = 0;
  for (let match = pattern.exec(source); match; match = pattern.exec(source)) {
    const [token, text, word, digits, symbol] = match;
    const { children } = openGroups[openGroups.length - 1];
    if (!text && token !== '}') checkCount('rtfNodes', ++nodeCount);
    if (text) {
      appendText(children, text);
    } else if (token === '{') {
      const group: RtfGroup = { type: 'group', children: [] };
      children.push(group);
      if (openGroups.push(group) > MAX_MARKUP_NESTING_DEPTH) {
        throw new AppError('file_too_complex', `RTF depth exceeds ${MAX_MARKUP_NESTING_DEPTH}`);
      }
    } else if (token === '}') {
      const group = openGroups.pop()!;
      if (openGroups.length === 0) return group;
    } else {
      const parameter = digits ? Number(digits) : null;
      const end = pattern.lastIndex + (word === 'bin' ? Math.max(parameter ?? 0, 0) : 0);
      const name = word ?? (/[\r\n]/.test(symbol) ? 'par' : symbol);
      children.push({ type: 'control', name, parameter, source: source.slice(match.index, end) });
      pattern.lastIndex = end;
    }
  }
  throw new AppError('damaged_file', `The RTF file ends with ${openGroups.length} open groups`);
}

export function serializeRtfTree(root: RtfGroup, replacements: RtfReplacements): string {
  const parts: string[] = [];

  function writeNode(node: string | RtfNode): void {
    if (typeof node === 'string' || node.type !== 'group') {
      parts.push(typeof node === 'string' ? node : node.source);
      return;
    }
    parts.push('{');
    for (const child of node.children) (replacements.get(child) ?? [child]).forEach(writeNode);
    parts.push('}');
  }

  writeNode(root);
  return parts.join('');
}

/** Returns the control word that opens `group`. Readers skip an optional one that they do not know. */
export function getDestination({ children }: RtfGroup): { name: string; isOptional: boolean } {
  const [first, second] = children
    .slice(0, 4)
    .filter((child) => child.type !== 'text' || child.source.trim() !== '')
    .map((child) => (child.type === 'control' ? child.name : ''));
  return first === '*'
    ? { name: second ?? '', isOptional: true }
    : { name: first ?? '', isOptional: false };
}

export function getChildGroups({ children }: RtfGroup): RtfGroup[] {
  return children.filter((child) => child.type === 'group');
}

export function findChildGroup(group: RtfGroup, name: string): RtfGroup | undefined {
  return getChildGroups(group).find((child) => getDestination(child).name === name);
}

export function findControl({ children }: RtfGroup, name: string): RtfControl | undefined {
  return children.find(
    (child): child is RtfControl => child.type === 'control' && child.name === name,
  );
}

/** Returns the bytes of `text`, one character each. Line ends in the file are not content. */
export function unescapeRtfText({ source }: RtfText): string {
  return source.replace(/\\'(..)|\\(.)|[\r\n\0]/g, (_, hexadecimal, literal) =>
    hexadecimal ? String.fromCharCode(Number.parseInt(hexadecimal, 16)) : (literal ?? ''),
  );
}

/** Returns the bytes of the text directly inside `group`, one character each. */
export function getOwnText({ children }: RtfGroup): string {
  return children.map((child) => (child.type === 'text' ? unescapeRtfText(child) : '')).join('');
}
