import iconFont from '@react-native-vector-icons/material-icons/fonts/MaterialIcons.ttf?inline';
import {LoadSkiaWeb} from '@shopify/react-native-skia/lib/module/web/LoadSkiaWeb';
import wasmUrl from 'canvaskit-wasm/bin/canvaskit.wasm?url';
import type {ComponentType} from 'react';
import {FONTS} from '../src/theme/fonts';
import {premultiplySurfaces} from './premultiplySurfaces';

const fontUrls = import.meta.glob<string>('../src/assets/fonts/*.ttf', {
  eager: true,
  query: '?url',
  import: 'default',
});

/** The browser and Skia's loader both remember a failure, so only a reload tries again. */
export class ScriptError extends Error {}

/** Shares one attempt among its callers, and starts another after a failure. */
function untilLoaded<Value>(load: () => Promise<Value>): () => Promise<Value> {
  let attempt: Promise<Value> | null = null;
  return () =>
    (attempt ??= load().catch(error => {
      attempt = null;
      throw error;
    }));
}

const loadFont = async (family: string, url: string): Promise<unknown> =>
  document.fonts.add(await new FontFace(family, `url(${url})`).load());

/** They are part of the script, so that the lock and the failure screens always have them. */
export const loadIcons = (): Promise<unknown> =>
  loadFont('MaterialIcons-Regular', iconFont);

async function startScreens(wasm: Blob): Promise<ComponentType> {
  const url = URL.createObjectURL(wasm);
  await LoadSkiaWeb({locateFile: () => url});
  URL.revokeObjectURL(url);
  premultiplySurfaces();
  // Skia reads the global CanvasKit when it is first imported, so the screens load afterwards.
  return (await import('../src/navigation')).RootRoutes;
}

export const loadScreens = untilLoaded(async () => {
  const response = await fetch(wasmUrl);
  if (!response.ok) {
    throw new Error(`${response.status} ${wasmUrl}`);
  }
  return startScreens(await response.blob()).catch(error => {
    throw new ScriptError(error.message);
  });
});

const fontLoaders = FONTS.map(family =>
  untilLoaded(() =>
    loadFont(family, fontUrls[`../src/assets/fonts/${family}.ttf`]),
  ),
);

export const loadFonts = (): Promise<unknown> =>
  Promise.all(fontLoaders.map(load => load()));
