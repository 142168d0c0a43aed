import { useNavigation } from 'expo-router';
import { usePreventRemove, type NavigationAction } from 'expo-router/react-navigation';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ConfirmSheet } from '../design/ConfirmSheet';

/** Asks before the screen is left while it holds typed text that is not saved. */
export function DiscardGuard({ hasChanges }: { hasChanges: boolean }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [leaveAction, setLeaveAction] = useState<NavigationAction | null>(null);
  usePreventRemove(hasChanges, ({ data }) => setLeaveAction(data.action));
  return (
    <ConfirmSheet
      isVisible={leaveAction !== null}
      title={t('recognition.discardTitle')}
      message={t('recognition.discardMessage')}
      confirmLabel={t('recognition.discard')}
      isDestructive
      onConfirm={() => leaveAction && navigation.dispatch(leaveAction)}
      onClose={() => setLeaveAction(null)}
    />
  );
}
