import {useIsFocused, useNavigation} from '@react-navigation/native';
import React, {useMemo} from 'react';
import {useTranslation} from 'react-i18next';
import styled from 'styled-components/native';
import {Label} from '../../components/Label';
import {Expanded, TabScreen} from '../../components/layout';
import {Tappable} from '../../components/Tappable';
import {useBox} from '../../components/useBox';
import {LID} from '../../rules/jar/lid';
import {useDiaryDispatch, useDiarySelector} from '../../store/hooks';
import {openDraft} from '../../store/thunks/draft';
import {BODY, JarBody} from './JarBody';
import {JarCanvas} from './JarCanvas';
import {JarFooter} from './JarFooter';
import {JarHeading} from './JarHeading';
import {fitJar, placeOnScreen} from './jarView';
import {RediscoverCard} from './RediscoverCard';
import {useFoldTarget} from './useFoldTarget';
import {useJarContents} from './useJarContents';
import {useJarSensor} from './useJarSensor';
import {useLidMotion} from './useLidMotion';
import {useReduceMotion} from './useReduceMotion';
import {useRediscovery} from './useRediscovery';

const CHROME_HEIGHT = 200;
const LID_AND_NECK = {...LID, y: LID.y - 3, height: 24};

export function JarScreen(): React.JSX.Element {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const dispatch = useDiaryDispatch();
  const today = useDiarySelector(state => state.index.today);
  const count = useDiarySelector(state => state.index.tally.count);
  const isUncovered = useDiarySelector(
    state => !state.session.inBackground && state.transfer.step === 'idle',
  );
  const isFocused = useIsFocused();
  const reduceMotion = useReduceMotion();
  const [area, onLayout] = useBox(CHROME_HEIGHT);
  const view = useMemo(() => fitJar(area), [area]);
  const {pile, run, olderPapers, isAwaiting} = useJarContents(isFocused);
  const {rediscovery, draw, close} = useRediscovery(today);
  const areaRef = useFoldTarget(area, isFocused && !rediscovery);
  const lid = useLidMotion(isAwaiting && !reduceMotion, rediscovery !== null);

  useJarSensor({
    isOn: isFocused && isUncovered,
    movesNotes: !reduceMotion && count > 0,
    onShake: draw,
    pile,
    run,
  });

  function write(): void {
    dispatch(openDraft());
    navigation.navigate('Editor');
  }

  return (
    <TabScreen>
      <Expanded>
        <JarHeading />
        <Expanded ref={areaRef} collapsable={false} onLayout={onLayout} />
        <JarCanvas {...{view, pile, olderPapers, lid}} />
        <ButtonOverJar
          testID="lid"
          aria-label={t('jar.lid')}
          onPress={draw}
          onPressIn={() => lid.pressed.set(1)}
          onPressOut={() => lid.pressed.set(0)}
          style={placeOnScreen(view, LID_AND_NECK)}
        />
        <JarBody view={view} pile={pile} />
        {count === 0 && (
          <ButtonOverJar
            testID="first-note"
            onPress={write}
            style={placeOnScreen(view, BODY)}>
            <Invitation $size={18} $tone="accentText" $centred>
              {t('jar.empty')}
            </Invitation>
          </ButtonOverJar>
        )}
        <JarFooter onWrite={write} />
      </Expanded>
      {rediscovery && (
        <RediscoverCard
          rediscovery={rediscovery}
          today={today}
          onAnother={draw}
          onClose={close}
        />
      )}
    </TabScreen>
  );
}

const ButtonOverJar = styled(Tappable)`
  position: absolute;
`;

const Invitation = styled(Label)`
  padding: 24px;
`;
