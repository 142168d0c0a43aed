import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import licenses from '../../../assets/generated/licenses.json';
import { ListGroup, ListRow } from '../../design/ListRow';
import { Screen, ScreenContent, ScreenHeader } from '../../design/Screen';
import { Sheet } from '../../design/Sheet';
import { Text } from '../../design/Text';

export function LicensesScreen(): ReactElement {
  const { t } = useTranslation();
  const [selected, setSelected] = useState(licenses[0]);
  const [isSheetVisible, setIsSheetVisible] = useState(false);
  return (
    <Screen>
      <ScreenHeader title={t('settings.licenses')} />
      <ScreenContent>
        <Text color="secondary">{t('settings.licensesIntroduction')}</Text>
        <ListGroup>
          {licenses.map((entry) => (
            <ListRow
              key={entry.name}
              title={`\u2066${entry.name}\u2069`}
              description={`\u2066${entry.license}\u2069`}
              onPress={() => {
                setSelected(entry);
                setIsSheetVisible(true);
              }}
            />
          ))}
        </ListGroup>
      </ScreenContent>
      <Sheet
        isVisible={isSheetVisible}
        title={selected.name}
        onClose={() => setIsSheetVisible(false)}
      >
        <Text variant="caption" color="secondary" direction="ltr" selectable>
          {selected.text}
        </Text>
      </Sheet>
    </Screen>
  );
}
