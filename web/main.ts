/// <reference types="vite/client" />
/// <reference lib="dom" />
/// <reference lib="dom.iterable" />
import iconFont from '@react-native-vector-icons/material-icons/fonts/MaterialIcons.ttf?url';
import {LoadSkiaWeb} from '@shopify/react-native-skia/lib/module/web/LoadSkiaWeb';
import wasmUrl from 'canvaskit-wasm/bin/full/canvaskit.wasm?url';
import {AppRegistry} from 'react-native';
import {name} from '../app.json';
import {i18n} from '../src/i18n';
import {FONTS} from '../src/theme/fonts';

const fontUrls = import.meta.glob<string>('../src/assets/fonts/*.ttf', {
  eager: true,
  query: '?url',
  import: 'default',
});

function loadFont(family: string, url: string): Promise<FontFace> {
  const font = new FontFace(family, `url(${url})`);
  document.fonts.add(font);
  return font.load();
}

async function start(): Promise<void> {
  i18n.on('languageChanged', language => {
    document.documentElement.lang = language;
    document.title = i18n.t('appName');
  });
  // Everything is fetched now, so that the open app needs no server.
  await Promise.all([
    LoadSkiaWeb({locateFile: () => wasmUrl}),
    loadFont('MaterialIcons-Regular', iconFont),
    ...FONTS.map(family =>
      loadFont(family, fontUrls[`../src/assets/fonts/${family}.ttf`]),
    ),
  ]);
  // Skia reads the global CanvasKit when it is first imported, so the app loads afterwards.
  const {default: App} = await import('../App');
  AppRegistry.registerComponent(name, () => App);
  AppRegistry.runApplication(name, {
    rootTag: document.getElementById('root'),
  } as never);
}

start();
