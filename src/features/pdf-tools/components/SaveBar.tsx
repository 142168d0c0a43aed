import { useState, type ReactElement, type ReactNode } from 'react';

import { Button } from '../../../design/Button';
import { ActionBar } from '../../../design/Screen';
import { SaveSheet, type SaveOptions } from './SaveSheet';

interface SaveBarProps extends SaveOptions {
  label: string;
  disabled?: boolean;
  /** Controls above the button. */
  children?: ReactNode;
}

export function SaveBar({ label, disabled, children, ...options }: SaveBarProps): ReactElement {
  const [isSheetVisible, setIsSheetVisible] = useState(false);
  return (
    <ActionBar>
      {children}
      <Button label={label} disabled={disabled} onPress={() => setIsSheetVisible(true)} />
      <SaveSheet {...options} isVisible={isSheetVisible} onClose={() => setIsSheetVisible(false)} />
    </ActionBar>
  );
}
