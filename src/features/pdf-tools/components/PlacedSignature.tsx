import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Image, StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector, type PanGesture } from 'react-native-gesture-handler';

import { LIGHT_COLORS, PAPER_COLORS } from '../../../design/colors';
import { RADIUS, TOUCH_TARGET } from '../../../design/tokens';
import { getBoxWidth, padBox, type Box, type Point, type Size } from '../../../domain/geometry';
import { PageBox } from '../../../shared/PageBox';
import { useFileUri } from '../../../shared/useImageUri';
import { centerBox, moveBox, resizeBox } from '../signatureBox';

/** A screen reader's step, in points of the page. */
const ACCESSIBLE_STEP = 18;
const MOVE_STEPS = {
  moveUp: [0, -ACCESSIBLE_STEP],
  moveDown: [0, ACCESSIBLE_STEP],
  moveLeft: [-ACCESSIBLE_STEP, 0],
  moveRight: [ACCESSIBLE_STEP, 0],
} satisfies Record<string, Point>;
type MoveName = keyof typeof MOVE_STEPS;

/** Makes a small signature large enough to drag, in points of the screen. */
const DRAG_TARGET_PADDING = 14;
/** The handle's target lies mostly outside the box, so that it does not cover a small signature. */
const HANDLE_INSET = 12;
const HANDLE_SIZE = 18;

interface PlacedSignatureProps {
  imagePath: string;
  /** In points of the page. */
  box: Box;
  pageSize: Size;
  /** Points of the screen for each point of the page. */
  scale: number;
  onChange(box: Box): void;
}

/** Fills a page's layer. A tap puts the signature there, a drag moves it and the handle resizes it. */
export function PlacedSignature({
  imagePath,
  box,
  pageSize,
  scale,
  onChange,
}: PlacedSignatureProps): ReactElement {
  const { t } = useTranslation();
  const uri = useFileUri(imagePath);
  const [startBox, setStartBox] = useState(box);

  function createDragGesture(getBox: (offset: Point) => Box): PanGesture {
    return Gesture.Pan()
      .runOnJS(true)
      .minDistance(1)
      .onBegin(() => setStartBox(box))
      .onUpdate(({ translationX, translationY }) =>
        onChange(getBox([translationX / scale, translationY / scale])),
      );
  }

  const tapGesture = Gesture.Tap()
    .runOnJS(true)
    .onStart(({ x, y }) => onChange(centerBox(box, [x / scale, y / scale], pageSize)));
  const moveGesture = createDragGesture((offset) => moveBox(startBox, offset, pageSize));
  const resizeGesture = createDragGesture(([deltaX]) =>
    resizeBox(startBox, getBoxWidth(startBox) + 2 * deltaX, pageSize),
  );
  const handlePosition = {
    left: box[2] * scale - HANDLE_INSET,
    top: box[3] * scale - HANDLE_INSET,
  };
  return (
    <>
      <GestureDetector gesture={tapGesture}>
        <View collapsable={false} style={StyleSheet.absoluteFill} />
      </GestureDetector>
      <PageBox box={box} pageSize={pageSize} style={styles.frame}>
        {uri && <Image aria-hidden source={{ uri }} resizeMode="stretch" style={styles.image} />}
      </PageBox>
      <GestureDetector gesture={moveGesture}>
        <PageBox
          box={padBox(box, DRAG_TARGET_PADDING / scale)}
          pageSize={pageSize}
          accessible
          role="img"
          aria-label={t('tools.placedSignature')}
          accessibilityActions={(Object.keys(MOVE_STEPS) as MoveName[]).map((name) => ({
            name,
            label: t(`tools.${name}`),
          }))}
          onAccessibilityAction={({ nativeEvent }) =>
            onChange(moveBox(box, MOVE_STEPS[nativeEvent.actionName as MoveName], pageSize))
          }
        />
      </GestureDetector>
      <GestureDetector gesture={resizeGesture}>
        <View aria-hidden style={[styles.handleTarget, handlePosition]}>
          <View style={styles.handle} />
        </View>
      </GestureDetector>
    </>
  );
}

const styles = StyleSheet.create({
  frame: {
    outlineWidth: 1.5,
    outlineStyle: 'dashed',
    outlineColor: LIGHT_COLORS.accent.base,
    pointerEvents: 'none',
  },
  image: { width: '100%', height: '100%' },
  handleTarget: {
    position: 'absolute',
    width: TOUCH_TARGET,
    height: TOUCH_TARGET,
    padding: HANDLE_INSET - HANDLE_SIZE / 2,
  },
  handle: {
    width: HANDLE_SIZE,
    height: HANDLE_SIZE,
    borderRadius: RADIUS.pill,
    borderWidth: 2,
    borderColor: PAPER_COLORS.page,
    backgroundColor: LIGHT_COLORS.accent.base,
  },
});
