import type { ReactElement } from 'react';
import { Image, StyleSheet, View } from 'react-native';

import { PAPER_COLORS } from '../design/colors';
import { RADIUS } from '../design/tokens';
import { useLayoutSize } from '../design/useLayoutSize';
import { getBoxCenter, getBoxHeight, getBoxWidth, padBox, type Box } from '../domain/geometry';
import type { PageRecord } from '../storage/schema/documents';
import { PageBox, PhysicalLayer } from './PageBox';
import { usePageImageUri } from './useImageUri';

const PADDING_POINTS = 4;
/** Narrower than a space, so that no part of a neighboring word shows. */
const SIDE_PADDING_POINTS = 2;
/** Beyond this many dp a point, the page image looks blurred. */
const MAX_SCALE = 2.2;

interface PageCropProps {
  page: PageRecord;
  /** The part of the page to show, in points. */
  box: Box;
  highlightBox?: Box;
  /** What a screen reader announces. */
  label: string;
  maxHeight?: number;
}

/** Shows part of the original page, as wide as its parent. */
export function PageCrop({
  page,
  box,
  highlightBox,
  label,
  maxHeight = 220,
}: PageCropProps): ReactElement {
  const { data: uri } = usePageImageUri(page, 'full');
  const [{ width }, handleLayout] = useLayoutSize();
  const visibleBox = padBox(box, PADDING_POINTS);
  const scale = Math.min(
    MAX_SCALE,
    width / getBoxWidth(visibleBox),
    maxHeight / getBoxHeight(visibleBox),
  );
  const cropWidth = (getBoxWidth(box) + 2 * SIDE_PADDING_POINTS) * scale;
  const height = getBoxHeight(visibleBox) * scale;
  const [centerX, centerY] = getBoxCenter(visibleBox);
  const pageStyle = {
    width: page.width * scale,
    height: page.height * scale,
    transform: [
      { translateX: cropWidth / 2 - centerX * scale },
      { translateY: height / 2 - centerY * scale },
    ],
  };
  return (
    <View
      accessible
      role="img"
      aria-label={label}
      style={[styles.frame, { height }]}
      onLayout={handleLayout}
    >
      <View style={[styles.crop, { width: cropWidth }]}>
        <PhysicalLayer>
          <View style={pageStyle}>
            {uri && (
              <Image aria-hidden source={{ uri }} resizeMode="stretch" style={styles.image} />
            )}
            {highlightBox && (
              <PageBox box={padBox(highlightBox, 1)} pageSize={page} style={styles.highlight} />
            )}
          </View>
        </PhysicalLayer>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { overflow: 'hidden', borderRadius: RADIUS.sm, backgroundColor: PAPER_COLORS.page },
  crop: { flex: 1, alignSelf: 'center', overflow: 'hidden' },
  image: { width: '100%', height: '100%' },
  highlight: { borderRadius: 3, backgroundColor: PAPER_COLORS.highlight, mixBlendMode: 'multiply' },
});
