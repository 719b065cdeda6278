import React, {useRef, useState} from 'react';
import {useTranslation} from 'react-i18next';
import type {ViewStyle} from 'react-native';
import {GestureDetector, usePanGesture} from 'react-native-gesture-handler';
import styled from 'styled-components/native';
import {Row} from '../../components/layout';
import {Tappable} from '../../components/Tappable';
import {TextButton} from '../../components/TextButton';
import {
  PATTERN_SIDE,
  columnOf,
  dotAt,
  extendPattern,
  rowOf,
} from '../../rules/lock/lockCode';
import type {PadProps} from './PasscodePad';

const CELL = 92;
const GRID = CELL * PATTERN_SIDE;
const LINE_WIDTH = 4;

function lineBetween(from: number, to: number): ViewStyle {
  const across = (columnOf(to) - columnOf(from)) * CELL;
  const down = (rowOf(to) - rowOf(from)) * CELL;
  const width = Math.hypot(across, down);
  return {
    width,
    left: (columnOf(from) + 0.5) * CELL + (across - width) / 2,
    top: (rowOf(from) + 0.5) * CELL + (down - LINE_WIDTH) / 2,
    transform: [{rotate: `${Math.atan2(down, across)}rad`}],
  };
}

/** Drawn in one stroke, or tapped dot by dot and ended with OK. */
export function PatternPad({disabled, onEnter}: PadProps): React.JSX.Element {
  const {t} = useTranslation();
  const [pattern, setPattern] = useState<number[]>([]);
  // Gesture events can come faster than renders, so they work on the ref.
  const latest = useRef(pattern);
  const start = useRef({x: 0, y: 0});

  function update(next: number[]): void {
    latest.current = next;
    setPattern(next);
  }

  function reach({x, y}: {x: number; y: number}): void {
    const dot = dotAt(x / GRID, y / GRID);
    if (dot !== null) {
      update(extendPattern(latest.current, dot));
    }
  }

  function enter(): void {
    const code = latest.current.join('');
    update([]);
    if (code !== '') {
      onEnter(code);
    }
  }

  const stroke = usePanGesture({
    testID: 'pattern-stroke',
    runOnJS: true,
    enabled: !disabled,
    minDistance: 6,
    maxPointers: 1,
    onBegin: ({x, y}) => {
      start.current = {x, y};
    },
    onActivate: touch => {
      update([]);
      reach(start.current);
      reach(touch);
    },
    onUpdate: reach,
    onDeactivate: ({canceled}) => (canceled ? update([]) : enter()),
  });

  const isIdle = disabled || pattern.length === 0;
  return (
    <>
      <GestureDetector gesture={stroke}>
        <Grid testID="pattern-grid" collapsable={false}>
          {pattern.slice(1).map((dot, i) => (
            <Line key={dot} style={lineBetween(pattern[i], dot)} />
          ))}
          {Array.from({length: PATTERN_SIDE ** 2}, (_, dot) => (
            <Cell
              key={dot}
              testID={`pattern-${dot}`}
              role="checkbox"
              aria-label={t('pattern.dot', {
                row: rowOf(dot) + 1,
                column: columnOf(dot) + 1,
              })}
              aria-checked={pattern.includes(dot)}
              disabled={disabled}
              onPress={() => update(extendPattern(latest.current, dot))}>
              <Dot $isUsed={pattern.includes(dot)} />
            </Cell>
          ))}
        </Grid>
      </GestureDetector>
      <Row $gap={48}>
        <TextButton
          title={t('pattern.clear')}
          disabled={isIdle}
          onPress={() => update([])}
        />
        <TextButton
          testID="key-ok"
          title={t('ok')}
          disabled={isIdle}
          onPress={enter}
        />
      </Row>
    </>
  );
}

const Grid = styled(Row)`
  flex-wrap: wrap;
  width: ${GRID}px;
`;

const Cell = styled(Tappable)`
  width: 33.3%;
  height: ${CELL}px;
`;

const Dot = styled.View<{$isUsed: boolean}>`
  border-width: ${({$isUsed}) => ($isUsed ? 13 : 8)}px;
  border-radius: 13px;
  border-color: ${({theme, $isUsed}) =>
    $isUsed ? theme.accentText : theme.secondText};
`;

const Line = styled.View`
  position: absolute;
  border-top-width: ${LINE_WIDTH}px;
  border-color: ${({theme}) => theme.accentText};
`;
