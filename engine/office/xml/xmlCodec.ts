import { XMLBuilder, XMLParser } from 'fast-xml-parser';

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

const SHARED_OPTIONS = {
  preserveOrder: true,
  ignoreAttributes: false,
  attributeNamePrefix: '',
  processEntities: false,
};

const parser = new XMLParser({
  ...SHARED_OPTIONS,
  cdataPropName: CDATA_KEY,
  ignorePiTags: true,
  jPath: false,
  maxNestedTags: MAX_XML_DEPTH,
  parseTagValue: false,
  trimValues: false,
});

// Bilingual output nests paragraphs in tables, so a written tree may be deeper than its source.
const builder = new XMLBuilder({
  ...SHARED_OPTIONS,
  maxNestedTags: 2 * MAX_XML_DEPTH,
  suppressBooleanAttributes: false,
  suppressEmptyNode: true,
});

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
    children: children.map((child) => fromOrderedNode(child, scope)),
  };
}

function toOrderedNode(node: XmlNode, parentScope: NamespaceScope): OrderedNode {
  if (typeof node === 'string') return { [TEXT_KEY]: escapeXmlText(node) };
  const scope = parentScope.enterElement(node.attributes);
  let fileAttributes: Record<string, string> | undefined;
  for (const attribute in node.attributes) {
    const value = node.attributes[attribute];
    if (value === undefined) continue;
    const key = attribute.includes(':') ? scope.toFileName(attribute) : attribute;
    (fileAttributes ??= {})[key] = escapeXmlAttribute(value);
  }
  // Assignments are several times faster than computed keys in an object literal.
  const orderedNode: OrderedNode = {};
  orderedNode[scope.toFileName(node.name)] = node.children.map((child) =>
    toOrderedNode(child, scope),
  );
  if (fileAttributes) orderedNode[ATTRIBUTES_KEY] = fileAttributes;
  return orderedNode;
}

function parseOrderedNodes(xml: string, partName: string): OrderedNode[] {
  // The packaging standard forbids a DTD, so no entity can be declared, let alone expanded.
  if (xml.includes('<!DOCTYPE')) {
    throw new AppError('damaged_file', `partName=${partName} has a document type declaration`);
  }
  try {
    return parser.parse(xml, true);
  } catch (error) {
    if (String(error).includes('Maximum nested tags')) {
      throw new AppError('file_too_complex', `partName=${partName} exceeds depth ${MAX_XML_DEPTH}`);
    }
    throw new AppError('damaged_file', `partName=${partName} is not well-formed: ${error}`);
  }
}

/** Returns the root element. `partName` is for error messages. */
export function parseXml(xml: string, partName: string): XmlElement {
  const root = parseOrderedNodes(xml.trimStart(), partName)
    .map((node) => fromOrderedNode(node, new NamespaceScope()))
    .find((node): node is XmlElement => typeof node !== 'string');
  if (!root) throw new AppError('damaged_file', `partName=${partName} has no root element`);
  return root;
}

export function serializeXml(root: XmlElement): string {
  return DECLARATION + builder.build([toOrderedNode(root, new NamespaceScope())]);
}
