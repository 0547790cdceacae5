import { LoadSkiaWeb } from '@shopify/react-native-skia/lib/module/web';
import canvasKitUrl from 'canvaskit-wasm/bin/full/canvaskit.wasm?url';

export const loadCanvasKit = () => LoadSkiaWeb({ locateFile: () => canvasKitUrl });
