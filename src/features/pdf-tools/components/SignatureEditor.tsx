import { useMutation } from '@tanstack/react-query';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../../../design/Button';
import { Notice } from '../../../design/Notice';
import { ActionBar, ScreenContent } from '../../../design/Screen';
import { Section } from '../../../design/Section';
import { showErrorToast } from '../../../design/Toast';
import { getErrorMessage } from '../../../i18n/errorMessage';
import { useWorkflowContext } from '../../../shared/appContext';
import { DiscardGuard } from '../../../shared/DiscardGuard';
import type { SignatureRecord } from '../../../storage/schema/signatures';
import { saveSignature } from '../../../workflows/pdfTools/signatures';
import { useSignatures } from '../hooks/useSignatures';
import { SignatureCard } from './SignatureCard';
import { EMPTY_DRAWING, SignaturePad } from './SignaturePad';

interface SignatureEditorProps {
  saveLabel: string;
  /** Receives a saved signature that was tapped, or the one that was just drawn. */
  onPick?(signature: SignatureRecord): void;
}

/** The saved signatures, and the pad for a new one. */
export function SignatureEditor({ saveLabel, onPick }: SignatureEditorProps): ReactElement {
  const { t } = useTranslation();
  const context = useWorkflowContext();
  const { data: signatures = [], error } = useSignatures();
  const [drawing, setDrawing] = useState(EMPTY_DRAWING);
  const hasStrokes = drawing.strokes.length > 0;
  const saveMutation = useMutation({
    mutationFn: () => saveSignature(context, drawing),
    onSuccess(signature) {
      setDrawing({ ...drawing, strokes: [] });
      onPick?.(signature);
    },
    onError: showErrorToast,
  });
  return (
    <>
      <ScreenContent>
        <Notice tone="accent" message={t('tools.imageNotice')} />
        {error && <Notice tone="error" message={getErrorMessage(error)} />}
        {signatures.length > 0 && (
          <Section title={t(onPick ? 'tools.useSavedSignature' : 'tools.savedSignatures')}>
            {signatures.map((signature) => (
              <SignatureCard key={signature.id} signature={signature} onPick={onPick} />
            ))}
          </Section>
        )}
        <Section title={t('tools.newSignature')}>
          <SignaturePad drawing={drawing} onChange={setDrawing} />
        </Section>
      </ScreenContent>
      <ActionBar>
        <Button
          label={saveLabel}
          disabled={!hasStrokes}
          isLoading={saveMutation.isPending}
          onPress={() => saveMutation.mutate()}
        />
      </ActionBar>
      <DiscardGuard hasChanges={hasStrokes} message={t('tools.discardMessage')} />
    </>
  );
}
