import type { ReactElement, ReactNode } from 'react';
import { ActivityIndicator, Image, useWindowDimensions, View } from 'react-native';

import { PAPER_COLORS } from '../../../design/colors';
import { Icon } from '../../../design/Icon';
import { createStyles, useTheme } from '../../../design/theme';
import { RADIUS, SPACING } from '../../../design/tokens';
import { useLayoutSize } from '../../../design/useLayoutSize';
import type { SourceKind } from '../../../domain/documents';
import { A4_PAGE_SIZE } from '../../../domain/geometry';
import type { ExportOptions } from '../../../workflows/export/exportPlan';
import { useExportCover } from '../hooks/useExportCover';

/** Relative to the window's height. */
const PAGE_HEIGHT_FRACTIONS = { small: 0.19, large: 0.3 };

interface ExportCoverProps {
  sourceKind: SourceKind;
  options: ExportOptions;
  size?: keyof typeof PAGE_HEIGHT_FRACTIONS;
  /** Shown below the pages. */
  children: ReactNode;
}

/** A card with the first page of the export. */
export function ExportCover({
  sourceKind,
  options,
  size = 'small',
  children,
}: ExportCoverProps): ReactElement {
  const styles = useStyles();
  const { colors } = useTheme();
  const windowHeight = useWindowDimensions().height;
  const pageHeight = PAGE_HEIGHT_FRACTIONS[size] * windowHeight;
  const { data: pages, isPlaceholderData, isError } = useExportCover(sourceKind, options);
  const [{ width: rowWidth }, handleLayout] = useLayoutSize();
  const totalAspectRatio = (pages ?? []).reduce((sum, page) => sum + page.aspectRatio, 0);
  const height = Math.min(pageHeight, Math.max(rowWidth - 2 * SPACING.xl, 0) / totalAspectRatio);
  return (
    <View style={styles.card}>
      <View
        aria-hidden
        style={[
          styles.pageRow,
          { minHeight: PAGE_HEIGHT_FRACTIONS.small * windowHeight + 2 * SPACING.lg },
          options.content === 'sideBySide' && styles.joined,
        ]}
        onLayout={handleLayout}
      >
        {pages?.map(({ uri, aspectRatio }, index) => (
          <View key={index} style={[styles.page, isPlaceholderData && styles.outdated]}>
            <Image source={{ uri }} style={{ height, width: height * aspectRatio }} />
          </View>
        ))}
        {!pages && (
          <View style={[styles.page, styles.blankPage, { height: pageHeight }]}>
            {isError ? (
              <Icon name="file" size={32} color={PAPER_COLORS.faintInk} />
            ) : (
              <ActivityIndicator color={colors.accent.base} />
            )}
          </View>
        )}
      </View>
      <View style={styles.footer}>{children}</View>
    </View>
  );
}

const useStyles = createStyles(({ colors, shadows, direction }) => ({
  card: {
    overflow: 'hidden',
    borderRadius: RADIUS.xl,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.card,
    boxShadow: shadows.small,
  },
  pageRow: {
    // The pages keep the order that they have in the file.
    flexDirection: direction === 'rtl' ? 'row-reverse' : 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.md,
    paddingVertical: SPACING.lg,
    backgroundColor: colors.accent.tint,
  },
  joined: { gap: 1 },
  page: { backgroundColor: PAPER_COLORS.page, boxShadow: shadows.medium },
  blankPage: {
    aspectRatio: A4_PAGE_SIZE.width / A4_PAGE_SIZE.height,
    alignItems: 'center',
    justifyContent: 'center',
  },
  outdated: { opacity: 0.5 },
  footer: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    paddingVertical: SPACING.sm,
    paddingStart: SPACING.lg,
    paddingEnd: SPACING.md,
  },
}));
