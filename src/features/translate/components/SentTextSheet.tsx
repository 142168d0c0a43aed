import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../../../design/Button';
import { Card } from '../../../design/Card';
import { Notice } from '../../../design/Notice';
import { Section } from '../../../design/Section';
import { Sheet } from '../../../design/Sheet';
import { Text } from '../../../design/Text';
import { createStyles } from '../../../design/theme';
import { SPACING } from '../../../design/tokens';
import { PRO_LIMITS } from '../../../domain/credits';
import { getFirstStrongDirection } from '../../../domain/direction';
import { splitAtHiddenValues } from '../../../domain/segments/masking';
import { createRequestContent } from '../../../workflows/translate/translateDocument';
import type { RequestPreview } from '../hooks/useRequestPreview';

const PARAGRAPH_BATCH_SIZE = 100;

/** `parts` are the text between the hidden values. */
function SentParagraph({ parts }: { parts: string[] }): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const plainText = parts.join('');
  return (
    <Text
      variant="caption"
      plainText={plainText}
      direction={getFirstStrongDirection(plainText) ?? undefined}
    >
      {parts.flatMap((part, index) => [
        index > 0 && (
          <Text key={index} variant="label" color="accent" style={styles.hiddenValue}>
            {`\u00a0${t('translate.hiddenValue')}\u00a0`}
          </Text>
        ),
        part,
      ])}
    </Text>
  );
}

function SentContent({ preview: { plan, settings } }: { preview: RequestPreview }): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const [visibleCount, setVisibleCount] = useState(PARAGRAPH_BATCH_SIZE);
  const visiblePieces = plan.pieces.slice(0, visibleCount);
  // No plan sends this much at once, and searching a whole book for terms would block the UI.
  const pieces = plan.operationCount > PRO_LIMITS.maxOpsPerRequest ? visiblePieces : plan.pieces;
  const { customInstructions, glossary } = createRequestContent({ ...plan, pieces }, settings);
  return (
    <>
      <Notice tone="accent" icon="privacy" message={t('translate.sentMessage')} />
      {customInstructions ? (
        <Section title={t('translate.instructions')}>
          <Card>
            <SentParagraph parts={[customInstructions]} />
          </Card>
        </Section>
      ) : null}
      {glossary && (
        <Section title={t('translate.glossary')}>
          <Card style={styles.paragraphs}>
            {glossary.map(({ source, target }, index) => (
              <SentParagraph key={index} parts={[`${source}: ${target}`]} />
            ))}
          </Card>
        </Section>
      )}
      <Section title={t('translate.characterCount', { count: plan.characterCount })}>
        <Card style={styles.paragraphs}>
          {visiblePieces.map((piece) => (
            <SentParagraph key={piece.markup} parts={splitAtHiddenValues(piece)} />
          ))}
        </Card>
        {plan.pieces.length > visibleCount && (
          <Button
            label={t('translate.showMore')}
            variant="text"
            onPress={() => setVisibleCount(visibleCount + PARAGRAPH_BATCH_SIZE)}
          />
        )}
      </Section>
    </>
  );
}

interface SentTextSheetProps {
  isVisible: boolean;
  preview: RequestPreview;
  onClose(): void;
}

export function SentTextSheet({ preview, ...sheet }: SentTextSheetProps): ReactElement {
  const { t } = useTranslation();
  return (
    <Sheet {...sheet} title={t('translate.sentTitle')}>
      <SentContent preview={preview} />
    </Sheet>
  );
}

const useStyles = createStyles(({ colors }) => ({
  paragraphs: { gap: SPACING.md },
  hiddenValue: { backgroundColor: colors.accent.tint },
}));
