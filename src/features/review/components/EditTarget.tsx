import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View, type StyleProp, type ViewStyle } from 'react-native';

import { Touchable } from '../../../design/Touchable';
import { useReview } from '../reviewContext';
import { isEditable, type ReviewBlock } from '../reviewItems';

interface EditTargetProps {
  block: ReviewBlock;
  style?: StyleProp<ViewStyle>;
  children: ReactNode;
}

/** Opens the block's editor when pressed, if the block can be edited. */
export function EditTarget({ block, style, children }: EditTargetProps): ReactElement {
  const { t } = useTranslation();
  const { mode, editBlock } = useReview();
  if (!isEditable(block)) return <View style={style}>{children}</View>;

  const { source, translation } = block;
  const translatedText = (translation ?? source).text;
  const labels = {
    original: source.text,
    translated: translatedText,
    bilingual: translation ? `${source.text}\n${translatedText}` : source.text,
  };
  return (
    <Touchable
      label={labels[mode]}
      accessibilityHint={t('review.editHint')}
      feedback="dim"
      onPress={() => editBlock(source.id)}
      style={style}
    >
      {children}
    </Touchable>
  );
}
