import React, {useRef, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {ScrollView, StyleSheet, useWindowDimensions} from 'react-native';
import styled from 'styled-components/native';
import {Glyph} from '../../components/Glyph';
import {Label} from '../../components/Label';
import {SHORTEST_CODE} from '../../rules/lock/lockCode';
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
}

const SMALL_PHONE_HEIGHT = 640;

export function CodeEntry({
  kind,
  title,
  problem,
  disabled,
  onEnter,
  children,
}: CodeEntryProps): React.JSX.Element {
  const {t} = useTranslation();
  const [slip, setSlip] = useState<'pattern.short' | 'passcode.long'>();
  const {height} = useWindowDimensions();
  const words = useRef<ScrollView>(null);
  const Pad = kind === 'passcode' ? PasscodePad : PatternPad;

  // A slip of the finger is no attempt.
  function enter(code: string): void {
    setSlip(code.length < SHORTEST_CODE ? 'pattern.short' : undefined);
    if (code.length >= SHORTEST_CODE) {
      onEnter(code);
    }
  }

  // The words take the room that the pad leaves, and scroll there, so no message moves a key.
  return (
    <ScrollView
      alwaysBounceVertical={false}
      contentContainerStyle={[
        styles.content,
        {paddingBottom: Math.max(12, (height - SMALL_PHONE_HEIGHT) / 2)},
      ]}>
      <ScrollView
        ref={words}
        nestedScrollEnabled
        alwaysBounceVertical={false}
        style={styles.wordsRoom}
        contentContainerStyle={styles.words}
        onContentSizeChange={() =>
          words.current?.scrollToEnd({animated: false})
        }>
        <Glyph name="lock-outline" size={32} />
        <Label role="heading" $size={18} $bold $centred>
          {title}
        </Label>
        <Problem
          testID="code-problem"
          role="alert"
          aria-live="polite"
          $size={14}
          $tone="danger"
          $centred>
          {slip ? t(slip) : problem}
        </Problem>
      </ScrollView>
      <Pad
        disabled={disabled}
        onEnter={enter}
        onOverflow={() => setSlip('passcode.long')}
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
  wordsRoom: {alignSelf: 'stretch', flexGrow: 1, height: 100},
  words: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'flex-end',
    gap: 12,
    paddingHorizontal: 16,
  },
});
