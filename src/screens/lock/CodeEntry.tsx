import React, {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {ScrollView, StyleSheet} from 'react-native';
import styled from 'styled-components/native';
import {Glyph} from '../../components/Glyph';
import {Label} from '../../components/Label';
import {Centred} from '../../components/layout';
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
  const Pad = kind === 'passcode' ? PasscodePad : PatternPad;

  // A slip of the finger is no attempt.
  function enter(code: string): void {
    setSlip(code.length < SHORTEST_CODE ? 'pattern.short' : undefined);
    if (code.length >= SHORTEST_CODE) {
      onEnter(code);
    }
  }

  return (
    <ScrollView
      alwaysBounceVertical={false}
      contentContainerStyle={styles.content}>
      <Centred>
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
        <Pad
          disabled={disabled}
          onEnter={enter}
          onOverflow={() => setSlip('passcode.long')}
        />
        {children}
      </Centred>
    </ScrollView>
  );
}

const Problem = styled(Label)`
  min-height: 20px;
  flex-shrink: 0;
`;

const styles = StyleSheet.create({
  content: {flexGrow: 1},
});
