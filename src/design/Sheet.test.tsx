import { act, fireEvent, render, screen } from '@testing-library/react-native';
import type { ReactElement } from 'react';
import { Keyboard, Modal, Platform } from 'react-native';

import { setUpI18n } from '../i18n/setup';
import { Sheet } from './Sheet';

const ANIMATION_TIMEOUT_MS = 2000;

const onClosed = jest.fn();

function createSheet(isVisible: boolean): ReactElement {
  return <Sheet isVisible={isVisible} title="Rename" onClose={jest.fn()} onClosed={onClosed} />;
}

function finishAnimations(): Promise<void> {
  return act(() => jest.advanceTimersByTimeAsync(ANIMATION_TIMEOUT_MS));
}

async function renderClosedSheet(): Promise<void> {
  render(createSheet(true));
  await finishAnimations();
  screen.rerender(createSheet(false));
  await finishAnimations();
}

beforeAll(() => setUpI18n('en'));
beforeEach(() => jest.useFakeTimers());
afterEach(() => {
  onClosed.mockClear();
  jest.restoreAllMocks();
});

it('dismisses a keyboard that would cover it', () => {
  jest.spyOn(Keyboard, 'isVisible').mockReturnValue(true);
  const dismissKeyboard = jest.spyOn(Keyboard, 'dismiss');
  render(createSheet(false));

  screen.rerender(createSheet(true));

  expect(dismissKeyboard).toHaveBeenCalledTimes(1);
});

if (Platform.OS === 'ios') {
  it('calls onClosed only after the native modal is dismissed', async () => {
    await renderClosedSheet();
    expect(onClosed).not.toHaveBeenCalled();

    fireEvent(screen.UNSAFE_getByType(Modal), 'dismiss');
    expect(onClosed).toHaveBeenCalledTimes(1);
  });
} else {
  it('calls onClosed after its animation', async () => {
    await renderClosedSheet();

    expect(onClosed).toHaveBeenCalledTimes(1);
  });
}
