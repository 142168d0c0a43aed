import { useFormik } from 'formik';
import { useMemo, useState, type ReactElement } from 'react';

import { ScreenContent } from '../../../design/Screen';
import type { LanguageCode } from '../../../domain/languages';
import type { DocumentWithPages } from '../../../shared/useDocument';
import { usePreferences, useUpdatePreferences } from '../../../shared/usePreferences';
import type { GlossaryRecord } from '../../../storage/schema/glossaries';
import { useRequestPreview, type LoadedSegments } from '../hooks/useRequestPreview';
import type { TranslationJobControls } from '../hooks/useTranslationJob';
import { getRememberedChoices, type SetupValues } from '../setupValues';
import { CostSection } from './CostSection';
import { CustomOptions } from './CustomOptions';
import { LanguageCard, type LanguageSide } from './LanguageCard';
import { ModePicker } from './ModePicker';
import { PageRangePicker } from './PageRangePicker';
import { RecognitionNotices } from './RecognitionNotices';
import { SetupActions } from './SetupActions';

interface SetupFormProps extends DocumentWithPages {
  source: LoadedSegments;
  detectedLanguage: LanguageCode | null;
  glossaries: GlossaryRecord[];
  initialValues: SetupValues;
  translationJob: TranslationJobControls;
}

export function SetupForm(props: SetupFormProps): ReactElement {
  const { document, pages, source, detectedLanguage, glossaries, translationJob } = props;
  const preferences = usePreferences();
  const updatePreferences = useUpdatePreferences();
  const [openPicker, setOpenPicker] = useState<LanguageSide | null>(null);
  const form = useFormik({ initialValues: props.initialValues, onSubmit: startTranslation });
  const { values } = form;
  const { targetLanguage, mode, customInstructions, usesExactLayout } = values;
  const sourceLanguage = values.sourceLanguage ?? detectedLanguage;
  const glossary = glossaries.find(({ id }) => id === values.glossaryId);

  const settings = useMemo(() => {
    if (!targetLanguage || targetLanguage === sourceLanguage) return null;
    return { sourceLanguage, targetLanguage, mode, customInstructions, glossary };
  }, [sourceLanguage, targetLanguage, mode, customInstructions, glossary]);
  const range = useMemo(
    () => values.range ?? { firstPageIndex: 0, lastPageIndex: pages.length - 1 },
    [values.range, pages.length],
  );
  const preview = useRequestPreview(source, settings, range);

  function changeValues(changes: Partial<SetupValues>): void {
    void form.setValues((current) => ({ ...current, ...changes }));
  }

  function startTranslation(): void {
    if (!settings || !preview) return;
    void updatePreferences(getRememberedChoices(values, preferences));
    translationJob.start({
      documentId: document.id,
      settings,
      range,
      maxOperationCount: preview.plan.operationCount,
      previewedMarkups: preview.plan.pieces.map((piece) => piece.markup),
      usesExactLayout,
    });
  }

  return (
    <>
      <ScreenContent>
        <LanguageCard
          values={values}
          detectedLanguage={detectedLanguage}
          openPicker={openPicker}
          onOpenPicker={setOpenPicker}
          onChange={changeValues}
        />
        <RecognitionNotices document={document} pages={pages} />
        <ModePicker mode={mode} onChange={(newMode) => changeValues({ mode: newMode })} />
        {mode === 'custom' && (
          <CustomOptions
            instructions={customInstructions}
            glossary={glossary}
            glossaries={glossaries}
            onChange={changeValues}
            onInstructionsBlur={() => void updatePreferences({ customInstructions })}
          />
        )}
        <PageRangePicker
          document={document}
          pages={pages}
          range={values.range}
          translatedPageIndexes={preview?.translatedPageIndexes}
          onChange={(newRange) => changeValues({ range: newRange })}
        />
        {preview && (
          <CostSection
            preview={preview}
            sourceKind={document.sourceKind}
            usesExactLayout={usesExactLayout}
            onChange={changeValues}
          />
        )}
      </ScreenContent>
      <SetupActions
        preview={preview}
        range={range}
        sourceKind={document.sourceKind}
        needsLanguage={settings === null}
        translationJob={translationJob}
        onChooseLanguage={() => setOpenPicker('target')}
        onChangeRange={(newRange) => changeValues({ range: newRange })}
        onStart={() => void form.submitForm()}
      />
    </>
  );
}
