import type { Size } from '../../../src/domain/geometry';
import { FLOW_PAGE_CHARACTER_COUNT } from '../../../src/domain/limits';
import { sortBy } from '../../layout/collections';
import { createFigureAnchor } from '../drawing/pictures';
import type { OfficePage, TextUnit } from '../officeContent';

/** Splits a flow of units into pages: at page breaks, and otherwise at a length. */
export class WordPageBuilder {
  private readonly pages: OfficePage[] = [];
  private characterCount = 0;
  private isBreakPending = true;
  /** Footnotes and comments, which follow the page's main text. */
  private pendingNotes: TextUnit[] = [];

  get currentPage(): OfficePage {
    return this.pages[this.pages.length - 1];
  }

  /** A break takes effect with the next content, so no page is empty. */
  requestBreak(): void {
    this.isBreakPending = true;
  }

  /** Call between paragraphs or table rows. Starts a page if one is due. */
  markBoundary(pageSize: Size): void {
    if (!this.isBreakPending && this.characterCount < FLOW_PAGE_CHARACTER_COUNT) return;
    this.isBreakPending = false;
    if (this.pages.length > 0) {
      if (this.isPageBlank()) {
        Object.assign(this.currentPage, pageSize);
        return;
      }
      this.finishPage();
    }
    this.pages.push({ ...pageSize, label: null, units: [], figures: [] });
    this.characterCount = 0;
  }

  addUnit(unit: TextUnit): void {
    this.currentPage.units.push(unit);
    const isMargin = unit.kind === 'header' || unit.kind === 'footer';
    if (!isMargin) this.characterCount += unit.richText.text.length;
  }

  addNote(unit: TextUnit): void {
    this.pendingNotes.push(unit);
    if (unit.kind !== 'footer') this.characterCount += unit.richText.text.length;
  }

  addFigure(partName: string, size: Size): void {
    const { figures, units } = this.currentPage;
    const anchor = createFigureAnchor(partName, figures.length);
    figures.push({ ...size, anchor, blockIndex: units.length });
  }

  /** Returns the pages. Empty paragraphs after the last break make no page of their own. */
  finishPages(): OfficePage[] {
    this.finishPage();
    const isLastPageEmpty =
      this.pages.length > 1 && this.isPageBlank() && this.currentPage.units.length === 0;
    return isLastPageEmpty ? this.pages.slice(0, -1) : this.pages;
  }

  private isPageBlank(): boolean {
    return this.characterCount === 0 && this.currentPage.figures.length === 0;
  }

  private finishPage(): void {
    const notes = sortBy(this.pendingNotes, ({ kind }) => Number(kind === 'footer'));
    for (const note of notes) this.currentPage.units.push(note);
    this.pendingNotes = [];
    this.rebaseTableRows();
  }

  /** A table that continues from the previous page starts at row 0 again. */
  private rebaseTableRows(): void {
    const firstRows = new Map<number, number>();
    for (const unit of this.currentPage.units) {
      if (!unit.tableRef) continue;
      const { table, row } = unit.tableRef;
      const firstRow = Math.min(row, firstRows.get(table) ?? row);
      firstRows.set(table, firstRow);
    }
    for (const unit of this.currentPage.units) {
      if (!unit.tableRef) continue;
      const { table, row } = unit.tableRef;
      unit.tableRef = { ...unit.tableRef, row: row - (firstRows.get(table) ?? 0) };
    }
  }
}
