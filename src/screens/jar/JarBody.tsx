import {useNavigation} from '@react-navigation/native';
import React from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {GestureDetector, useTapGesture} from 'react-native-gesture-handler';
import type {SharedValue} from 'react-native-reanimated';
import {JAR_HEIGHT, JAR_WIDTH} from '../../rules/jar/jar';
import type {Pile} from '../../rules/jar/pile';
import {touchedNote} from '../../rules/jar/touchedNote';
import {useDiarySelector, useDiaryStore} from '../../store/hooks';
import {placeOnScreen} from './jarView';
import type {JarView} from './jarView';

interface JarBodyProps {
  view: JarView;
  pile: SharedValue<Pile>;
}

export const BODY = {x: 0, y: 0, width: JAR_WIDTH, height: JAR_HEIGHT};
/** In points: how far a tap may miss a note, or drift. */
const FINGERTIP = 12;

/** Lies over the jar's picture. It labels it for screen readers, and opens the loose note that is tapped. */
export function JarBody({view, pile}: JarBodyProps): React.JSX.Element {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const store = useDiaryStore();
  const count = useDiarySelector(state => state.index.tally.count);
  const tap = useTapGesture({
    testID: 'jar-tap',
    runOnJS: true,
    maxDistance: FINGERTIP,
    onActivate: ({x, y}) => {
      const {scale} = view;
      const note = touchedNote(
        pile.value,
        [x / scale, y / scale],
        FINGERTIP / scale,
      );
      const entry = store
        .getState()
        .index.newest.find(({id}) => id === note?.id);
      if (entry) {
        navigation.navigate('Day', {dayKey: entry.dayKey, noteId: entry.id});
      }
    },
  });
  return (
    <GestureDetector gesture={tap}>
      <View
        testID="jar"
        accessible
        role="img"
        aria-label={t('jar.label', {count})}
        style={[styles.body, placeOnScreen(view, BODY)]}
      />
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  body: {position: 'absolute'},
});
