import {useEffect, useRef} from 'react';
import {AccessibilityInfo} from 'react-native';
import {inBrowser} from './inBrowser';

/**
 * Has a screen reader say a text: an alert whenever it shows, and a status only when it changes.
 * Phones have to be told. A browser reads the view that is given the result as its props.
 */
export function useAnnouncement(
  text: string | null | undefined,
  kind: 'alert' | 'status',
): object {
  const said = useRef(kind === 'status' && text);
  useEffect(() => {
    if (text && text !== said.current) {
      AccessibilityInfo.announceForAccessibility(text);
    }
    said.current = text;
  }, [text]);
  return inBrowser(
    kind === 'alert' ? {role: 'alert'} : {'aria-live': 'polite'},
  );
}
