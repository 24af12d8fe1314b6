import { LoadSkiaWeb } from '@shopify/react-native-skia/lib/module/web/LoadSkiaWeb';
import canvasKitUrl from 'canvaskit-wasm/bin/full/canvaskit.wasm?url';
import { AppRegistry } from 'react-native';
import { createPreviewPlatform } from './createPreviewPlatform';
import { PREVIEW_READY_MESSAGE } from './previewHandle';

// Skia reads global.CanvasKit when its module is evaluated, so the app is imported afterwards.
await LoadSkiaWeb({ locateFile: () => canvasKitUrl });
const { APP_NAME, registerApp } = await import('../../src/registerApp');

const platform = await createPreviewPlatform();
await window.configurePlatform?.(platform);
const loadRuntime = registerApp(platform);
AppRegistry.runApplication(APP_NAME, { rootTag: document.getElementById('root') });

window.preview = { platform, runtime: await loadRuntime() };
window.parent.postMessage(PREVIEW_READY_MESSAGE);
