import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { TouchableCard } from '../../../design/Card';
import { IconTile } from '../../../design/IconTile';
import { Section } from '../../../design/Section';
import { Text } from '../../../design/Text';
import { SPACING } from '../../../design/tokens';
import { useIsTextLarge } from '../../../design/useIsTextLarge';
import { useOpenTool } from '../hooks/useOpenTool';
import { TOOL_GROUPS, TOOL_ICONS, type ToolName } from '../toolCatalog';

/** Below this window width, at the user's text size, a label does not fit beside its icon. */
const MIN_ROW_LAYOUT_WIDTH = 370;

function ToolCard({ tool, onPress }: { tool: ToolName; onPress(): void }): ReactElement {
  const { t } = useTranslation();
  const { width, fontScale } = useWindowDimensions();
  const isTextLarge = useIsTextLarge();
  const isRow = isTextLarge || width / fontScale >= MIN_ROW_LAYOUT_WIDTH;
  const title = t(`tools.${tool}`);
  const description = t(`tools.${tool}Description`);
  return (
    <TouchableCard
      label={`${title}, ${description}`}
      style={[styles.card, isRow && styles.rowCard, isTextLarge && styles.wideCard]}
      onPress={onPress}
    >
      <IconTile icon={TOOL_ICONS[tool]} />
      <View style={isRow && styles.texts}>
        <Text variant="label" weight="bold">
          {title}
        </Text>
        <Text variant="footnote" color="secondary">
          {description}
        </Text>
      </View>
    </TouchableCard>
  );
}

/** With `documentId`, it offers the tools that apply to that document. */
export function ToolGrid({ documentId }: { documentId?: string }): ReactElement {
  const { t } = useTranslation();
  const openTool = useOpenTool();
  return (
    <>
      {TOOL_GROUPS.map(({ name, tools }) => (
        <Section key={name} title={t(`tools.${name}`)}>
          <View style={styles.grid}>
            {tools
              .filter((tool) => !documentId || tool !== 'imagesToPdf')
              .map((tool) => (
                <ToolCard key={tool} tool={tool} onPress={() => openTool(tool, documentId)} />
              ))}
          </View>
        </Section>
      ))}
    </>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.sm },
  card: { flexBasis: '40%', flexGrow: 1, gap: 10, padding: SPACING.md },
  rowCard: { flexDirection: 'row', alignItems: 'center', paddingEnd: SPACING.sm },
  wideCard: { flexBasis: '100%' },
  texts: { flex: 1 },
});
