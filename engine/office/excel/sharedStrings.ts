import { AppError } from '../../../src/domain/errors';
import type { Part } from '../package/relationships';
import { createElement, getChildren, type XmlElement } from '../xml/xmlElement';
import { readCellText, type CellText } from './cellText';

/** The table of strings that cells refer to by index. Existing indexes never change. */
export class SharedStrings {
  private readonly items: XmlElement[];
  private readonly texts: CellText[] = [];
  private readonly useCounts: number[] = [];

  constructor(readonly part: Part | undefined) {
    this.items = getChildren(part?.root, 'x:si');
  }

  /** Returns the string at `index`, and counts the cell that refers to it. */
  addReference(index: number): CellText {
    const item = this.items[index];
    if (!item) throw new AppError('damaged_file', `No shared string has index=${index}`);
    this.useCounts[index] = (this.useCounts[index] ?? 0) + 1;
    return (this.texts[index] ??= readCellText(item));
  }

  getUseCount(index: number): number {
    return this.useCounts[index];
  }

  replaceItem(index: number, runs: XmlElement[]): void {
    this.editRoot();
    this.items[index].children = runs;
  }

  /** Returns the index of the new string. */
  appendItem(runs: XmlElement[]): number {
    const root = this.editRoot();
    const item = createElement('x:si', {}, runs);
    const lastChild = root.children.at(-1);
    const hasExtensions = typeof lastChild === 'object' && lastChild.name === 'x:extLst';
    root.children.splice(root.children.length - Number(hasExtensions), 0, item);
    this.items.push(item);
    // Both counts are optional, and Excel computes them.
    Object.assign(root.attributes, { count: undefined, uniqueCount: undefined });
    return this.items.length - 1;
  }

  private editRoot(): XmlElement {
    if (!this.part) throw new Error('The workbook has no shared strings part');
    return this.part.officePackage.editRoot(this.part.name);
  }
}
