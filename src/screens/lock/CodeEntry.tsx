import React, {useEffect, useRef, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {ScrollView, StyleSheet, View, useWindowDimensions} from 'react-native';
import styled from 'styled-components/native';
import {Glyph} from '../../components/Glyph';
import {Label} from '../../components/Label';
import {useAnnouncement} from '../../components/useAnnouncement';
import {useIsLargeText} from '../../components/useIsLargeText';
import {SHORTEST_CODE} from '../../rules/lock/lockCode';
import {useDiarySelector} from '../../store/hooks';
import type {CodeKind} from '../../types/settings';
import {PasscodePad} from './PasscodePad';
import type {PadProps} from './PasscodePad';
import {PatternPad} from './PatternPad';

interface CodeEntryProps
  extends Omit<PadProps, 'onOverflow'>,
    React.PropsWithChildren {
  kind: CodeKind;
  title: string;
  problem?: string;
  /** The problem changes every second, and is spoken only the first time. */
  isCountdown?: boolean;
}

const SMALL_PHONE_HEIGHT = 640;

export function CodeEntry({
  kind,
  title,
  problem,
  isCountdown,
  disabled,
  onEnter,
  children,
}: CodeEntryProps): React.JSX.Element {
  const {t} = useTranslation();
  const [slip, setSlip] = useState<'pattern.short' | 'passcode.long'>();
  const {height} = useWindowDimensions();
  const isLargeText = useIsLargeText();
  const inBackground = useDiarySelector(state => state.session.inBackground);
  const screen = useRef<ScrollView>(null);
  const message = slip ? t(slip) : problem;
  const [firstCount, setFirstCount] = useState<string>();
  if (Boolean(isCountdown) !== Boolean(firstCount)) {
    setFirstCount(isCountdown ? message : undefined);
  }
  const spoken = firstCount ?? message;
  const alert = useAnnouncement(spoken, 'alert');
  const Pad = kind === 'passcode' ? PasscodePad : PatternPad;

  useEffect(() => {
    if (message) {
      screen.current?.scrollTo({y: 0, animated: false});
    }
  }, [message]);

  useEffect(() => setSlip(undefined), [inBackground]);

  // A pattern with too few dots doesn't count as an attempt.
  function enter(code: string): void {
    setSlip(code.length < SHORTEST_CODE ? 'pattern.short' : undefined);
    if (code.length >= SHORTEST_CODE) {
      onEnter(code);
    }
  }

  // The words take the room that the pad leaves, so a message moves no key unless it needs more.
  return (
    <ScrollView
      ref={screen}
      alwaysBounceVertical={false}
      contentContainerStyle={[
        styles.content,
        {paddingBottom: Math.max(12, (height - SMALL_PHONE_HEIGHT) / 2)},
      ]}>
      <View style={styles.words}>
        {!isLargeText && <Glyph name="lock-outline" size={32} />}
        <Label role="heading" $size={18} $bold $centred>
          {title}
        </Label>
        <Problem
          testID="code-problem"
          {...(spoken === message && alert)}
          $size={14}
          $tone="danger"
          $centred>
          {message}
        </Problem>
      </View>
      <Pad
        // Leaving the app empties it, or someone else could tap OK on the right code.
        key={String(inBackground)}
        disabled={disabled}
        onEnter={enter}
        onOverflow={overflows =>
          setSlip(overflows ? 'passcode.long' : undefined)
        }
      />
      {children}
    </ScrollView>
  );
}

const Problem = styled(Label)`
  min-height: 20px;
`;

const styles = StyleSheet.create({
  content: {flexGrow: 1, alignItems: 'center', gap: 12},
  words: {
    alignSelf: 'stretch',
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'flex-end',
    gap: 12,
    paddingHorizontal: 16,
  },
});
