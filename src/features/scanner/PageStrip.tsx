import { useEffect, useEffectEvent, useRef, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, ScrollView, StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';

import { SCANNER_COLORS } from '../../design/colors';
import { playHaptic } from '../../design/haptics';
import { Text } from '../../design/Text';
import { useTheme } from '../../design/theme';
import { showErrorToast } from '../../design/Toast';
import { RADIUS, SPACING } from '../../design/tokens';
import { Touchable } from '../../design/Touchable';
import { useLayoutSize } from '../../design/useLayoutSize';
import { formatNumber } from '../../i18n/format';
import { useWorkflowContext } from '../../shared/appContext';
import { PageThumbnail } from '../../shared/PageThumbnail';
import type { PageRecord } from '../../storage/schema/documents';
import { moveScanPage } from '../../workflows/scan/scanPages';
import { isAwaitingCrop } from '../../workflows/scan/scanRecords';

const THUMBNAIL_SIZE = { width: 46, height: 64 };
const FRAME_WIDTH = 4;
const ITEM_WIDTH = THUMBNAIL_SIZE.width + 2 * FRAME_WIDTH;
const LONG_PRESS_MS = 300;
const DRAGGED_SCALE = 1.12;

export const PAGE_STRIP_HEIGHT = THUMBNAIL_SIZE.height + 2 * FRAME_WIDTH + 2 * SPACING.sm;

interface Drag {
  pageId: string;
  index: number;
  /** Along the reading direction, in items. */
  distance: number;
}

/** Returns how many items the one at `index` is displaced by `drag`. */
function getDisplacement(index: number, drag: Drag | null): number {
  if (!drag) return 0;
  if (index === drag.index) return drag.distance;
  const targetIndex = drag.index + Math.round(drag.distance);
  if (index > drag.index && index <= targetIndex) return -1;
  return index < drag.index && index >= targetIndex ? 1 : 0;
}

function Thumbnail({ page }: { page: PageRecord }): ReactElement {
  return (
    <>
      {isAwaitingCrop(page) ? (
        <View style={styles.placeholder}>
          <ActivityIndicator aria-hidden color={SCANNER_COLORS.hint} />
        </View>
      ) : (
        <PageThumbnail page={page} {...THUMBNAIL_SIZE} />
      )}
      <View style={styles.number}>
        <Text variant="tab" align="center" maxFontSizeMultiplier={1.2}>
          {formatNumber(page.index + 1)}
        </Text>
      </View>
    </>
  );
}

interface PageStripProps {
  pages: PageRecord[];
  selectedPage: PageRecord | undefined;
  onSelect(page: PageRecord): void;
}

/** A tap selects a page; a long press starts to drag it to another position. */
export function PageStrip({ pages, selectedPage, onSelect }: PageStripProps): ReactElement {
  const { t } = useTranslation();
  const context = useWorkflowContext();
  const itemStep = useTheme().direction === 'rtl' ? -ITEM_WIDTH : ITEM_WIDTH;
  const scrollRef = useRef<ScrollView>(null);
  const [{ width }, handleLayout] = useLayoutSize();
  const [contentWidth, setContentWidth] = useState(0);
  const [drag, setDrag] = useState<Drag | null>(null);
  // A dropped page stays displaced until the list shows it in its new position.
  if (drag && pages[drag.index]?.id !== drag.pageId) setDrag(null);

  async function dropPage(page: PageRecord, targetIndex: number): Promise<void> {
    try {
      await moveScanPage(context, page, targetIndex);
      if (targetIndex === page.index) setDrag(null);
    } catch (error) {
      setDrag(null);
      showErrorToast(error);
    }
  }

  function createDragGesture(page: PageRecord): ReturnType<typeof Gesture.Pan> {
    const { id: pageId, index } = page;
    const getDistance = (translationX: number): number =>
      Math.min(Math.max(translationX / itemStep, -index), pages.length - 1 - index);
    return Gesture.Pan()
      .runOnJS(true)
      .activateAfterLongPress(LONG_PRESS_MS)
      .onStart(() => {
        playHaptic('longPress');
        setDrag({ pageId, index, distance: 0 });
      })
      .onUpdate(({ translationX }) =>
        setDrag({ pageId, index, distance: getDistance(translationX) }),
      )
      .onEnd(({ translationX }, isCompleted) => {
        if (isCompleted) void dropPage(page, index + Math.round(getDistance(translationX)));
        else setDrag(null);
      });
  }

  // Offsets count from the left edge in a mirrored interface too.
  const scrollToSelectedPage = useEffectEvent(() => {
    if (!selectedPage) return;
    const itemsOnLeft = itemStep < 0 ? pages.length - 1 - selectedPage.index : selectedPage.index;
    scrollRef.current?.scrollTo({ x: SPACING.md + (itemsOnLeft + 0.5) * ITEM_WIDTH - width / 2 });
  });
  useEffect(() => scrollToSelectedPage(), [selectedPage?.id, width, contentWidth]);

  return (
    <ScrollView
      ref={scrollRef}
      horizontal
      showsHorizontalScrollIndicator={false}
      scrollEnabled={!drag}
      onLayout={handleLayout}
      onContentSizeChange={setContentWidth}
      style={styles.strip}
      contentContainerStyle={styles.content}
    >
      {pages.map((page) => {
        const isSelected = page.id === selectedPage?.id;
        const isDragged = page.index === drag?.index;
        const translateX = getDisplacement(page.index, drag) * itemStep;
        return (
          <GestureDetector key={page.id} gesture={createDragGesture(page)} touchAction="pan-x">
            <View
              style={{
                zIndex: Number(isDragged),
                transform: [{ translateX }, { scale: isDragged ? DRAGGED_SCALE : 1 }],
              }}
            >
              <Touchable
                label={t('common.pageNumber', { number: page.index + 1 })}
                aria-busy={isAwaitingCrop(page)}
                style={[styles.item, isSelected && styles.selected]}
                onPress={() => !drag && onSelect(page)}
              >
                <Thumbnail page={page} />
              </Touchable>
            </View>
          </GestureDetector>
        );
      })}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  strip: { flexGrow: 0, flexShrink: 0, height: PAGE_STRIP_HEIGHT },
  content: { alignItems: 'center', paddingHorizontal: SPACING.md },
  item: {
    padding: FRAME_WIDTH / 2,
    borderWidth: FRAME_WIDTH / 2,
    borderRadius: RADIUS.md,
    borderColor: 'transparent',
  },
  selected: { borderColor: SCANNER_COLORS.accent },
  placeholder: {
    ...THUMBNAIL_SIZE,
    justifyContent: 'center',
    borderRadius: RADIUS.sm,
    backgroundColor: SCANNER_COLORS.surface,
  },
  number: {
    position: 'absolute',
    bottom: 5,
    end: 5,
    minWidth: 18,
    paddingHorizontal: SPACING.xs,
    paddingVertical: 2,
    borderRadius: RADIUS.pill,
    backgroundColor: SCANNER_COLORS.surface,
  },
});
