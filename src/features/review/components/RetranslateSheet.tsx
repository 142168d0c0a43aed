import { useRouter } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button } from '../../../design/Button';
import { ListGroup, ListRow } from '../../../design/ListRow';
import { Notice } from '../../../design/Notice';
import { RichTextView } from '../../../design/RichTextView';
import { Sheet, useActionAfterClose } from '../../../design/Sheet';
import { Text } from '../../../design/Text';
import { createStyles } from '../../../design/theme';
import { RADIUS, SPACING } from '../../../design/tokens';
import { findRefusalCode, getBalance } from '../../../domain/credits';
import { getTranslationDirection } from '../../../domain/direction';
import type { RichText } from '../../../domain/richText';
import type { TextRange } from '../../../domain/search';
import { sliceRichText } from '../../../domain/segments/sliceRichText';
import type { TranslationMode } from '../../../domain/translations';
import { useCreditState } from '../../../shared/useCreditState';
import { useIsOnline } from '../../../shared/useIsOnline';
import { useReview } from '../reviewContext';

const PRESET_MODES: TranslationMode[] = ['standard', 'professional', 'legal_business'];

export interface RetranslationRequest {
  richText: RichText;
  selection: TextRange;
  operationCount: number;
}

function RefusalNotice({ cost, onGetPro }: { cost: number; onGetPro(): void }): ReactElement {
  const { t } = useTranslation();
  const credits = useCreditState();
  const isOverCap = findRefusalCode(credits, cost) === 'request_over_cap';
  const values = { cost, limit: credits.maxOpsPerRequest, balance: getBalance(credits) };
  return (
    <Notice
      tone="warning"
      title={t(isOverCap ? 'translate.overCapTitle' : 'translate.overBalanceTitle')}
      message={t(isOverCap ? 'translate.overCapMessage' : 'translate.overBalanceMessage', values)}
    >
      {credits.plan === 'free' && (
        <Button label={t('translate.getPro')} size="small" onPress={onGetPro} />
      )}
    </Notice>
  );
}

interface RetranslateSheetProps {
  isVisible: boolean;
  request: RetranslationRequest;
  onConfirm(mode: TranslationMode): void;
  onClose(): void;
}

export function RetranslateSheet({
  isVisible,
  request: { richText, selection, operationCount },
  onConfirm,
  onClose,
}: RetranslateSheetProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const router = useRouter();
  const credits = useCreditState();
  const isOnline = useIsOnline();
  const { translation } = useReview();
  const { closeThen, runAction } = useActionAfterClose(onClose);
  const [selectedMode, setSelectedMode] = useState(translation.mode);
  // Only a custom translation has instructions and a glossary to apply.
  const modes = [...new Set([...PRESET_MODES, translation.mode])];
  const selectedText = sliceRichText(richText, selection.start, selection.end);
  const isRefused = findRefusalCode(credits, operationCount) !== null;
  const cost = t('common.operationCount', { count: operationCount });

  const footer = isRefused ? (
    <RefusalNotice
      cost={operationCount}
      onGetPro={() => closeThen(() => router.navigate('/paywall'))}
    />
  ) : (
    <>
      <Button
        label={isOnline ? t('review.retranslateWithCost', { cost }) : t('common.needsConnection')}
        icon={isOnline ? 'retry' : 'offline'}
        disabled={!isOnline}
        onPress={() => closeThen(() => onConfirm(selectedMode))}
      />
      <Text variant="footnote" color="secondary" align="center">
        {t('review.balanceAfterwards', { balance: getBalance(credits) - operationCount })}
      </Text>
    </>
  );
  return (
    <Sheet
      isVisible={isVisible}
      title={t('review.retranslate')}
      subtitle={t(
        selectedText.text === richText.text ? 'review.wholeParagraph' : 'review.selectionOnly',
      )}
      onClose={onClose}
      onClosed={runAction}
      footer={footer}
    >
      <View style={styles.quote}>
        <RichTextView
          richText={selectedText}
          direction={getTranslationDirection(selectedText.text, translation.targetLang)}
          numberOfLines={3}
        />
      </View>
      <View role="radiogroup" aria-label={t('translate.mode')}>
        <ListGroup>
          {modes.map((mode) => (
            <ListRow
              key={mode}
              title={t(`translate.mode_${mode}`)}
              description={t(`translate.modeHint_${mode}`)}
              isSelected={mode === selectedMode}
              onPress={() => setSelectedMode(mode)}
            />
          ))}
        </ListGroup>
      </View>
    </Sheet>
  );
}

const useStyles = createStyles(({ colors }) => ({
  quote: { padding: SPACING.md, borderRadius: RADIUS.md, backgroundColor: colors.accent.tint },
}));
