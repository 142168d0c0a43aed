import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Badge } from '../../../design/Badge';
import { TouchableCard } from '../../../design/Card';
import { Icon } from '../../../design/Icon';
import { IconButton } from '../../../design/IconButton';
import { RichTextView } from '../../../design/RichTextView';
import { Text } from '../../../design/Text';
import { useTheme } from '../../../design/theme';
import { SPACING, TOUCH_TARGET } from '../../../design/tokens';
import { getFirstStrongDirection } from '../../../domain/direction';
import { createSnippet, findMatches } from '../../../domain/search';
import { formatPageCount, formatRecentDate } from '../../../i18n/format';
import { PageThumbnail } from '../../../shared/PageThumbnail';
import type { LibraryItem } from '../../../storage/libraryRepository';
import { getDocumentBadge } from '../documentBadge';

export const THUMBNAIL_SIZE = { width: 60, height: 80 };

function LanguagePair({ item: { document, translations } }: { item: LibraryItem }): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const [newest] = translations;
  const source = newest && newest.sourceLang !== 'auto' ? newest.sourceLang : document.language;
  const targets = [...new Set(translations.map(({ targetLang }) => t(`languages.${targetLang}`)))];
  const textProps = {
    variant: 'label',
    weight: 'semibold',
    color: 'secondary',
    numberOfLines: 1,
    style: styles.language,
  } as const;
  return (
    <View style={styles.languages}>
      {source && <Text {...textProps}>{t(`languages.${source}`)}</Text>}
      {newest && <Icon name="arrow" size={13} color={colors.secondaryText} />}
      {newest && (
        <Text {...textProps}>
          {targets.length > 1 ? `${targets[0]} +${targets.length - 1}` : targets[0]}
        </Text>
      )}
    </View>
  );
}

function Snippet({ text, query }: { text: string; query: string }): ReactElement {
  const { colors, direction } = useTheme();
  const snippet = createSnippet(text, query);
  const snippetDirection = getFirstStrongDirection(snippet) ?? direction;
  const style = { backgroundColor: colors.warning.tint, color: colors.warning.text };
  return (
    <RichTextView
      variant="caption"
      color="secondary"
      numberOfLines={2}
      richText={{ text: snippet, codes: [] }}
      direction={snippetDirection}
      align={snippetDirection === direction ? 'start' : 'end'}
      highlights={findMatches(snippet, query).map((range) => ({ ...range, style }))}
    />
  );
}

interface DocumentCardProps {
  item: LibraryItem;
  query: string;
  onOpen(): void;
  onShowActions(): void;
}

export function DocumentCard({
  item,
  query,
  onOpen,
  onShowActions,
}: DocumentCardProps): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { document, firstPage, matchingText } = item;
  const badge = getDocumentBadge(item);
  const details = `${formatPageCount(document.pageCount, document.sourceKind)} · ${formatRecentDate(document.updatedAt)}`;
  return (
    <View style={styles.item}>
      <TouchableCard
        label={[document.title, details, badge.label].join(', ')}
        onPress={onOpen}
        onLongPress={onShowActions}
        style={styles.card}
      >
        {firstPage ? (
          <PageThumbnail page={firstPage} {...THUMBNAIL_SIZE} />
        ) : (
          <View style={THUMBNAIL_SIZE} />
        )}
        <View style={styles.texts}>
          <Text variant="strong" numberOfLines={2} style={styles.title}>
            {document.title}
          </Text>
          <Text variant="caption" color="secondary">
            {details}
          </Text>
          {matchingText ? <Snippet text={matchingText} query={query} /> : null}
          <View style={styles.footer}>
            <LanguagePair item={item} />
            <Badge {...badge} />
          </View>
        </View>
      </TouchableCard>
      <IconButton
        icon="more"
        label={`${t('common.more')}, ${document.title}`}
        color={colors.secondaryText}
        style={styles.menuButton}
        onPress={onShowActions}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  item: { marginBottom: 10 },
  card: { flexDirection: 'row', gap: SPACING.md, padding: SPACING.md },
  title: { marginEnd: TOUCH_TARGET - SPACING.md },
  menuButton: { position: 'absolute', top: 2, end: 2 },
  texts: { flex: 1, gap: 2, justifyContent: 'center' },
  footer: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: 6,
    marginTop: SPACING.xs,
  },
  languages: { flexDirection: 'row', alignItems: 'center', gap: SPACING.xs, flexShrink: 1 },
  language: { flexShrink: 1 },
});
