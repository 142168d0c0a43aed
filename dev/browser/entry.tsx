import '@expo/metro-runtime';

import { LoadSkiaWeb } from '@shopify/react-native-skia/lib/module/web';
import { Asset } from 'expo-asset';

const canvasKitUri = Asset.fromModule(require('canvaskit-wasm/bin/full/canvaskit.wasm')).uri;

// Skia's modules read the CanvasKit global when they are first evaluated.
void LoadSkiaWeb({ locateFile: () => canvasKitUri }).then(() => require('./startPreview'));
