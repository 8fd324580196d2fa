import { LoadSkiaWeb } from '@shopify/react-native-skia/lib/module/web';
import canvasKit from 'canvaskit-wasm/bin/full/canvaskit.wasm';
import { Asset } from 'expo-asset';

/** In a browser, Skia may be imported only once its engine is running. */
export async function loadSkia() {
  // LoadSkiaWeb never tries a failed download again, so it is handed one that has succeeded.
  const response = await fetch(Asset.fromModule(canvasKit).uri);
  if (!response.ok) throw new Error(`CanvasKit could not be downloaded: ${response.status}.`);
  const engine = URL.createObjectURL(await response.blob());
  await LoadSkiaWeb({ locateFile: () => engine });
  URL.revokeObjectURL(engine);
  return import('@shopify/react-native-skia');
}
