import { useRouter } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../../../design/Button';
import { Card } from '../../../design/Card';
import { ListGroup, ListRow } from '../../../design/ListRow';
import { Section } from '../../../design/Section';
import { Sheet, useActionAfterClose } from '../../../design/Sheet';
import { TextField } from '../../../design/TextField';
import type { GlossaryRecord } from '../../../storage/schema/glossaries';
import { MAX_INSTRUCTIONS_LENGTH } from '../../../workflows/translate/translationSettings';
import type { SetupValues } from '../setupValues';

interface CustomOptionsProps {
  instructions: string;
  glossary: GlossaryRecord | undefined;
  glossaries: GlossaryRecord[];
  onChange(changes: Partial<SetupValues>): void;
  onInstructionsBlur(): void;
}

export function CustomOptions(props: CustomOptionsProps): ReactElement {
  const { instructions, glossary, glossaries, onChange } = props;
  const { t } = useTranslation();
  const router = useRouter();
  const [isPickerVisible, setIsPickerVisible] = useState(false);
  const closePicker = (): void => setIsPickerVisible(false);
  const { closeThen, runAction } = useActionAfterClose(closePicker);

  function selectGlossary(glossaryId: string | null): void {
    onChange({ glossaryId });
    closePicker();
  }

  return (
    <Section>
      <Card>
        <TextField
          label={t('translate.instructions')}
          placeholder={t('translate.instructionsPlaceholder')}
          hint={t('translate.fraction', {
            part: instructions.length,
            total: MAX_INSTRUCTIONS_LENGTH,
          })}
          value={instructions}
          multiline
          maxLength={MAX_INSTRUCTIONS_LENGTH}
          onChangeText={(customInstructions) => onChange({ customInstructions })}
          onBlur={props.onInstructionsBlur}
        />
      </Card>
      <ListGroup>
        <ListRow
          icon="glossary"
          title={t('translate.glossary')}
          value={glossary?.name ?? t('translate.noGlossary')}
          onPress={() => setIsPickerVisible(true)}
        />
      </ListGroup>
      <Sheet
        isVisible={isPickerVisible}
        title={t('translate.glossary')}
        subtitle={t('translate.glossaryHint')}
        onClose={closePicker}
        onClosed={runAction}
        footer={
          <Button
            label={t('translate.manageGlossaries')}
            variant="secondary"
            onPress={() => closeThen(() => router.navigate('/glossaries'))}
          />
        }
      >
        <ListGroup>
          <ListRow
            title={t('translate.noGlossary')}
            isSelected={!glossary}
            onPress={() => selectGlossary(null)}
          />
          {glossaries.map(({ id, name }) => (
            <ListRow
              key={id}
              title={name}
              isSelected={id === glossary?.id}
              onPress={() => selectGlossary(id)}
            />
          ))}
        </ListGroup>
      </Sheet>
    </Section>
  );
}
