import {useNavigationContainerRef} from '@react-navigation/native';
import type {NavigationContainerRefWithCurrent} from '@react-navigation/native';
import {useEffect} from 'react';
import {useDevice} from '../store/hooks';

/** Makes a browser's Back do what Android's does. The result is the navigation container's ref. */
export function useBrowserBack(): NavigationContainerRefWithCurrent<ReactNavigation.RootParamList> {
  const {offerBack} = useDevice();
  const navigation = useNavigationContainerRef();

  useEffect(() => {
    const stopListening = navigation.addListener('state', () => {
      const {index = 0, routes = []} = navigation.getRootState() ?? {};
      // From another tab, Back leads to the Jar.
      const tabSteps = routes[0]?.state?.index ? 1 : 0;
      offerBack('screens', index + tabSteps, navigation.goBack);
    });
    return () => {
      stopListening();
      offerBack('screens', 0, () => {});
    };
  }, [navigation, offerBack]);

  return navigation;
}
