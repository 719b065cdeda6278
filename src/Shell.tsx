import React, {useState} from 'react';
import {I18nextProvider} from 'react-i18next';
import {GestureHandlerRootView} from 'react-native-gesture-handler';
import {SafeAreaProvider} from 'react-native-safe-area-context';
import {Provider} from 'react-redux';
import {createDevice} from './device';
import {i18n} from './i18n';
import {Gate} from './navigation/Gate';
import {createDiaryStore} from './store';
import {Themed} from './theme/Themed';

/** The store, the lock and the failure screens round the diary's screens. It imports no Skia. */
export function Shell({children}: React.PropsWithChildren): React.JSX.Element {
  const [store] = useState(() => createDiaryStore(createDevice()));
  return (
    <Provider store={store}>
      <I18nextProvider i18n={i18n}>
        <GestureHandlerRootView>
          <SafeAreaProvider>
            <Themed>
              <Gate>{children}</Gate>
            </Themed>
          </SafeAreaProvider>
        </GestureHandlerRootView>
      </I18nextProvider>
    </Provider>
  );
}
