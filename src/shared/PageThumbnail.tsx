import type { ReactElement } from 'react';
import { Image, View, type StyleProp, type ViewStyle } from 'react-native';

import { PAPER_COLORS } from '../design/colors';
import { Icon } from '../design/Icon';
import { createStyles } from '../design/theme';
import { RADIUS } from '../design/tokens';
import { A4_PAGE_SIZE } from '../domain/geometry';
import type { PageRecord } from '../storage/schema/documents';
import { usePageImageUri } from './useImageUri';

interface PageThumbnailProps {
  page: PageRecord;
  width: number;
  /** The default is that of an A4 page. */
  height?: number;
  style?: StyleProp<ViewStyle>;
}

/** Decorative: the control around it carries the label. */
export function PageThumbnail({
  page,
  width,
  height = Math.round((width * A4_PAGE_SIZE.height) / A4_PAGE_SIZE.width),
  style,
}: PageThumbnailProps): ReactElement {
  const styles = useStyles();
  const { data: uri } = usePageImageUri(page, 'thumbnail');
  return (
    <View aria-hidden style={[styles.frame, { width, height }, style]}>
      {uri ? (
        <Image source={{ uri }} resizeMode="contain" style={styles.image} />
      ) : (
        <Icon name="file" size={Math.min(28, width / 2.5)} color={PAPER_COLORS.faintInk} />
      )}
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  frame: {
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    borderRadius: RADIUS.sm,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: PAPER_COLORS.page,
  },
  image: { width: '100%', height: '100%' },
}));
