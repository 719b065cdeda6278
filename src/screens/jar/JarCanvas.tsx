import {Canvas, Group} from '@shopify/react-native-skia';
import React, {memo} from 'react';
import type {SharedValue} from 'react-native-reanimated';
import {useTheme} from 'styled-components/native';
import {ClearLayer} from '../../components/layout';
import type {Pile} from '../../rules/jar/pile';
import {FrontShine, GlassBody, NeckRings} from './Glass';
import {jarTransform} from './jarView';
import type {JarView} from './jarView';
import {Lid} from './Lid';
import type {LidMotion} from './useLidMotion';
import {LooseNotes} from './LooseNotes';
import {OlderNotes} from './OlderNotes';

interface JarCanvasProps {
  view: JarView;
  pile: SharedValue<Pile>;
  /** How many notes of the fill are on each paper. */
  olderPapers: number[];
  lid: LidMotion;
}

const Layer = ({
  view,
  children,
}: React.PropsWithChildren<{view: JarView}>): React.JSX.Element => (
  <ClearLayer>
    <Canvas style={CANVAS}>
      <Group transform={jarTransform(view)}>{children}</Group>
    </Canvas>
  </ClearLayer>
);

/** On a canvas of its own, so that a frame of moving notes doesn't draw it again. */
const StillLayer = memo(
  ({view, olderPapers}: Pick<JarCanvasProps, 'view' | 'olderPapers'>) => {
    const tokens = useTheme();
    return (
      <Layer view={view}>
        <GlassBody tokens={tokens} />
        <OlderNotes papers={olderPapers} />
        <NeckRings tokens={tokens} />
      </Layer>
    );
  },
);

export const JarCanvas = memo(
  ({view, pile, olderPapers, lid}: JarCanvasProps) => {
    const tokens = useTheme();
    return (
      <>
        <StillLayer view={view} olderPapers={olderPapers} />
        <Layer view={view}>
          <LooseNotes pile={pile} />
          <FrontShine tokens={tokens} />
          <Lid tokens={tokens} motion={lid} />
        </Layer>
      </>
    );
  },
);

const CANVAS = {flex: 1};
