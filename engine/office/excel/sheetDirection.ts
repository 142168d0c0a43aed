import type { Direction } from '../../../src/domain/languages';
import { defineSchemaOrder, ensureChild, getChildren, getNumber } from '../xml/xmlElement';
import type { CellStyles } from './cellStyles';
import type { Worksheet } from './worksheet';

const SHEET_ORDER = defineSchemaOrder('x', 'sheetPr dimension sheetViews');

/** The view mirrors the columns, so no cell moves. Left and right alignment are physical. */
export function setSheetDirection(
  sheet: Worksheet,
  direction: Direction,
  styles: CellStyles,
): void {
  const { part } = sheet;
  if (part.root.name !== 'x:worksheet' || sheet.isRtl === (direction === 'rtl')) return;
  const root = part.officePackage.editRoot(part.name);
  const views = ensureChild(root, 'x:sheetViews', SHEET_ORDER);
  ensureChild(views, 'x:sheetView').attributes.workbookViewId ??= '0';
  for (const view of getChildren(views, 'x:sheetView')) {
    view.attributes.rightToLeft = direction === 'rtl' ? '1' : undefined;
  }
  for (const { element, text } of sheet.cells) {
    const styleIndex = getNumber(element, 's');
    if (!text || styleIndex === undefined) continue;
    element.attributes.s = String(styles.getMirroredIndex(styleIndex, direction));
  }
}
