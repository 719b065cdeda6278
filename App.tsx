import React, {useState} from 'react';
import {I18nextProvider} from 'react-i18next';
import {GestureHandlerRootView} from 'react-native-gesture-handler';
import {SafeAreaProvider} from 'react-native-safe-area-context';
import {Provider} from 'react-redux';
import {createDevice} from './src/device';
import {i18n} from './src/i18n';
import {Gate} from './src/navigation/Gate';
import {createDiaryStore} from './src/store';
import {Themed} from './src/theme/Themed';

export default function App(): React.JSX.Element {
  const [store] = useState(() => createDiaryStore(createDevice()));
  return (
    <Provider store={store}>
      <I18nextProvider i18n={i18n}>
        <GestureHandlerRootView>
          <SafeAreaProvider>
            <Themed>
              <Gate />
            </Themed>
          </SafeAreaProvider>
        </GestureHandlerRootView>
      </I18nextProvider>
    </Provider>
  );
}
