import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Image, StyleSheet, View } from 'react-native';

import { PAPER_COLORS } from '../../../design/colors';
import { FittedBox } from '../../../design/FittedBox';
import { ErrorState, LoadingState } from '../../../design/States';
import { createStyles } from '../../../design/theme';
import { SPACING } from '../../../design/tokens';
import type { Size } from '../../../domain/geometry';
import { PhysicalLayer } from '../../../shared/PageBox';
import { usePageImageUri } from '../../../shared/useImageUri';
import type { PageRecord } from '../../../storage/schema/documents';

interface PagePreviewProps {
  page: PageRecord;
  /** Draws on the page, which has `size` on the screen. */
  children(size: Size): ReactNode;
}

/** Fills the free space with one page. */
export function PagePreview({ page, children }: PagePreviewProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const { data: uri, error, refetch } = usePageImageUri(page, 'full');
  if (error) return <ErrorState error={error} onRetry={refetch} />;
  return (
    <FittedBox aspectRatio={page.width / page.height} style={styles.container}>
      {(size) => (
        <View style={styles.page}>
          {uri ? (
            <Image
              accessible
              aria-label={t('common.pageNumber', { number: page.index + 1 })}
              source={{ uri }}
              resizeMode="stretch"
              style={StyleSheet.absoluteFill}
            />
          ) : (
            <LoadingState />
          )}
          {size.width > 0 && <PhysicalLayer>{children(size)}</PhysicalLayer>}
        </View>
      )}
    </FittedBox>
  );
}

const useStyles = createStyles(({ shadows }) => ({
  container: { minHeight: 120, marginHorizontal: SPACING.lg, marginVertical: SPACING.xs },
  page: { flex: 1, backgroundColor: PAPER_COLORS.page, boxShadow: shadows.medium },
}));
