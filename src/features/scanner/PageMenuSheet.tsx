import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ListGroup, ListRow } from '../../design/ListRow';
import { Sheet } from '../../design/Sheet';

interface PageMenuSheetProps {
  isVisible: boolean;
  pageIndex: number;
  pageCount: number;
  onMove(targetIndex: number): void;
  onClose(): void;
}

/** Reorders without dragging, for screen readers and for long scans. */
export function PageMenuSheet({
  pageIndex,
  pageCount,
  onMove,
  ...sheet
}: PageMenuSheetProps): ReactElement {
  const { t } = useTranslation();
  const moves = [
    { title: t('scanner.moveEarlier'), icon: 'back', targetIndex: Math.max(0, pageIndex - 1) },
    {
      title: t('scanner.moveLater'),
      icon: 'forward',
      targetIndex: Math.min(pageCount - 1, pageIndex + 1),
    },
    { title: t('scanner.moveFirst'), icon: 'up', targetIndex: 0 },
    { title: t('scanner.moveLast'), icon: 'down', targetIndex: pageCount - 1 },
  ] as const;
  return (
    <Sheet {...sheet} title={t('scanner.movePage')} subtitle={t('scanner.dragHint')}>
      <ListGroup>
        {moves.map(({ targetIndex, ...row }) => (
          <ListRow
            {...row}
            key={row.icon}
            trailing={null}
            disabled={targetIndex === pageIndex}
            onPress={() => {
              onMove(targetIndex);
              sheet.onClose();
            }}
          />
        ))}
      </ListGroup>
    </Sheet>
  );
}
