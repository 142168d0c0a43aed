import { XMLParser } from 'fast-xml-parser';

import { concatenateBytes } from '../../../src/domain/bytes';
import { AppError } from '../../../src/domain/errors';
import { MAX_XML_DEPTH } from '../package/limits';
import { escapeXmlAttribute, escapeXmlText, unescapeXml } from './escapeXml';
import { NamespaceScope } from './namespaces';
import type { XmlAttributes, XmlElement, XmlNode } from './xmlElement';

/** A node of fast-xml-parser's ordered form. Its first key is the element name. */
type OrderedNode = Record<string, unknown>;

const ATTRIBUTES_KEY = ':@';
const TEXT_KEY = '#text';
const CDATA_KEY = '#cdata';
const DECLARATION = '<?xml version="1.0" encoding="UTF-8" standalone="yes"?>\r\n';

/** The serializer encodes its text at this length, so that no part is held as one string. */
const CHUNK_LENGTH = 16_384;

const PARSER_OPTIONS = {
  attributeNamePrefix: '',
  cdataPropName: CDATA_KEY,
  ignoreAttributes: false,
  ignorePiTags: true,
  jPath: false,
  maxNestedTags: MAX_XML_DEPTH,
  parseTagValue: false,
  preserveOrder: true,
  processEntities: false,
  trimValues: false,
};

/**
 * The parser's nodes take several times the memory of an `XmlElement`. `partParser` therefore leaves
 * the content of these elements as text, which `fragmentParser` parses one element at a time.
 */
const FRAGMENT_PATHS = [
  'worksheet.sheetData.row',
  'w:document.w:body.w:p',
  'w:document.w:body.w:tbl',
];
const partParser = new XMLParser({ ...PARSER_OPTIONS, stopNodes: FRAGMENT_PATHS });
const fragmentParser = new XMLParser(PARSER_OPTIONS);

/** Parsed character data never contains `<`, so text that does is an unparsed fragment. */
function expandFragment(children: OrderedNode[]): OrderedNode[] {
  const text = children[0]?.[TEXT_KEY] as string | undefined;
  if (text === '') return [];
  return text?.includes('<') ? fragmentParser.parse(`<root>${text}</root>`)[0].root : children;
}

function fromOrderedNode(node: OrderedNode, parentScope: NamespaceScope): XmlNode {
  const [name] = Object.keys(node);
  if (name === TEXT_KEY) return unescapeXml(node[name] as string);
  const children = node[name] as OrderedNode[];
  if (name === CDATA_KEY) return children[0][TEXT_KEY] as string;

  const fileAttributes = (node[ATTRIBUTES_KEY] ?? {}) as Record<string, string>;
  const scope = parentScope.enterElement(fileAttributes);
  const attributes: XmlAttributes = {};
  for (const attribute in fileAttributes) {
    const key = attribute.includes(':') ? scope.toCanonicalName(attribute) : attribute;
    attributes[key] = unescapeXml(fileAttributes[attribute].replace(/[\t\n]/g, ' '));
  }
  return {
    name: scope.toCanonicalName(name),
    attributes,
    children: expandFragment(children).map((child) => fromOrderedNode(child, scope)),
  };
}

function parseTopLevelNodes(xml: string, partName: string): XmlNode[] {
  // The packaging standard forbids a DTD, so no entity can be declared, let alone expanded.
  if (xml.includes('<!DOCTYPE')) {
    throw new AppError('damaged_file', `partName=${partName} has a document type declaration`);
  }
  try {
    const nodes: OrderedNode[] = partParser.parse(xml, true);
    return nodes.map((node) => fromOrderedNode(node, new NamespaceScope()));
  } catch (error) {
    if (String(error).includes('Maximum nested tags')) {
      throw new AppError('file_too_complex', `partName=${partName} exceeds depth ${MAX_XML_DEPTH}`);
    }
    throw new AppError('damaged_file', `partName=${partName} is not well-formed: ${error}`);
  }
}

/** Returns the root element. `partName` is for error messages. */
export function parseXml(xml: string, partName: string): XmlElement {
  const root = parseTopLevelNodes(xml.trimStart(), partName).find(
    (node): node is XmlElement => typeof node !== 'string',
  );
  if (!root) throw new AppError('damaged_file', `partName=${partName} has no root element`);
  return root;
}

function formatAttributes(attributes: XmlAttributes, scope: NamespaceScope): string {
  let xml = '';
  for (const attribute in attributes) {
    const value = attributes[attribute];
    if (value === undefined) continue;
    const name = attribute.includes(':') ? scope.toFileName(attribute) : attribute;
    xml += ` ${name}="${escapeXmlAttribute(value)}"`;
  }
  return xml;
}

function writeNode(
  node: XmlNode,
  parentScope: NamespaceScope,
  writeXml: (xml: string) => void,
): void {
  if (typeof node === 'string') return writeXml(escapeXmlText(node));
  const scope = parentScope.enterElement(node.attributes);
  const name = scope.toFileName(node.name);
  const tagStart = `<${name}${formatAttributes(node.attributes, scope)}`;
  if (node.children.length === 0) return writeXml(`${tagStart}/>`);
  writeXml(`${tagStart}>`);
  for (const child of node.children) writeNode(child, scope, writeXml);
  writeXml(`</${name}>`);
}

/** Returns UTF-8. The library's builder would need a second tree and the whole part as a string. */
export function serializeXml(root: XmlElement): Uint8Array {
  const encoder = new TextEncoder();
  const chunks: Uint8Array[] = [];
  let pendingXml = DECLARATION;
  writeNode(root, new NamespaceScope(), (xml) => {
    pendingXml += xml;
    if (pendingXml.length < CHUNK_LENGTH) return;
    chunks.push(encoder.encode(pendingXml));
    pendingXml = '';
  });
  return concatenateBytes([...chunks, encoder.encode(pendingXml)]);
}
