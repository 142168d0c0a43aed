import { getFirstStrongDirection } from '../../../src/domain/direction';
import type { Direction } from '../../../src/domain/languages';
import { defineSchemaOrder, ensureChild, getChildren, getNumber } from '../xml/xmlElement';
import type { CellContext } from './cellUnits';
import type { Worksheet } from './worksheet';

const SHEET_ORDER = defineSchemaOrder('x', 'sheetPr dimension sheetViews');

/** The view mirrors the columns, so no cell moves. Left and right alignment are physical. */
export function setSheetDirection(
  sheet: Worksheet,
  direction: Direction,
  { styles, writer }: CellContext,
): void {
  const { part } = sheet;
  if (part.root.name !== 'x:worksheet' || sheet.isRtl === (direction === 'rtl')) return;
  const root = part.officePackage.editRoot(part.name);
  const views = ensureChild(root, 'x:sheetViews', SHEET_ORDER);
  ensureChild(views, 'x:sheetView').attributes.workbookViewId ??= '0';
  for (const view of getChildren(views, 'x:sheetView')) {
    view.attributes.rightToLeft = direction === 'rtl' ? '1' : undefined;
  }
  for (const cell of sheet.cells) {
    const text = (writer.getTranslation(cell) ?? cell.text?.richText)?.text;
    if (text === undefined) continue;
    const styleIndex = getNumber(cell.element, 's') ?? 0;
    const textDirection = getFirstStrongDirection(text) ?? 'ltr';
    const mirroredIndex = styles.getMirroredIndex(styleIndex, direction, textDirection);
    if (mirroredIndex !== styleIndex) cell.element.attributes.s = String(mirroredIndex);
  }
}
