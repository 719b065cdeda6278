/// <reference types="vite/client" />
/// <reference lib="dom" />
/// <reference lib="dom.iterable" />
import {AppRegistry} from 'react-native';
import {name} from '../app.json';
import {i18n} from '../src/i18n';
import {BrowserApp} from './BrowserApp';
import {loadIcons, loadScreens} from './downloads';

i18n.on('languageChanged', language => {
  document.documentElement.lang = language;
  document.title = i18n.t('appName');
});

loadIcons();
// It runs while the diary is read and unlocked. `BrowserApp` asks again, and shows a failure.
loadScreens().catch(() => undefined);

AppRegistry.registerComponent(name, () => BrowserApp);
AppRegistry.runApplication(name, {
  rootTag: document.getElementById('root'),
} as never);
