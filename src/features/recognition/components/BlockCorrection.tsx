import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../../../design/Button';
import { Card } from '../../../design/Card';
import { Notice } from '../../../design/Notice';
import { ActionBar, ScreenContent, useGoBackWhen } from '../../../design/Screen';
import { Section } from '../../../design/Section';
import { QueryFallback } from '../../../design/States';
import { TextField } from '../../../design/TextField';
import { listUncertainWords } from '../../../domain/correction';
import { PageCrop } from '../../../shared/PageCrop';
import { useBlockOnPage, type BlockOnPage } from '../hooks/useBlockOnPage';
import { useCorrection } from '../hooks/useCorrection';
import { DiscardGuard } from '../../../shared/DiscardGuard';

const MAX_INPUT_LINE_COUNT = 12;

function BlockForm({ block, page, isTranslated }: BlockOnPage): ReactElement {
  const { t } = useTranslation();
  const [text, setText] = useState(block.text);
  const { mutate: saveText, isPending, isSuccess } = useCorrection(block.id);
  useGoBackWhen(isSuccess);

  const newText = text.trim();
  const isChanged = newText !== block.text;
  const uncertainWords = listUncertainWords(block);
  return (
    <>
      <ScreenContent>
        {block.bbox && (
          <Section title={t('common.pageNumber', { number: page.index + 1 })}>
            <Card>
              <PageCrop
                page={page}
                box={block.bbox}
                highlightBox={uncertainWords[0]?.bbox}
                label={t('recognition.originalPicture')}
              />
            </Card>
          </Section>
        )}
        <Card>
          <TextField
            label={t('recognition.recognizedText')}
            value={text}
            onChangeText={setText}
            multiline
            numberOfLines={Math.min(
              MAX_INPUT_LINE_COUNT,
              2 * (block.geometry?.lines.length ?? 1) + 2,
            )}
            autoCorrect={false}
            autoCapitalize="none"
            error={newText === '' ? t('recognition.emptyText') : undefined}
            hint={uncertainWords.length > 0 ? t('recognition.checkNumbersHint') : undefined}
          />
        </Card>
        {isTranslated && isChanged && (
          <Notice tone="warning" message={t('recognition.translationOutdated')} />
        )}
      </ScreenContent>
      <ActionBar>
        <Button
          label={isChanged ? t('common.save') : t('recognition.confirm')}
          icon="check"
          disabled={newText === ''}
          isLoading={isPending}
          onPress={() => saveText(newText)}
        />
      </ActionBar>
      <DiscardGuard
        hasChanges={isChanged && !isSuccess}
        message={t('recognition.discardMessage')}
      />
    </>
  );
}

/** Edits the whole text of one block, under its picture. */
export function BlockCorrection({ blockId }: { blockId: string }): ReactElement {
  const query = useBlockOnPage(blockId);
  return query.data ? <BlockForm {...query.data} /> : <QueryFallback query={query} />;
}
