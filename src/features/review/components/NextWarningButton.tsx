import { useRef, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Badge } from '../../../design/Badge';
import { TOUCH_TARGET } from '../../../design/tokens';
import { Touchable } from '../../../design/Touchable';
import { useDatabaseQuery } from '../../../shared/useDatabaseQuery';
import { listWarningLocations, type BlockPosition } from '../../../storage/reviewRepository';
import { translatedBlocks } from '../../../storage/schema/translations';
import { useReview } from '../reviewContext';
import { findNextWarning } from '../warningNavigation';

/** Counts the open warnings. Each press shows the next one. */
export function NextWarningButton({
  onShowBlock,
}: {
  onShowBlock(blockId: string): void;
}): ReactElement | null {
  const { t } = useTranslation();
  const { translation } = useReview();
  const shownPosition = useRef<BlockPosition | null>(null);
  const { data: locations = [] } = useDatabaseQuery({
    key: ['warningLocations', translation.id],
    tables: [translatedBlocks],
    read: (session) => listWarningLocations(session, translation.id),
  });
  const count = locations.reduce((sum, { warningCount }) => sum + warningCount, 0);
  if (count === 0) return null;

  function showNextWarning(): void {
    const location = findNextWarning(locations, shownPosition.current);
    if (!location) return;
    shownPosition.current = location;
    onShowBlock(location.blockId);
  }

  return (
    <Touchable
      label={t('review.nextWarning', { count })}
      onPress={showNextWarning}
      style={styles.target}
    >
      <Badge
        size="large"
        tone="warning"
        icon="warning"
        label={t('common.warningCount', { count })}
      />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  target: { minHeight: TOUCH_TARGET, flexDirection: 'row', alignItems: 'center', flexShrink: 1 },
});
