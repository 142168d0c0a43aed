import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import type { Size } from '../domain/geometry';
import { useLayoutSize } from './useLayoutSize';

interface FittedBoxProps {
  aspectRatio: number;
  /** Margins go here; padding would be counted as available space. */
  style?: StyleProp<ViewStyle>;
  children(size: Size): ReactNode;
}

/** Takes the free space, and centers in it the largest box that has `aspectRatio`. */
export function FittedBox({ aspectRatio, style, children }: FittedBoxProps): ReactElement {
  const [availableSize, handleLayout] = useLayoutSize();
  const width = Math.min(availableSize.width, availableSize.height * aspectRatio);
  const size = { width, height: width / aspectRatio };
  return (
    <View style={[styles.container, style]} onLayout={handleLayout}>
      <View style={[styles.box, size]}>{children(size)}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flex: 1, alignItems: 'center', justifyContent: 'center' },
  box: { position: 'absolute' },
});
