import { Canvas, Path } from '@shopify/react-native-skia';
import type { Dispatch, ReactElement, SetStateAction } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';

import { Button } from '../../../design/Button';
import { LIGHT_COLORS, PAPER_COLORS } from '../../../design/colors';
import { IconButton } from '../../../design/IconButton';
import { Text } from '../../../design/Text';
import { createStyles } from '../../../design/theme';
import { RADIUS, SPACING, TOUCH_TARGET } from '../../../design/tokens';
import { Touchable } from '../../../design/Touchable';
import type { Point } from '../../../domain/geometry';
import { formatStrokes, STROKE_WIDTH, type Drawing } from '../../../domain/strokes';

const PAD_HEIGHT = 210;
const INKS = [
  { name: 'blackInk', color: PAPER_COLORS.ink },
  { name: 'blueInk', color: PAPER_COLORS.heading },
] as const;

export const EMPTY_DRAWING: Drawing = { strokes: [], color: INKS[0].color };

interface SignaturePadProps {
  drawing: Drawing;
  onChange: Dispatch<SetStateAction<Drawing>>;
}

function extendLastStroke({ strokes, color }: Drawing, point: Point): Drawing {
  return { color, strokes: [...strokes.slice(0, -1), [...(strokes.at(-1) ?? []), point]] };
}

export function SignaturePad({ drawing, onChange }: SignaturePadProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const { strokes, color } = drawing;
  const isEmpty = strokes.length === 0;
  const gesture = Gesture.Pan()
    .runOnJS(true)
    .minDistance(0)
    .maxPointers(1)
    .shouldCancelWhenOutside(true)
    .onBegin(({ x, y }) =>
      onChange((current) => ({ ...current, strokes: [...current.strokes, [[x, y]]] })),
    )
    .onUpdate(({ x, y }) => onChange((current) => extendLastStroke(current, [x, y])));

  return (
    <View style={styles.container}>
      <GestureDetector gesture={gesture}>
        <View accessible role="img" aria-label={t('tools.padLabel')} style={styles.pad}>
          <View style={styles.baseline} />
          <Text variant="caption" align="center" style={styles.hint}>
            {t('tools.padHint')}
          </Text>
          <Canvas style={StyleSheet.absoluteFill}>
            {!isEmpty && (
              <Path
                path={formatStrokes(strokes)}
                color={color}
                style="stroke"
                strokeWidth={STROKE_WIDTH}
                strokeCap="round"
                strokeJoin="round"
              />
            )}
          </Canvas>
        </View>
      </GestureDetector>
      <View style={styles.controls}>
        <View role="radiogroup" aria-label={t('tools.inkColor')} style={styles.inks}>
          {INKS.map((ink) => (
            <Touchable
              key={ink.name}
              role="radio"
              label={t(`tools.${ink.name}`)}
              aria-checked={ink.color === color}
              style={styles.inkTarget}
              onPress={() => onChange({ strokes, color: ink.color })}
            >
              <View style={[styles.inkRing, ink.color === color && styles.selectedRing]}>
                <View style={[styles.ink, { backgroundColor: ink.color }]} />
              </View>
            </Touchable>
          ))}
        </View>
        <IconButton
          label={t('common.undo')}
          icon="undo"
          disabled={isEmpty}
          onPress={() => onChange({ color, strokes: strokes.slice(0, -1) })}
        />
        <Button
          label={t('tools.clear')}
          variant="secondary"
          size="small"
          disabled={isEmpty}
          onPress={() => onChange({ color, strokes: [] })}
        />
      </View>
    </View>
  );
}

const useStyles = createStyles(({ colors, shadows }) => ({
  container: { gap: SPACING.sm },
  pad: {
    height: PAD_HEIGHT,
    justifyContent: 'flex-end',
    borderRadius: RADIUS.lg,
    backgroundColor: PAPER_COLORS.page,
    boxShadow: shadows.small,
  },
  baseline: { height: 1, marginHorizontal: SPACING.xxl, backgroundColor: PAPER_COLORS.faintInk },
  hint: { padding: SPACING.sm, marginBottom: SPACING.md, color: LIGHT_COLORS.secondaryText },
  controls: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.sm },
  inks: { flexDirection: 'row', flexGrow: 1 },
  inkTarget: {
    width: TOUCH_TARGET,
    height: TOUCH_TARGET,
    alignItems: 'center',
    justifyContent: 'center',
  },
  inkRing: { padding: 3, borderRadius: RADIUS.pill, borderWidth: 2, borderColor: 'transparent' },
  selectedRing: { borderColor: colors.accent.base },
  ink: {
    width: 24,
    height: 24,
    borderRadius: RADIUS.pill,
    borderWidth: 1,
    borderColor: colors.tertiaryText,
  },
}));
