import { useNavigation } from 'expo-router';
import { usePreventRemove, type NavigationAction } from 'expo-router/react-navigation';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ConfirmSheet } from '../design/ConfirmSheet';

interface DiscardGuardProps {
  hasChanges: boolean;
  /** Says what would be lost. */
  message: string;
}

/** Asks before the screen is left while it holds work that is not saved. */
export function DiscardGuard({ hasChanges, message }: DiscardGuardProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [leaveAction, setLeaveAction] = useState<NavigationAction | null>(null);
  usePreventRemove(hasChanges, ({ data }) => setLeaveAction(data.action));
  return (
    <ConfirmSheet
      isVisible={leaveAction !== null}
      title={t('recognition.discardTitle')}
      message={message}
      confirmLabel={t('recognition.discard')}
      isDestructive
      onConfirm={() => leaveAction && navigation.dispatch(leaveAction)}
      onClose={() => setLeaveAction(null)}
    />
  );
}
