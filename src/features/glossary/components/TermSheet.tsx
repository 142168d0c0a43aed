import { useMutation } from '@tanstack/react-query';
import { useFormik, type FormikErrors } from 'formik';
import { t } from 'i18next';
import { useRef, type ReactElement } from 'react';
import { View, type TextInput } from 'react-native';

import { Button } from '../../../design/Button';
import { Notice } from '../../../design/Notice';
import { Sheet } from '../../../design/Sheet';
import { TextField } from '../../../design/TextField';
import { createStyles } from '../../../design/theme';
import { SPACING } from '../../../design/tokens';
import { MAX_TERM_LENGTH, normalizeTerm, termSchema } from '../../../domain/glossary';
import type { GlossaryEntry } from '../../../domain/translations';
import { getErrorMessage } from '../../../i18n/errorMessage';
import { useWorkflowContext } from '../../../shared/appContext';
import type { GlossaryRecord } from '../../../storage/schema/glossaries';
import { replaceGlossaryEntry } from '../../../workflows/glossary/editGlossary';

const EMPTY_ENTRY: GlossaryEntry = { source: '', target: '' };

function validateEntry(
  { source, target }: GlossaryEntry,
  otherEntries: GlossaryEntry[],
): FormikErrors<GlossaryEntry> {
  const errors: FormikErrors<GlossaryEntry> = {};
  if (!termSchema.safeParse(source).success) errors.source = t('glossary.sourceRequired');
  if (!termSchema.safeParse(target).success) errors.target = t('glossary.targetRequired');
  if (otherEntries.some((other) => other.source === normalizeTerm(source))) {
    errors.source = t('glossary.duplicateTerm');
  }
  return errors;
}

interface TermSheetProps {
  isVisible: boolean;
  glossary: GlossaryRecord;
  /** Null adds a term. */
  entry: GlossaryEntry | null;
  onClose(): void;
}

/** Closing the sheet without saving keeps the typed text until another term is opened. */
export function TermSheet({ isVisible, glossary, entry, onClose }: TermSheetProps): ReactElement {
  const styles = useStyles();
  const context = useWorkflowContext();
  const targetInput = useRef<TextInput>(null);
  const saving = useMutation({
    mutationFn: (newEntry: GlossaryEntry | null) =>
      replaceGlossaryEntry(context, glossary.id, entry, newEntry),
    onSuccess: onClose,
  });
  const form = useFormik({
    initialValues: entry ?? EMPTY_ENTRY,
    enableReinitialize: true,
    validate: (values) =>
      validateEntry(
        values,
        glossary.entries.filter(({ source }) => source !== entry?.source),
      ),
    onSubmit({ source, target }, { setSubmitting }) {
      saving.mutate({ source: termSchema.parse(source), target: termSchema.parse(target) });
      setSubmitting(false);
    },
  });

  function resetAfterSave(): void {
    if (saving.isSuccess) form.resetForm();
    saving.reset();
  }

  const inputProps = {
    maxLength: MAX_TERM_LENGTH,
    autoCapitalize: 'none',
    autoCorrect: false,
    style: styles.input,
  } as const;
  return (
    <Sheet
      isVisible={isVisible}
      title={t(entry ? 'glossary.editTerm' : 'glossary.addTerm')}
      onClose={onClose}
      onClosed={resetAfterSave}
      footer={
        <View style={styles.actions}>
          {entry && (
            <Button
              label={t('common.delete')}
              icon="delete"
              variant="danger"
              onPress={() => saving.mutate(null)}
            />
          )}
          <Button
            label={t('common.save')}
            isLoading={saving.isPending}
            onPress={form.submitForm}
            style={styles.mainAction}
          />
        </View>
      }
    >
      <TextField
        {...inputProps}
        label={t('glossary.sourceTerm')}
        value={form.values.source}
        error={form.touched.source ? form.errors.source : undefined}
        autoFocus={!entry}
        returnKeyType="next"
        submitBehavior="submit"
        onChangeText={form.handleChange('source')}
        onSubmitEditing={() => targetInput.current?.focus()}
      />
      <TextField
        {...inputProps}
        ref={targetInput}
        label={t('glossary.targetTerm')}
        value={form.values.target}
        error={form.touched.target ? form.errors.target : undefined}
        returnKeyType="done"
        onChangeText={form.handleChange('target')}
        onSubmitEditing={form.submitForm}
      />
      {saving.error && <Notice tone="error" message={getErrorMessage(saving.error)} />}
    </Sheet>
  );
}

const useStyles = createStyles(({ colors }) => ({
  input: { backgroundColor: colors.card },
  actions: { flexDirection: 'row', gap: SPACING.sm },
  mainAction: { flex: 1 },
}));
