import type { ReactElement } from 'react';
import { StyleSheet, View, type ViewProps, type ViewStyle } from 'react-native';

import { getBoxHeight, getBoxWidth, type Box, type Size } from '../domain/geometry';

/** Fills its parent. Inside it, `left` is the left edge even in a mirrored interface. */
export function PhysicalLayer({ style, ...props }: ViewProps): ReactElement {
  return (
    <View style={[StyleSheet.absoluteFill, styles.layer, { direction: 'ltr' }, style]} {...props} />
  );
}

/** Returns the style that covers `box` inside a `PhysicalLayer` the size of the page. */
export function getBoxStyle(box: Box, { width, height }: Size): ViewStyle {
  return {
    position: 'absolute',
    left: `${(box[0] / width) * 100}%`,
    top: `${(box[1] / height) * 100}%`,
    width: `${(getBoxWidth(box) / width) * 100}%`,
    height: `${(getBoxHeight(box) / height) * 100}%`,
  };
}

export function PageBox({
  box,
  pageSize,
  style,
  ...props
}: ViewProps & { box: Box; pageSize: Size }): ReactElement {
  return <View style={[getBoxStyle(box, pageSize), style]} {...props} />;
}

const styles = StyleSheet.create({ layer: { pointerEvents: 'box-none' } });
