import type { ReactElement, ReactNode } from 'react';
import { Pressable, StyleSheet, Text, View } from 'react-native';
import { initialWindowMetrics } from 'react-native-safe-area-context';

import { SCANNER_COLORS } from '../../src/design/colors';
import { SAMPLE_DOCX, SAMPLE_PDF, SAMPLE_PHOTOS } from '../samples/samples';
import { shareSamples } from './sampleFiles';

const SAMPLES = [
  { label: 'Letter', files: SAMPLE_PHOTOS },
  { label: 'PDF', files: [SAMPLE_PDF] },
  { label: 'DOCX', files: [SAMPLE_DOCX] },
];

/** Shows the app under a toolbar that loads the samples and names the translator in use. */
export function DevFrame({
  isToolbarHidden,
  children,
}: {
  isToolbarHidden?: boolean;
  children: ReactNode;
}): ReactElement {
  return (
    <View style={styles.frame}>
      {!isToolbarHidden && (
        <View style={styles.toolbar}>
          <Text style={styles.label}>
            {process.env.EXPO_PUBLIC_STAND_IN_TRANSLATOR ? 'Stand-in translator' : 'Development'}
          </Text>
          {SAMPLES.map(({ label, files }) => (
            <Pressable
              key={label}
              role="button"
              aria-label={`Load sample ${label}`}
              style={styles.button}
              onPress={() => shareSamples(files)}
            >
              <Text style={styles.buttonLabel}>{`+ ${label}`}</Text>
            </Pressable>
          ))}
        </View>
      )}
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { flex: 1 },
  toolbar: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingStart: 12,
    paddingTop: initialWindowMetrics?.insets.top,
    backgroundColor: SCANNER_COLORS.surface,
  },
  label: { flex: 1, fontSize: 11, color: SCANNER_COLORS.hint },
  button: { paddingHorizontal: 10, paddingVertical: 7 },
  buttonLabel: { fontSize: 12, fontWeight: '600', color: SCANNER_COLORS.text },
});
