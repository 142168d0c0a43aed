import type { ReactElement } from 'react';
import { View } from 'react-native';

import { createStyles, useTheme } from '../../../design/theme';
import { SPACING } from '../../../design/tokens';
import { sumWidths } from '../../../domain/columnWidths';
import type { FlowCell } from '../../../domain/flowItems';
import type { Direction } from '../../../domain/languages';
import { getCellWidths } from '../flowLayout';
import type { PageViewProps, StoredPair } from '../pageView';
import { FlowBlock } from './FlowBlock';

interface FlowRowProps {
  cells: FlowCell<StoredPair>[];
  isFirstRow: boolean;
  columnWidths: number[];
  /** Keeps the text of a cell that spans a wide table on the screen. */
  maxTextWidth: number;
  view: PageViewProps;
  pageDirection: Direction;
}

export function FlowRow({
  cells,
  isFirstRow,
  columnWidths,
  maxTextWidth,
  view,
  pageDirection,
}: FlowRowProps): ReactElement {
  const styles = useStyles();
  const rowStyle = pageDirection === useTheme().direction ? styles.row : styles.reversedRow;
  const widths = getCellWidths(cells, columnWidths);
  return (
    <View
      style={[styles.grid, rowStyle, isFirstRow && styles.firstRow, { width: sumWidths(widths) }]}
    >
      {cells.map(({ pairs }, index) => (
        <View
          key={index}
          style={[styles.cell, rowStyle, isFirstRow && styles.firstCell, { width: widths[index] }]}
        >
          <View style={[styles.content, { maxWidth: maxTextWidth }]}>
            {pairs.map((pair) => (
              <FlowBlock
                key={pair.source.id}
                pair={pair}
                view={view}
                pageDirection={pageDirection}
              />
            ))}
          </View>
        </View>
      ))}
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  row: { flexDirection: 'row' },
  reversedRow: { flexDirection: 'row-reverse' },
  // Each cell draws its end and bottom edge, so that neighbors share one line.
  grid: { borderStartWidth: 1, borderBottomWidth: 1, borderColor: colors.border },
  firstRow: { marginTop: SPACING.sm, borderTopWidth: 1 },
  cell: { flexShrink: 1, borderEndWidth: 1, borderColor: colors.border },
  firstCell: { backgroundColor: colors.input },
  content: { flex: 1, padding: 6, minHeight: 30 },
}));
