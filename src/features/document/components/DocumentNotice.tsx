import { useRouter, type Href } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Icon } from '../../../design/Icon';
import { ProgressBar } from '../../../design/ProgressBar';
import { Text } from '../../../design/Text';
import { useTheme } from '../../../design/theme';
import { RADIUS, SPACING, TOUCH_TARGET } from '../../../design/tokens';
import { Touchable } from '../../../design/Touchable';
import { useDatabaseQuery } from '../../../shared/useDatabaseQuery';
import type { DocumentWithPages } from '../../../shared/useDocument';
import { countUncertainBlocks } from '../../../storage/documentSummaryRepository';
import { textBlocks, type PageRecord } from '../../../storage/schema/documents';
import type { TranslationRecord } from '../../../storage/schema/translations';

interface NoticeRowProps {
  tone: 'accent' | 'warning';
  message: string;
  fraction?: number;
  href?: Href;
}

function NoticeRow({ tone, message, fraction, href }: NoticeRowProps): ReactElement {
  const router = useRouter();
  const { tint, text } = useTheme().colors[tone];
  const style = [styles.row, { backgroundColor: tint }];
  const content = (
    <>
      {fraction === undefined && (
        <Icon name={tone === 'warning' ? 'warning' : 'info'} size={16} weight="fill" color={text} />
      )}
      <View style={styles.texts}>
        <Text variant="label" weight="semibold" color={tone} maxFontSizeMultiplier={1.4}>
          {message}
        </Text>
        {fraction !== undefined && <ProgressBar fraction={fraction} label={message} />}
      </View>
      {href && <Icon name="forward" size={14} weight="bold" color={text} />}
    </>
  );
  if (!href) return <View style={style}>{content}</View>;
  return (
    <Touchable label={message} style={style} onPress={() => router.navigate(href)}>
      {content}
    </Touchable>
  );
}

interface DocumentNoticeProps extends DocumentWithPages {
  page: PageRecord;
  translation: TranslationRecord | null;
}

/** Shows the one thing about the document that most needs attention, if any. */
export function DocumentNotice({
  document: { id, hasTrackedChanges },
  pages,
  page,
  translation,
}: DocumentNoticeProps): ReactElement | null {
  const { t } = useTranslation();
  const { data: uncertainCount = 0 } = useDatabaseQuery({
    key: ['uncertainBlockCount', id],
    tables: [textBlocks],
    read: (session) => countUncertainBlocks(session, id),
  });
  const readCount = pages.filter(({ recognitionStatus }) => recognitionStatus !== 'pending').length;

  if (readCount < pages.length) {
    const message = t('document.readingPage', { number: readCount + 1, total: pages.length });
    return <NoticeRow tone="accent" message={message} fraction={readCount / pages.length} />;
  }
  if (translation?.status === 'queued' || translation?.status === 'running') {
    const percent = translation.progressPercent;
    return (
      <NoticeRow
        tone="accent"
        message={t('library.translating', { percent })}
        fraction={percent / 100}
        href={`/documents/${id}/translate`}
      />
    );
  }
  if (page.recognitionStatus === 'unreadable' || page.recognitionStatus === 'failed') {
    const message = t(
      page.recognitionStatus === 'failed' ? 'document.pageFailed' : 'document.pageUnreadable',
    );
    return (
      <NoticeRow
        tone="warning"
        message={message}
        href={`/documents/${id}/recognize?pageIndex=${page.index}&method=${page.recognitionStatus === 'failed' ? 'device' : 'cloud'}`}
      />
    );
  }
  if (uncertainCount > 0)
    return (
      <NoticeRow
        tone="warning"
        message={t('document.uncertainNumbers')}
        href={`/documents/${id}/correct`}
      />
    );
  if (translation?.status === 'partial' || translation?.status === 'failed') {
    return (
      <NoticeRow
        tone="warning"
        message={t('document.incompleteTranslation')}
        href={`/documents/${id}/translate`}
      />
    );
  }
  return hasTrackedChanges && page.index === 0 ? (
    <NoticeRow tone="accent" message={t('document.trackedChanges')} />
  ) : null;
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    minHeight: TOUCH_TARGET,
    paddingHorizontal: SPACING.md,
    paddingVertical: SPACING.sm,
    marginHorizontal: SPACING.lg,
    marginBottom: SPACING.sm,
    borderRadius: RADIUS.md,
  },
  texts: { flex: 1, gap: 6 },
});
