import type * as RingModule from './countdown-ring';

/** In a browser Skia runs on CanvasKit, which must have loaded before Skia is imported. */
export async function importCountdownRing(): Promise<typeof RingModule> {
  const { LoadSkiaWeb } = await import('@shopify/react-native-skia/lib/module/web');
  await LoadSkiaWeb({ locateFile: (fileName) => `/${fileName}` });
  return import('./countdown-ring');
}
