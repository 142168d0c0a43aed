import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import { Text } from '../../../design/Text';
import { createStyles } from '../../../design/theme';
import { RADIUS, SPACING } from '../../../design/tokens';
import { Touchable } from '../../../design/Touchable';
import type { Size } from '../../../domain/geometry';
import { formatNumber } from '../../../i18n/format';
import type { GridLayout } from '../gridLayout';
import { SelectionMark } from './SelectionMark';

const CELL_MARGIN = 3;
const CELL_PADDING = 7;
const CAPTION_HEIGHT = 22;

export interface CellContent {
  label: string;
  number: number;
  /** Only its proportions count. */
  pageSize: Size;
  /** Draws the page at `size`. */
  renderPage(size: Size): ReactNode;
}

interface GridCellProps extends CellContent {
  layout: GridLayout;
  isSelected: boolean;
  /** Shows the gap that the dragged item will fill. */
  isDropTarget?: boolean;
  onPress?(): void;
}

function fitPage({ width, height }: Size, { cellWidth, cellHeight }: GridLayout): Size {
  const inset = 2 * (CELL_MARGIN + CELL_PADDING);
  const scale = Math.min(
    (cellWidth - inset) / width,
    (cellHeight - inset - CAPTION_HEIGHT) / height,
  );
  return { width: width * scale, height: height * scale };
}

export function GridCell(props: GridCellProps): ReactElement {
  const { label, number, pageSize, renderPage, layout, isSelected, isDropTarget, onPress } = props;
  const styles = useStyles();
  const size = fitPage(pageSize, layout);
  const cellSize = {
    width: layout.cellWidth - 2 * CELL_MARGIN,
    height: layout.cellHeight - 2 * CELL_MARGIN,
  };
  return (
    <Touchable
      role="checkbox"
      label={label}
      aria-checked={isSelected}
      style={[
        styles.cell,
        cellSize,
        isSelected && styles.selected,
        isDropTarget && styles.dropTarget,
      ]}
      onPress={onPress}
    >
      <View style={[styles.pageArea, isDropTarget && styles.faded]}>
        <View style={[styles.page, size]}>
          {renderPage(size)}
          <SelectionMark isSelected={isSelected} style={styles.mark} />
        </View>
      </View>
      <Text
        style={styles.caption}
        variant="badge"
        color={isSelected ? 'accent' : 'secondary'}
        align="center"
        maxFontSizeMultiplier={1.2}
      >
        {formatNumber(number)}
      </Text>
    </Touchable>
  );
}

const useStyles = createStyles(({ colors, shadows }) => ({
  cell: {
    margin: CELL_MARGIN,
    paddingVertical: SPACING.xs,
    borderRadius: RADIUS.md,
    borderWidth: 1.5,
    borderColor: 'transparent',
  },
  selected: { backgroundColor: colors.accent.tint, borderColor: colors.accent.base },
  dropTarget: { borderStyle: 'dashed', borderColor: colors.accent.border },
  caption: { pointerEvents: 'none' },
  faded: { opacity: 0.2 },
  pageArea: { flex: 1, alignItems: 'center', justifyContent: 'center', pointerEvents: 'none' },
  page: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.sm,
    boxShadow: shadows.small,
  },
  mark: { position: 'absolute', bottom: -SPACING.xs, end: -SPACING.xs },
}));
