import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useStore } from 'zustand';

import { Badge } from '../../../design/Badge';
import { Card } from '../../../design/Card';
import { Icon } from '../../../design/Icon';
import { Text } from '../../../design/Text';
import { createStyles, useTheme } from '../../../design/theme';
import { SPACING, TOUCH_TARGET } from '../../../design/tokens';
import { useIsTextLarge } from '../../../design/useIsTextLarge';
import { getFirstStrongDirection } from '../../../domain/direction';
import type { GlossaryEntry } from '../../../domain/translations';
import { useReview } from '../reviewContext';
import { hasIssues, isEditable, type ReviewBlock } from '../reviewItems';
import { BlockEditor } from './BlockEditor';
import { BlockText } from './BlockText';
import { EditTarget } from './EditTarget';
import { WarningPanel } from './WarningPanel';

function PairColumns({ source, target }: { source: ReactNode; target: ReactNode }): ReactElement {
  const styles = useStyles();
  const isStacked = useIsTextLarge();
  const sideStyle = [styles.side, !isStacked && styles.column];
  return (
    <View testID="pair" style={{ flexDirection: isStacked ? 'column' : 'row' }}>
      {source && <View style={sideStyle}>{source}</View>}
      {source && target && <View style={styles.divider} />}
      {target && <View style={sideStyle}>{target}</View>}
    </View>
  );
}

function TranslationText({
  block,
  container,
}: {
  block: ReviewBlock;
  container: 'page' | 'column';
}): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  if (block.isUntranslated) {
    return (
      <View style={styles.mark}>
        <Badge tone="neutral" label={t('review.notTranslated')} />
      </View>
    );
  }
  return (
    <>
      <BlockText block={block} side="translated" container={container} />
      {block.translation?.edited && (
        <Text variant="footnote" color="tertiary" align="end">
          {t('review.edited')}
        </Text>
      )}
    </>
  );
}

function ReadOnlyPair({ block }: { block: ReviewBlock }): ReactElement {
  const { mode } = useReview();
  const showsTarget = mode !== 'original';
  const showsSource = mode !== 'translated' || block.isUntranslated || hasIssues(block);
  const container = showsSource && showsTarget ? 'column' : 'page';
  return (
    <EditTarget block={block}>
      <PairColumns
        source={
          showsSource && (
            <BlockText block={block} side="original" container={container} isMuted={showsTarget} />
          )
        }
        target={showsTarget && <TranslationText block={block} container={container} />}
      />
    </EditTarget>
  );
}

function EditablePair({ block }: { block: ReviewBlock }): ReactElement {
  const { directions } = useReview();
  const { id, text } = block.source;
  // Without isolates, which a selection would copy.
  const source = (
    <Text
      selectable
      variant="column"
      color="secondary"
      direction={getFirstStrongDirection(text) ?? directions.original}
    >
      {text}
    </Text>
  );
  return <PairColumns source={source} target={<BlockEditor key={id} block={block} />} />;
}

function GlossaryMark({ source, target }: GlossaryEntry): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const styles = useStyles();
  return (
    <View style={styles.glossaryMark}>
      <Icon name="glossary" size={18} weight="fill" color={colors.accent.text} />
      <Text variant="caption" color="accent" style={styles.column}>
        {t('review.ignoredTerm', { source, target })}
      </Text>
    </View>
  );
}

export function PairCard({ block }: { block: ReviewBlock }): ReactElement {
  const styles = useStyles();
  const { editor, mode } = useReview();
  const blockId = block.source.id;
  const isActive =
    useStore(editor, (state) => state.activeBlockId === blockId) && isEditable(block);
  const showsIssues = isActive || mode !== 'original';
  const warnings = showsIssues ? (block.translation?.warnings ?? []) : [];
  return (
    <Card style={[styles.card, warnings.length > 0 && styles.warned, isActive && styles.active]}>
      {isActive ? <EditablePair block={block} /> : <ReadOnlyPair block={block} />}
      {warnings.map((warning, index) => (
        <WarningPanel key={index} blockId={blockId} warning={warning} />
      ))}
      {showsIssues &&
        block.ignoredTerms.map((entry) => <GlossaryMark key={entry.source} {...entry} />)}
    </Card>
  );
}

const useStyles = createStyles(({ colors }) => ({
  card: { padding: 0, overflow: 'hidden' },
  warned: { borderColor: colors.warning.border },
  active: { borderColor: colors.accent.base },

  column: { flex: 1 },
  side: { minHeight: TOUCH_TARGET, gap: SPACING.xs, padding: SPACING.md },
  divider: { minWidth: 1, minHeight: 1, backgroundColor: colors.border },
  mark: { flexDirection: 'row' },
  glossaryMark: {
    flexDirection: 'row',
    gap: SPACING.sm,
    paddingHorizontal: SPACING.md,
    paddingVertical: 10,
    backgroundColor: colors.accent.tint,
  },
}));
