import {useIsFocused} from '@react-navigation/native';
import React, {useMemo} from 'react';
import {useTranslation} from 'react-i18next';
import styled from 'styled-components/native';
import {Label} from '../../components/Label';
import {Fill, TabPage} from '../../components/layout';
import {Tappable} from '../../components/Tappable';
import {useBox} from '../../components/useBox';
import {useDateLabels} from '../../i18n/useDateLabels';
import {JAR_HEIGHT, JAR_WIDTH} from '../../rules/jar/jar';
import {useDiarySelector} from '../../store/hooks';
import {FadingSheet} from './FadingSheet';
import {JarCanvas} from './JarCanvas';
import {JarFooter} from './JarFooter';
import {fitJar, placeOnScreen} from './jarView';
import {LID} from './Lid';
import {RediscoverCard} from './RediscoverCard';
import {useJarContents} from './useJarContents';
import {useJarSensor} from './useJarSensor';
import {useReduceMotion} from './useReduceMotion';
import {useRediscovery} from './useRediscovery';

const CHROME_HEIGHT = 200;
const BODY = {x: 0, y: 0, width: JAR_WIDTH, height: JAR_HEIGHT};
const LID_AND_NECK = {...LID, y: LID.y - 3, height: 24};

export function JarScreen(): React.JSX.Element {
  const {t} = useTranslation();
  const dates = useDateLabels();
  const today = useDiarySelector(state => state.diary.today);
  const todayCount = useDiarySelector(state => state.diary.todayCount);
  const count = useDiarySelector(state => state.diary.tally.count);
  const isUncovered = useDiarySelector(
    state => !state.session.inBackground && state.transfer.step === 'idle',
  );
  const isFocused = useIsFocused();
  const reduceMotion = useReduceMotion();
  const [stage, onLayout] = useBox(CHROME_HEIGHT);
  const view = useMemo(() => fitJar(stage), [stage]);
  const {run, ...contents} = useJarContents(isFocused, reduceMotion);
  const {find, draw, close} = useRediscovery();

  useJarSensor({
    isOn: isFocused && isUncovered,
    movesNotes: !reduceMotion && count > 0,
    onShake: draw,
    pile: contents.pile,
    run,
  });

  return (
    <TabPage>
      <Fill>
        <Heading>
          <Label role="heading" $size={22} $bold $centred>
            {dates.day(today, 'day')}
          </Label>
          <Label testID="today-count" $size={14} $tone="secondText" $centred>
            {t('jar.today', {count: todayCount})}
          </Label>
        </Heading>
        <Fill onLayout={onLayout} />
        <JarCanvas {...contents} view={view} isLidOpen={find !== null} />
        <LidButton
          testID="lid"
          aria-label={t('jar.lid')}
          onPress={draw}
          style={placeOnScreen(view, LID_AND_NECK)}
        />
        <OverJar
          testID="jar"
          accessible
          role="img"
          aria-label={t('jar.label', {count})}
          style={placeOnScreen(view, BODY)}
        />
        {count === 0 && (
          <OverJar style={placeOnScreen(view, BODY)}>
            <Label $size={18} $tone="secondText" $centred>
              {t('jar.empty')}
            </Label>
          </OverJar>
        )}
        {contents.folding && (
          <FadingSheet
            note={contents.folding}
            progress={contents.foldProgress}
            view={view}
          />
        )}
        <JarFooter hasNotes={count > 0} />
      </Fill>
      {find && (
        <RediscoverCard
          find={find}
          today={today}
          onAnother={draw}
          onClose={close}
        />
      )}
    </TabPage>
  );
}

const Heading = styled.View`
  gap: 2px;
  padding: 18px 16px 0;
`;

const LidButton = styled(Tappable)`
  position: absolute;
`;

const OverJar = styled.View`
  position: absolute;
  justify-content: center;
  padding: 24px;
`;
