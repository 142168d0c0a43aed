import type { ReactElement } from 'react';
import { View } from 'react-native';
import Svg, { G, Rect } from 'react-native-svg';

import { PAPER_COLORS } from './colors';

const VIEW_WIDTH = 240;
const VIEW_HEIGHT = 176;
const PAGE_WIDTH = 108;
const PAGE_HEIGHT = 148;

/** `[y, width]` of each line of text. */
const TEXT_LINES = [
  [44, 84],
  [51, 66],
  [108, 84],
  [115, 78],
  [122, 48],
];
const TABLE_ROW_TOPS = [62, 74, 86];

function Page({
  transform,
  headingColor,
}: {
  transform: string;
  headingColor: string;
}): ReactElement {
  return (
    <G transform={transform}>
      <Rect
        x={-1}
        y={3}
        width={PAGE_WIDTH + 2}
        height={PAGE_HEIGHT}
        rx={9}
        fill={PAPER_COLORS.ink}
        opacity={0.09}
      />
      <Rect
        width={PAGE_WIDTH}
        height={PAGE_HEIGHT}
        rx={8}
        fill={PAPER_COLORS.page}
        stroke={PAPER_COLORS.rule}
        strokeWidth={0.75}
      />
      <Rect x={12} y={13} width={26} height={3} rx={1.5} fill={headingColor} />
      <Rect x={82} y={13} width={14} height={3} rx={1.5} fill={PAPER_COLORS.faintInk} />
      <Rect x={12} y={20} width={84} height={0.8} fill={headingColor} />
      <Rect x={12} y={30} width={50} height={6} rx={3} fill={headingColor} />
      {TEXT_LINES.map(([y, width]) => (
        <Rect key={y} x={12} y={y} width={width} height={3} rx={1.5} fill={PAPER_COLORS.faintInk} />
      ))}
      {TABLE_ROW_TOPS.map((y, rowIndex) => (
        <G key={y}>
          <Rect
            x={12}
            y={y}
            width={84}
            height={12}
            fill={rowIndex === 0 ? PAPER_COLORS.shade : PAPER_COLORS.page}
            stroke={PAPER_COLORS.rule}
            strokeWidth={0.75}
          />
          <Rect
            x={16}
            y={y + 4.5}
            width={26 - rowIndex * 4}
            height={3}
            rx={1.5}
            fill={PAPER_COLORS.faintInk}
          />
          <Rect x={68} y={y + 4.5} width={14} height={3} rx={1.5} fill={PAPER_COLORS.faintInk} />
        </G>
      ))}
      <Rect x={63.6} y={62} width={0.75} height={36} fill={PAPER_COLORS.rule} />
    </G>
  );
}

/** A page and its mirrored translation. */
export function PagesIllustration({ width = VIEW_WIDTH }: { width?: number }): ReactElement {
  return (
    <View aria-hidden>
      <Svg
        width={width}
        height={(width * VIEW_HEIGHT) / VIEW_WIDTH}
        viewBox={`0 0 ${VIEW_WIDTH} ${VIEW_HEIGHT}`}
      >
        <Page transform="translate(10 22) rotate(-7)" headingColor={PAPER_COLORS.ink} />
        <Page
          transform="translate(228 20) rotate(6) scale(-1 1)"
          headingColor={PAPER_COLORS.heading}
        />
      </Svg>
    </View>
  );
}
