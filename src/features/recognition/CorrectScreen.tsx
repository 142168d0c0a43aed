import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Screen, ScreenHeader } from '../../design/Screen';
import { BlockCorrection } from './components/BlockCorrection';
import { NumberCheck } from './components/NumberCheck';

export function CorrectScreen(): ReactElement {
  const { t } = useTranslation();
  const { id, blockId } = useLocalSearchParams<{ id: string; blockId?: string }>();
  return (
    <Screen>
      <ScreenHeader title={t(blockId ? 'recognition.correctTitle' : 'recognition.numbersTitle')} />
      {blockId ? <BlockCorrection blockId={blockId} /> : <NumberCheck documentId={id} />}
    </Screen>
  );
}
