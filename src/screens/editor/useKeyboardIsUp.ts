import {useEffect, useState} from 'react';
import {Keyboard, Platform} from 'react-native';

/** Changes with the event that `KeyboardAvoidingView` heeds, so that both move the layout at once. */
export function useKeyboardIsUp(): boolean {
  const [isUp, setIsUp] = useState(false);
  useEffect(() => {
    const when = Platform.OS === 'ios' ? 'Will' : 'Did';
    const listeners = [
      Keyboard.addListener(`keyboard${when}Show`, () => setIsUp(true)),
      Keyboard.addListener(`keyboard${when}Hide`, () => setIsUp(false)),
    ];
    return () => listeners.forEach(listener => listener.remove());
  }, []);
  return isUp;
}
