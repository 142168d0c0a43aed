import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Button } from '../../../design/Button';
import { Card } from '../../../design/Card';
import { Notice } from '../../../design/Notice';
import { ActionBar, ScreenContent } from '../../../design/Screen';
import { Section } from '../../../design/Section';
import { Text } from '../../../design/Text';
import { TextField } from '../../../design/TextField';
import { SPACING } from '../../../design/tokens';
import { addBidiIsolates } from '../../../domain/bidiIsolation';
import { listUncertainWords, replaceWordTexts } from '../../../domain/correction';
import { getFirstStrongDirection } from '../../../domain/direction';
import type { Box } from '../../../domain/geometry';
import { PageCrop } from '../../../shared/PageCrop';
import type { BlockOnPage } from '../hooks/useBlockOnPage';
import { useCorrection } from '../hooks/useCorrection';
import { DiscardGuard } from '../../../shared/DiscardGuard';

/** The crop shows this much of the line on each side of the number. */
const CONTEXT_POINTS = 28;

function addContext([left, top, right, bottom]: Box): Box {
  return [left - CONTEXT_POINTS, top, right + CONTEXT_POINTS, bottom];
}

interface NumberFormProps extends BlockOnPage {
  onSkip(): void;
}

/** One field for each uncertain number of a block, under that number's picture. */
export function NumberForm({ block, page, isTranslated, onSkip }: NumberFormProps): ReactElement {
  const { t } = useTranslation();
  const words = listUncertainWords(block);
  const [values, setValues] = useState(words.map(({ start, end }) => block.text.slice(start, end)));
  const { mutate: saveText, isPending } = useCorrection(block.id);

  const text = replaceWordTexts(
    block.text,
    words,
    values.map((value) => value.trim()),
  ).trim();
  const isChanged = text !== block.text;
  const direction = getFirstStrongDirection(text) ?? 'ltr';
  return (
    <>
      <ScreenContent>
        <Text color="secondary">{t('recognition.numbersIntro')}</Text>
        {words.map((word, index) => (
          <Card key={word.start} style={styles.card}>
            <PageCrop
              page={page}
              box={addContext(word.bbox)}
              highlightBox={word.bbox}
              label={t('recognition.originalPicture')}
            />
            <TextField
              label={t('recognition.readAs')}
              value={values[index]}
              onChangeText={(value) =>
                setValues(values.map((old, oldIndex) => (oldIndex === index ? value : old)))
              }
              autoCorrect={false}
              autoCapitalize="none"
              error={text === '' ? t('recognition.emptyText') : undefined}
              style={styles.number}
            />
          </Card>
        ))}
        {isTranslated && isChanged && (
          <Notice tone="warning" message={t('recognition.translationOutdated')} />
        )}
        <Section title={t('common.pageNumber', { number: page.index + 1 })}>
          <Card>
            <Text direction={direction}>{addBidiIsolates(text, direction)}</Text>
          </Card>
        </Section>
      </ScreenContent>
      <ActionBar>
        <View style={styles.actions}>
          <Button
            label={t('recognition.skip')}
            variant="secondary"
            disabled={isChanged}
            onPress={onSkip}
            style={styles.skipAction}
          />
          <Button
            label={isChanged ? t('common.save') : t('recognition.confirm')}
            icon="check"
            disabled={text === ''}
            isLoading={isPending}
            onPress={() => saveText(text)}
            style={styles.mainAction}
          />
        </View>
      </ActionBar>
      <DiscardGuard hasChanges={isChanged} message={t('recognition.discardMessage')} />
    </>
  );
}

const styles = StyleSheet.create({
  card: { gap: SPACING.md },
  number: { fontSize: 22, textAlign: 'center' },
  actions: { flexDirection: 'row', gap: SPACING.sm },
  skipAction: { flex: 1 },
  mainAction: { flex: 2 },
});
