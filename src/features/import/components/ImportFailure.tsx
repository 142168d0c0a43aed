import { useRouter } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../../../design/Button';
import { Notice } from '../../../design/Notice';
import { TextField } from '../../../design/TextField';
import { PRO_LIMITS } from '../../../domain/credits';
import { hasErrorCode, type AppError } from '../../../domain/errors';
import { BYTES_PER_MEGABYTE } from '../../../domain/limits';
import { getErrorMessage } from '../../../i18n/errorMessage';
import { retryImportTask, type ImportTask } from '../importTasks';

function PasswordForm({ task, error }: { task: ImportTask; error: AppError }): ReactElement {
  const { t } = useTranslation();
  const [password, setPassword] = useState('');
  const unlockFile = (): void => retryImportTask(task, password);
  return (
    <>
      <TextField
        label={t('importing.password')}
        value={password}
        hint={t('importing.passwordHint')}
        error={error.code === 'password_incorrect' ? getErrorMessage(error) : undefined}
        secureTextEntry
        autoCapitalize="none"
        autoCorrect={false}
        returnKeyType="go"
        onChangeText={setPassword}
        onSubmitEditing={unlockFile}
      />
      <Button label={t('importing.unlock')} icon="lock" disabled={!password} onPress={unlockFile} />
    </>
  );
}

interface ImportFailureProps {
  task: ImportTask;
  error: AppError;
  /** The limit of the current plan, which may have risen since the failure. */
  maxFileBytes: number;
}

/** Names the cause, and offers what can resolve it. */
export function ImportFailure({ task, error, maxFileBytes }: ImportFailureProps): ReactElement {
  const { t } = useTranslation();
  const router = useRouter();
  const retryImport = (): void => retryImportTask(task, task.password);
  if (hasErrorCode(error, 'password_required', 'password_incorrect'))
    return <PasswordForm task={task} error={error} />;

  const largestFileBytes = Math.max(...task.files.map(({ sizeBytes }) => sizeBytes));
  const isTooLarge = error.code === 'file_too_large';
  if (isTooLarge && largestFileBytes <= maxFileBytes)
    return <Button label={t('importing.importNow')} icon="import" onPress={retryImport} />;

  const fitsPro =
    isTooLarge && largestFileBytes <= PRO_LIMITS.maxFileMegabytes * BYTES_PER_MEGABYTE;
  const mayBeTemporary = hasErrorCode(
    error,
    'storage_full',
    'engine_restarted',
    'engine_timeout',
    'unexpected',
  );
  const message = fitsPro
    ? `${getErrorMessage(error)} ${t('importing.proLimit', PRO_LIMITS)}`
    : getErrorMessage(error);
  return (
    <>
      <Notice tone={isTooLarge ? 'warning' : 'error'} message={message} />
      {fitsPro && (
        <Button
          label={t('common.seePro')}
          icon="plan"
          onPress={() => router.navigate('/paywall')}
        />
      )}
      {mayBeTemporary && (
        <Button label={t('common.retry')} icon="retry" variant="secondary" onPress={retryImport} />
      )}
    </>
  );
}
