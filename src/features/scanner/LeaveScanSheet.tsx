import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../../design/Button';
import { Sheet, useActionAfterClose } from '../../design/Sheet';
import type { Scan } from './useScan';

interface LeaveScanSheetProps {
  scan: Scan;
  isVisible: boolean;
  onClose(): void;
}

export function LeaveScanSheet({ scan, isVisible, onClose }: LeaveScanSheetProps): ReactElement {
  const { t } = useTranslation();
  const { closeThen, runAction } = useActionAfterClose(onClose);
  const pages = t('common.pageCount', { count: scan.newPages.length });
  return (
    <Sheet
      isVisible={isVisible}
      title={t('scanner.leaveTitle')}
      subtitle={t('scanner.leaveMessage', { pages })}
      onClose={onClose}
      onClosed={runAction}
      footer={
        <>
          <Button label={t('common.save')} onPress={() => closeThen(scan.finishAndOpen)} />
          <Button
            label={t('scanner.discard')}
            variant="danger"
            onPress={() => closeThen(scan.discardNewPages)}
          />
          <Button label={t('scanner.keepScanning')} variant="secondary" onPress={onClose} />
        </>
      }
    />
  );
}
