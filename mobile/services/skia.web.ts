import { LoadSkiaWeb } from '@shopify/react-native-skia/lib/module/web/LoadSkiaWeb';
import wasmUrl from 'canvaskit-wasm/bin/full/canvaskit.wasm';

/** Loads CanvasKit, which must be there before Skia is imported. */
export async function loadSkia(): Promise<void> {
  // Fetched here, since Skia remembers a failed load and never tries again.
  const reply = await fetch(wasmUrl);
  if (!reply.ok) throw new Error(`CanvasKit did not load: ${reply.status}`);
  const copy = URL.createObjectURL(await reply.blob());
  await LoadSkiaWeb({ locateFile: () => copy });
  URL.revokeObjectURL(copy);
}
