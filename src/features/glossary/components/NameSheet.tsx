import { useFormik } from 'formik';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../../../design/Button';
import { Sheet, useActionAfterClose } from '../../../design/Sheet';
import { TextField } from '../../../design/TextField';
import { glossaryNameSchema, MAX_GLOSSARY_NAME_LENGTH } from '../../../domain/glossary';
import { getErrorMessage } from '../../../i18n/errorMessage';

interface NameSheetProps<Result> {
  isVisible: boolean;
  title: string;
  initialName: string;
  saveName(name: string): Promise<Result>;
  /** Runs after the sheet has closed. */
  onSaved?(result: Result): void;
  onClose(): void;
}

export function NameSheet<Result>({
  initialName,
  saveName,
  onSaved,
  ...sheet
}: NameSheetProps<Result>): ReactElement {
  const { t } = useTranslation();
  const { closeThen, runAction } = useActionAfterClose(sheet.onClose);
  const form = useFormik({
    initialValues: { name: initialName },
    enableReinitialize: true,
    validate: ({ name }) =>
      glossaryNameSchema.safeParse(name).success ? {} : { name: t('glossary.nameRequired') },
    onSubmit: ({ name }, { setFieldError }) =>
      saveName(glossaryNameSchema.parse(name)).then(
        (result) => closeThen(() => onSaved?.(result)),
        (error: unknown) => setFieldError('name', getErrorMessage(error)),
      ),
  });
  return (
    <Sheet
      {...sheet}
      onClosed={() => {
        form.resetForm();
        runAction();
      }}
      footer={
        <Button label={t('common.save')} isLoading={form.isSubmitting} onPress={form.submitForm} />
      }
    >
      <TextField
        label={t('glossary.name')}
        value={form.values.name}
        error={form.touched.name ? form.errors.name : undefined}
        maxLength={MAX_GLOSSARY_NAME_LENGTH}
        autoFocus
        returnKeyType="done"
        onChangeText={form.handleChange('name')}
        onSubmitEditing={form.submitForm}
      />
    </Sheet>
  );
}
