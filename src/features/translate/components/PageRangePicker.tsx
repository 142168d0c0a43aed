import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, View } from 'react-native';

import { playHaptic } from '../../../design/haptics';
import { Icon } from '../../../design/Icon';
import { SectionTitle } from '../../../design/Section';
import { Text } from '../../../design/Text';
import { createStyles, useTheme } from '../../../design/theme';
import { RADIUS, SPACING, TOUCH_TARGET } from '../../../design/tokens';
import { Touchable } from '../../../design/Touchable';
import type { TranslationRange } from '../../../domain/segments/requestPlan';
import { formatNumber } from '../../../i18n/format';
import { PageThumbnail } from '../../../shared/PageThumbnail';
import type { DocumentWithPages } from '../../../shared/useDocument';
import type { PageRecord } from '../../../storage/schema/documents';
import { formatRange, getPageUnit } from '../formatRange';
import { selectPage } from '../setupValues';

const THUMBNAIL_WIDTH = 66;

interface PageRangePickerProps extends DocumentWithPages {
  /** Null is the whole document. */
  range: TranslationRange | null;
  translatedPageIndexes: Set<number> | undefined;
  onChange(range: TranslationRange | null): void;
}

export function PageRangePicker(props: PageRangePickerProps): ReactElement {
  const { document, pages, range, translatedPageIndexes, onChange } = props;
  const { t } = useTranslation();
  const styles = useStyles();
  const { colors } = useTheme();
  const unit = getPageUnit(document.sourceKind);

  function renderPage({ item: page }: { item: PageRecord }): ReactElement {
    const { index } = page;
    const isSelected = !range || (index >= range.firstPageIndex && index <= range.lastPageIndex);
    const isTranslated = translatedPageIndexes?.has(index);
    const name = t(`translate.${unit}Number`, { first: index + 1 });
    return (
      <Touchable
        role="checkbox"
        aria-checked={isSelected}
        label={isTranslated ? `${name}, ${t('common.translated')}` : name}
        onPress={() => {
          playHaptic('selection');
          onChange(selectPage(range, index));
        }}
        style={styles.page}
      >
        <PageThumbnail
          page={page}
          width={THUMBNAIL_WIDTH}
          style={isSelected ? styles.selected : styles.unselected}
        />
        <View style={styles.caption}>
          {isTranslated && (
            <Icon name="checkCircle" size={14} weight="fill" color={colors.success.base} />
          )}
          <Text
            variant="badge"
            color={isSelected ? 'accent' : 'secondary'}
            numberOfLines={1}
            style={styles.pageName}
          >
            {page.label ?? formatNumber(index + 1)}
          </Text>
        </View>
      </Touchable>
    );
  }

  return (
    <View style={styles.section}>
      <View style={styles.header}>
        <SectionTitle>
          {range
            ? formatRange(range, document.sourceKind)
            : t(`translate.${unit}All`, { total: pages.length })}
        </SectionTitle>
        {range && (
          <Touchable
            label={t('translate.selectAll')}
            onPress={() => onChange(null)}
            style={styles.selectAll}
          >
            <Text variant="label" color="accent">
              {t('translate.selectAll')}
            </Text>
          </Touchable>
        )}
      </View>
      <FlatList
        horizontal
        data={pages}
        keyExtractor={(page) => page.id}
        renderItem={renderPage}
        showsHorizontalScrollIndicator={false}
        initialNumToRender={6}
        windowSize={3}
      />
      {pages.length > 1 && (
        <Text variant="footnote" color="secondary" style={styles.hint}>
          {t('translate.rangeHint')}
        </Text>
      )}
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  section: { gap: SPACING.sm },
  header: { flexDirection: 'row', alignItems: 'center', justifyContent: 'space-between' },
  // The margin keeps the touch target from moving the thumbnails when it appears.
  selectAll: {
    minHeight: TOUCH_TARGET,
    marginVertical: -15,
    justifyContent: 'center',
    paddingHorizontal: SPACING.xs,
  },
  page: { width: THUMBNAIL_WIDTH, marginEnd: 10, gap: SPACING.xs },
  selected: { borderWidth: 2, borderColor: colors.accent.base, borderRadius: RADIUS.sm },
  unselected: { opacity: 0.5 },
  caption: { flexDirection: 'row', alignItems: 'center', justifyContent: 'center', gap: 2 },
  pageName: { flexShrink: 1 },
  hint: { paddingHorizontal: SPACING.xs },
}));
