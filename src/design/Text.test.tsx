import { render, screen } from '@testing-library/react-native';

import { Text } from './Text';
import { createTheme, ThemeContext } from './theme';

it.each([
  ['marks a right-to-left sentence that starts with a Latin word', 'PDF ٹولز', '\u200fPDF ٹولز'],
  ['adds no mark before a right-to-left word', 'أدوات PDF', 'أدوات PDF'],
  ['adds no mark before a Latin file name', 'Lease (2).pdf', 'Lease (2).pdf'],
])('%s', (_title, text, expectedText) => {
  render(
    <ThemeContext value={createTheme(false, 'rtl')}>
      <Text>{text}</Text>
    </ThemeContext>,
  );

  expect(screen.getByText(expectedText)).toBeOnTheScreen();
});

it('writes a Latin title left to right in a right-to-left interface', () => {
  render(
    <ThemeContext value={createTheme(false, 'rtl')}>
      <Text>Lease (2)</Text>
    </ThemeContext>,
  );

  expect(screen.getByText('Lease (2)')).toHaveStyle({ writingDirection: 'ltr' });
});
