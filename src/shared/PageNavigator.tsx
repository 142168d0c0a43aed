import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, View } from 'react-native';

import { IconButton } from '../design/IconButton';
import { Sheet } from '../design/Sheet';
import { Text } from '../design/Text';
import { createStyles } from '../design/theme';
import { SPACING, TOUCH_TARGET } from '../design/tokens';
import { Touchable } from '../design/Touchable';
import { formatNumber } from '../i18n/format';
import { PageThumbnail } from './PageThumbnail';
import type { PageRecord } from '../storage/schema/documents';

const THUMBNAIL_WIDTH = 104;
const ITEM_WIDTH = THUMBNAIL_WIDTH + SPACING.md;

interface PageNavigatorProps {
  pages: PageRecord[];
  pageIndex: number;
  onChange(pageIndex: number): void;
}

export function PageNavigator({ pages, pageIndex, onChange }: PageNavigatorProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const [isSheetVisible, setIsSheetVisible] = useState(false);
  const position = t('document.pagePosition', { number: pageIndex + 1, total: pages.length });

  function renderThumbnail({ item: page }: { item: PageRecord }): ReactElement {
    return (
      <Touchable
        label={page.label ?? t('common.pageNumber', { number: page.index + 1 })}
        style={styles.thumbnail}
        onPress={() => {
          onChange(page.index);
          setIsSheetVisible(false);
        }}
      >
        <PageThumbnail
          page={page}
          width={THUMBNAIL_WIDTH}
          style={page.index === pageIndex && styles.current}
        />
        <Text
          variant="badge"
          color={page.index === pageIndex ? 'accent' : 'secondary'}
          align="center"
          numberOfLines={1}
          style={styles.caption}
        >
          {page.label ?? formatNumber(page.index + 1)}
        </Text>
      </Touchable>
    );
  }

  return (
    <View style={styles.navigator}>
      <IconButton
        icon="back"
        size={16}
        label={t('document.previousPage')}
        disabled={pageIndex === 0}
        onPress={() => onChange(pageIndex - 1)}
      />
      <Touchable
        label={position}
        feedback="dim"
        style={styles.position}
        onPress={() => setIsSheetVisible(true)}
      >
        <Text variant="caption" color="secondary" numberOfLines={1} maxFontSizeMultiplier={1.4}>
          {pages[pageIndex].label ?? position}
        </Text>
      </Touchable>
      <IconButton
        icon="forward"
        size={16}
        label={t('document.nextPage')}
        disabled={pageIndex === pages.length - 1}
        onPress={() => onChange(pageIndex + 1)}
      />
      <Sheet
        isVisible={isSheetVisible}
        title={t('document.goToPage')}
        onClose={() => setIsSheetVisible(false)}
      >
        <FlatList
          horizontal
          data={pages}
          renderItem={renderThumbnail}
          initialScrollIndex={pages.length > 3 ? Math.max(0, pageIndex - 1) : 0}
          getItemLayout={(_, index) => ({ length: ITEM_WIDTH, offset: ITEM_WIDTH * index, index })}
          initialNumToRender={5}
          windowSize={3}
        />
      </Sheet>
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  navigator: { flexDirection: 'row', alignItems: 'center', flexShrink: 0, maxWidth: 240 },
  position: {
    minHeight: TOUCH_TARGET,
    minWidth: TOUCH_TARGET,
    justifyContent: 'center',
    alignItems: 'center',
    flexShrink: 1,
  },
  thumbnail: { width: ITEM_WIDTH, alignItems: 'center', gap: 6, paddingBottom: SPACING.sm },
  current: { borderWidth: 2, borderColor: colors.accent.base },
  caption: { maxWidth: THUMBNAIL_WIDTH },
}));
