/**
 * A mutable XML tree. Names carry the canonical prefixes of `namespaces.ts`, whichever prefixes
 * the file uses. Text and attribute values are unescaped.
 */
export interface XmlElement {
  name: string;
  attributes: XmlAttributes;
  children: XmlNode[];
}

export type XmlNode = XmlElement | string;

export type XmlAttributes = Record<string, string | undefined>;

export function createElement(
  name: string,
  attributes: XmlAttributes = {},
  children: XmlNode[] = [],
): XmlElement {
  return { name, attributes, children };
}

export function cloneElement({ name, attributes, children }: XmlElement): XmlElement {
  return {
    name,
    attributes: { ...attributes },
    children: children.map((child) => (typeof child === 'string' ? child : cloneElement(child))),
  };
}

export function getChildren(parent: XmlElement | undefined, name?: string): XmlElement[] {
  return (parent?.children ?? []).filter(
    (child): child is XmlElement =>
      typeof child !== 'string' && (name === undefined || child.name === name),
  );
}

function findDirectChild(parent: XmlElement, name: string): XmlElement | undefined {
  for (const child of parent.children) {
    if (typeof child !== 'string' && child.name === name) return child;
  }
  return undefined;
}

/** Follows `path` from `parent`, taking the first child of each name. */
export function findChild(
  parent: XmlElement | undefined,
  ...path: string[]
): XmlElement | undefined {
  let element = parent;
  for (const name of path) element = element && findDirectChild(element, name);
  return element;
}

/** Returns the outermost descendants that have one of `names`, in document order. */
export function findDescendants(parent: XmlElement | undefined, ...names: string[]): XmlElement[] {
  const matches: XmlElement[] = [];
  function visitChildren(element: XmlElement): void {
    for (const child of element.children) {
      if (typeof child === 'string') continue;
      if (names.includes(child.name)) matches.push(child);
      else visitChildren(child);
    }
  }
  if (parent) visitChildren(parent);
  return matches;
}

export function getText(node: XmlNode | undefined): string {
  if (typeof node === 'string') return node;
  return node ? node.children.map(getText).join('') : '';
}

export function getNumber(element: XmlElement | undefined, attribute: string): number | undefined {
  const value = Number.parseFloat(element?.attributes[attribute] ?? '');
  return Number.isFinite(value) ? value : undefined;
}

export function isTrue(value: string | undefined): boolean {
  return value === '1' || value === 'true' || value === 'on';
}

export function removeChildren(parent: XmlElement | undefined, ...names: string[]): void {
  if (!parent || !names.some((name) => findDirectChild(parent, name))) return;
  parent.children = parent.children.filter(
    (child) => typeof child === 'string' || !names.includes(child.name),
  );
}

/**
 * Replaces the child of equal name, or inserts `child` where `schemaOrder` requires it. Children
 * that `schemaOrder` does not list, such as extensions, stay last.
 */
export function setChild(parent: XmlElement, child: XmlElement, schemaOrder: string[]): XmlElement {
  removeChildren(parent, child.name);
  const rank = schemaOrder.indexOf(child.name);

  let index = parent.children.length;
  while (index > 0) {
    const previous = parent.children[index - 1];
    const previousRank = typeof previous === 'string' ? -1 : schemaOrder.indexOf(previous.name);
    if (previousRank >= 0 && previousRank < rank) break;
    index -= 1;
  }
  parent.children.splice(index, 0, child);
  return child;
}

/** Puts the child elements in `schemaOrder`, and those that it does not list last. */
export function sortChildren(parent: XmlElement, schemaOrder: string[]): void {
  function getRank({ name }: XmlElement): number {
    const rank = schemaOrder.indexOf(name);
    return rank < 0 ? schemaOrder.length : rank;
  }
  parent.children = getChildren(parent).sort((first, second) => getRank(first) - getRank(second));
}

/** Returns the child called `name`, after inserting it in `schemaOrder` if it is missing. */
export function ensureChild(parent: XmlElement, name: string, schemaOrder = [name]): XmlElement {
  return findChild(parent, name) ?? setChild(parent, createElement(name), schemaOrder);
}

/** Builds a schema order from space-separated local names. */
export function defineSchemaOrder(prefix: string, localNames: string): string[] {
  return localNames.split(/\s+/).map((localName) => `${prefix}:${localName}`);
}

/** Returns a string that is equal for elements of equal content. */
export function getElementKey({ name, attributes, children }: XmlElement): string {
  const attributeKeys = Object.entries(attributes)
    .filter(([, value]) => value !== undefined)
    .map(([attribute, value]) => `${attribute}=${value}`);
  const childKeys = children.map((child) =>
    typeof child === 'string' ? child.trim() : getElementKey(child),
  );
  return `${name}(${attributeKeys.sort().join()}|${childKeys.join('')})`;
}
