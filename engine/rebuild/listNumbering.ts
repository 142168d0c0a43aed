import type { OutlineParagraph } from './outline/outline';

/** A list that the word processor numbers by itself, or whose items all show `prefix`. */
export interface ListDefinition {
  /** From 1. */
  id: number;
  level: number;
  prefix: string;
  /** Null for bullets and for markers such as `b)` or `2.1`, which stay as they were written. */
  start: number | null;
  suffix: string;
}

const DECIMAL_MARKER_PATTERN = /^(\(?)([1-9]\d{0,3})([.)]?)$/;

/** Assigns the list items of a document, in order, to lists that reproduce their markers. */
export class ListNumbering {
  readonly definitions: ListDefinition[] = [];
  private readonly openLists = new Map<
    string,
    { definition: ListDefinition; nextNumber: number | null }
  >();

  addItem({ list, isTranslation, direction }: OutlineParagraph): ListDefinition | null {
    if (!list?.marker) return null;
    const [, prefix = list.marker, digits, suffix = ''] =
      DECIMAL_MARKER_PATTERN.exec(list.marker) ?? [];
    const number = digits ? Number(digits) : null;
    const key = JSON.stringify([list.level, prefix, suffix, isTranslation, direction]);
    const openList = this.openLists.get(key);
    const definition =
      openList?.nextNumber === number
        ? openList.definition
        : this.addDefinition({ level: list.level, prefix, start: number, suffix });
    this.openLists.set(key, { definition, nextNumber: number === null ? null : number + 1 });
    return definition;
  }

  private addDefinition(fields: Omit<ListDefinition, 'id'>): ListDefinition {
    const definition = { ...fields, id: this.definitions.length + 1 };
    this.definitions.push(definition);
    return definition;
  }
}
