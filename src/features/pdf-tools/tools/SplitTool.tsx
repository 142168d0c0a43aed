import i18next from 'i18next';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ListGroup, ListRow } from '../../../design/ListRow';
import { Screen, ScreenContent, ScreenHeader } from '../../../design/Screen';
import { Section } from '../../../design/Section';
import { SegmentedControl } from '../../../design/SegmentedControl';
import { TextField } from '../../../design/TextField';
import { hasErrorCode } from '../../../domain/errors';
import { parsePageRanges, splitEvenly } from '../../../domain/pageRanges';
import { useWorkflowContext } from '../../../shared/appContext';
import { PageThumbnail } from '../../../shared/PageThumbnail';
import type { DocumentWithPages } from '../../../shared/useDocument';
import { splitDocument } from '../../../workflows/pdfTools/saveEditedPdf';
import { DocumentSummaryCard } from '../components/DocumentSummary';
import { SaveBar } from '../components/SaveBar';

type SplitMode = 'ranges' | 'interval';

const MAX_LISTED_PART_COUNT = 12;
const MAX_RANGE_TEXT_LENGTH = 300;
const THUMBNAIL_WIDTH = 32;

/** Returns no parts while `text` is not valid. */
function listParts(mode: SplitMode, text: string, pageCount: number): number[][] {
  try {
    const ranges = parsePageRanges(text, pageCount);
    if (mode === 'ranges') return ranges;
    // A part's length is valid where a page number is.
    const [lengthIndex, ...rest] = ranges.flat();
    return rest.length === 0 ? splitEvenly(pageCount, lengthIndex + 1) : [];
  } catch (error) {
    if (hasErrorCode(error, 'invalid_page_range')) return [];
    throw error;
  }
}

function formatPart(pageIndexes: number[]): string {
  const first = pageIndexes[0] + 1;
  if (pageIndexes.length === 1) return i18next.t('common.pageNumber', { number: first });
  return i18next.t('tools.pageSpan', { first, last: first + pageIndexes.length - 1 });
}

export function SplitTool({ document, pages }: DocumentWithPages): ReactElement {
  const { t } = useTranslation();
  const context = useWorkflowContext();
  const [mode, setMode] = useState<SplitMode>('ranges');
  const [texts, setTexts] = useState({ ranges: '', interval: '1' });
  const total = pages.length;
  const parts = listParts(mode, texts[mode], total);
  const isInvalid = texts[mode].trim() !== '' && parts.length === 0;
  const unlistedCount = parts.length - MAX_LISTED_PART_COUNT;
  return (
    <Screen>
      <ScreenHeader title={t('tools.split')} />
      <ScreenContent>
        <DocumentSummaryCard document={document} firstPage={pages[0]} />
        <SegmentedControl<SplitMode>
          label={t('tools.split')}
          options={[
            { value: 'ranges', label: t('tools.rangesMode') },
            { value: 'interval', label: t('tools.intervalMode') },
          ]}
          value={mode}
          onChange={setMode}
        />
        <TextField
          label={t(`tools.${mode}Label`)}
          value={texts[mode]}
          placeholder={mode === 'ranges' ? t('tools.rangesExample') : undefined}
          hint={t(`tools.${mode}Hint`)}
          error={isInvalid ? t(`tools.${mode}Error`, { total }) : undefined}
          keyboardType={mode === 'ranges' ? 'numbers-and-punctuation' : 'number-pad'}
          maxLength={MAX_RANGE_TEXT_LENGTH}
          autoCorrect={false}
          returnKeyType="done"
          onChangeText={(text) => setTexts({ ...texts, [mode]: text })}
        />
        {parts.length > 0 && (
          <Section
            title={t('tools.newDocuments', { number: parts.length })}
            footer={unlistedCount > 0 ? t('tools.moreParts', { number: unlistedCount }) : undefined}
          >
            <ListGroup>
              {parts.slice(0, MAX_LISTED_PART_COUNT).map((part, index) => (
                <ListRow
                  key={index}
                  title={formatPart(part)}
                  description={t('common.pageCount', { count: part.length })}
                  trailing={<PageThumbnail page={pages[part[0]]} width={THUMBNAIL_WIDTH} />}
                />
              ))}
            </ListGroup>
          </Section>
        )}
      </ScreenContent>
      <SaveBar
        label={t('tools.split')}
        disabled={parts.length === 0}
        sources={[document]}
        defaultTitle={document.title}
        removesPages={parts.some((part) => part.length < document.pageCount)}
        hasChanges={texts.ranges !== ''}
        save={({ title }) =>
          splitDocument(
            context,
            document.id,
            parts.map((pageIndexes) => ({
              pageIndexes,
              title: `${title} (${formatPart(pageIndexes)})`,
            })),
          )
        }
      />
    </Screen>
  );
}
