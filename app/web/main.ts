import { LoadSkiaWeb } from '@shopify/react-native-skia/lib/module/web';
import canvasKitUrl from 'canvaskit-wasm/bin/full/canvaskit.wasm?url';
import { createElement } from 'react';
import { createRoot } from 'react-dom/client';

// NetInfo prefers this API, which reports changes of speed and can miss going offline or online.
Reflect.deleteProperty(Navigator.prototype, 'connection');

// Skia reads CanvasKit as its modules load, so the app is imported only afterwards.
await LoadSkiaWeb({ locateFile: () => canvasKitUrl });
const { App } = await import('../src/App');

createRoot(document.getElementById('root')!).render(createElement(App));
