import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Switch } from 'react-native-paper';

import { Card } from '../../../design/Card';
import { Icon } from '../../../design/Icon';
import { Section } from '../../../design/Section';
import { Text } from '../../../design/Text';
import { createStyles, useTheme } from '../../../design/theme';
import { SPACING, TOUCH_TARGET } from '../../../design/tokens';
import { Touchable } from '../../../design/Touchable';
import { getAllowance, getBalance } from '../../../domain/credits';
import type { SourceKind } from '../../../domain/documents';
import { CONVERSION_OPERATION_COUNT } from '../../../domain/segments/estimate';
import { useCreditState } from '../../../shared/useCreditState';
import type { RequestPreview } from '../hooks/useRequestPreview';
import type { SetupValues } from '../setupValues';
import { SentTextSheet } from './SentTextSheet';

const OFFICE_KINDS: SourceKind[] = ['docx', 'xlsx', 'pptx'];

interface CostRowProps {
  label: string;
  value: string;
  color?: 'secondary' | 'success';
}

function CostRow({ label, value, color }: CostRowProps): ReactElement {
  const styles = useStyles();
  return (
    <View style={styles.row}>
      <Text variant={color ? 'caption' : 'body'} color={color} style={styles.grow}>
        {label}
      </Text>
      <Text variant={color ? 'caption' : 'strong'} color={color} align="end">
        {value}
      </Text>
    </View>
  );
}

interface CostSectionProps {
  preview: RequestPreview;
  sourceKind: SourceKind;
  usesExactLayout: boolean;
  onChange(changes: Partial<SetupValues>): void;
}

export function CostSection({
  preview,
  sourceKind,
  usesExactLayout,
  onChange,
}: CostSectionProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const { colors } = useTheme();
  const credits = useCreditState();
  const [isSentTextVisible, setIsSentTextVisible] = useState(false);
  const { plan, freeParagraphCount } = preview;
  const conversionCost = usesExactLayout ? CONVERSION_OPERATION_COUNT : 0;
  const balanceAfterwards = getBalance(credits) - plan.operationCount - conversionCost;

  return (
    <Section title={t('translate.cost')}>
      <Card style={styles.card}>
        <CostRow
          label={t('translate.characterCount', { count: plan.characterCount })}
          value={t('common.operationCount', { count: plan.operationCount })}
        />
        {freeParagraphCount > 0 && (
          <CostRow
            label={t('translate.reusedParagraphs', { count: freeParagraphCount })}
            value={t('translate.noCharge')}
            color="success"
          />
        )}
        {OFFICE_KINDS.includes(sourceKind) && (
          <View style={styles.row}>
            <View style={styles.grow}>
              <Text>{t('translate.exactLayout')}</Text>
              <Text variant="footnote" color="secondary">
                {t('translate.exactLayoutHint')}
              </Text>
            </View>
            <Switch
              aria-label={t('translate.exactLayout')}
              value={usesExactLayout}
              onValueChange={(value) => onChange({ usesExactLayout: value })}
            />
          </View>
        )}
        <CostRow
          label={t('translate.leftAfterwards')}
          value={
            balanceAfterwards < 0
              ? t('translate.notEnough')
              : t('translate.fraction', { part: balanceAfterwards, total: getAllowance(credits) })
          }
          color="secondary"
        />
        {plan.pieces.length > 0 && (
          <Touchable
            label={t('translate.seeWhatIsSent')}
            feedback="dim"
            onPress={() => setIsSentTextVisible(true)}
            style={styles.privacyRow}
          >
            <Icon name="lock" size={16} color={colors.secondaryText} />
            <Text variant="caption" color="secondary" style={styles.grow}>
              {t('translate.onlyTextIsSent')}
            </Text>
            <Text variant="label" color="accent" align="end" style={styles.link}>
              {t('translate.seeWhatIsSent')}
            </Text>
          </Touchable>
        )}
      </Card>
      <SentTextSheet
        isVisible={isSentTextVisible}
        preview={preview}
        onClose={() => setIsSentTextVisible(false)}
      />
    </Section>
  );
}

const useStyles = createStyles(({ colors }) => ({
  card: { gap: SPACING.sm, paddingHorizontal: 14, paddingVertical: SPACING.md },
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
  grow: { flex: 1 },
  link: { maxWidth: '50%' },
  privacyRow: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    minHeight: TOUCH_TARGET,
    marginBottom: -SPACING.sm,
    borderTopWidth: 1,
    borderColor: colors.border,
  },
}));
