import { useState, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import type { Size } from '../domain/geometry';

interface FittedBoxProps {
  aspectRatio: number;
  /** Margins go here; padding would be counted as room. */
  style?: StyleProp<ViewStyle>;
  children(size: Size): ReactNode;
}

/** Takes the free space, and centers in it the largest box that has `aspectRatio`. */
export function FittedBox({ aspectRatio, style, children }: FittedBoxProps): ReactElement {
  const [room, setRoom] = useState<Size>({ width: 0, height: 0 });
  const width = Math.min(room.width, room.height * aspectRatio);
  const size = { width, height: width / aspectRatio };
  return (
    <View
      style={[styles.room, style]}
      // A screen that is covered by another can report a size of 0.
      onLayout={({ nativeEvent: { layout } }) => layout.width > 0 && setRoom(layout)}
    >
      <View style={[styles.box, size]}>{children(size)}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  room: { flex: 1, alignItems: 'center', justifyContent: 'center' },
  box: { position: 'absolute' },
});
