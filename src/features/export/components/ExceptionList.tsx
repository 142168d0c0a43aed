import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Badge } from '../../../design/Badge';
import { Icon } from '../../../design/Icon';
import { ListGroup } from '../../../design/ListRow';
import { Section } from '../../../design/Section';
import { Text } from '../../../design/Text';
import { useTheme } from '../../../design/theme';
import { SPACING } from '../../../design/tokens';
import { Touchable } from '../../../design/Touchable';
import { getFirstStrongDirection } from '../../../domain/direction';
import type { ExportException } from '../exportExceptions';

const MAX_ROW_COUNT = 30;
const MAX_EXCERPT_LENGTH = 120;

interface ExceptionRowProps {
  block: ExportException;
  onPress(): void;
}

function ExceptionRow({ block, onPress }: ExceptionRowProps): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { outcome } = block;
  const isWarning = outcome === 'overflowed' || outcome === 'untranslated';
  const excerpt = block.text.slice(0, MAX_EXCERPT_LENGTH);
  const reason = t(`export.outcomes.${outcome}`, { percent: Math.round((block.scale ?? 1) * 100) });
  const page = t('common.pageNumber', { number: block.pageIndex + 1 });
  return (
    <Touchable
      label={`${reason}, ${page}, ${excerpt}`}
      feedback="dim"
      style={styles.row}
      onPress={onPress}
    >
      <View style={styles.texts}>
        <View style={styles.heading}>
          <Badge label={reason} tone={isWarning ? 'warning' : 'neutral'} />
          <Text variant="footnote" color="secondary">
            {page}
          </Text>
        </View>
        <Text
          variant="caption"
          numberOfLines={1}
          direction={getFirstStrongDirection(excerpt) ?? undefined}
        >
          {excerpt}
        </Text>
      </View>
      <Icon name="forward" size={16} color={colors.tertiaryText} />
    </Touchable>
  );
}

interface ExceptionListProps {
  exceptions: ExportException[];
  onOpenBlock(blockId: string): void;
}

export function ExceptionList({
  exceptions,
  onOpenBlock,
}: ExceptionListProps): ReactElement | null {
  const { t } = useTranslation();
  if (exceptions.length === 0) return null;
  const isTruncated = exceptions.length > MAX_ROW_COUNT;
  return (
    <Section
      title={t('export.exceptions')}
      footer={
        isTruncated
          ? t('export.shownExceptions', { shown: MAX_ROW_COUNT, total: exceptions.length })
          : undefined
      }
    >
      <ListGroup>
        {exceptions.slice(0, MAX_ROW_COUNT).map((block) => (
          <ExceptionRow
            key={block.blockId}
            block={block}
            onPress={() => onOpenBlock(block.blockId)}
          />
        ))}
      </ListGroup>
    </Section>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    paddingVertical: SPACING.md,
    paddingHorizontal: SPACING.lg,
  },
  texts: { flex: 1, gap: SPACING.xs },
  heading: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: SPACING.sm },
});
