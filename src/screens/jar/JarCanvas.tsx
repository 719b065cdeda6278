import {Canvas, Group} from '@shopify/react-native-skia';
import React, {memo} from 'react';
import type {DimensionValue} from 'react-native';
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

type LayerProps<Part extends keyof JarCanvasProps> = Pick<
  JarCanvasProps,
  'view' | Part
>;

/** The open lid reaches this far down the jar. */
const LID_REACH = 52;

/** Each part has a canvas of its own, so that one in motion doesn't draw the others again. */
const Layer = ({
  view,
  height = '100%',
  children,
}: React.PropsWithChildren<{
  view: JarView;
  height?: DimensionValue;
}>): React.JSX.Element => (
  <ClearLayer>
    <Canvas style={{height}}>
      <Group transform={jarTransform(view)}>{children}</Group>
    </Canvas>
  </ClearLayer>
);

const GlassLayer = memo(({view, olderPapers}: LayerProps<'olderPapers'>) => {
  const tokens = useTheme();
  return (
    <Layer view={view}>
      <GlassBody tokens={tokens} />
      <OlderNotes papers={olderPapers} />
      <NeckRings tokens={tokens} />
    </Layer>
  );
});

const PileLayer = memo(({view, pile}: LayerProps<'pile'>) => (
  <Layer view={view}>
    <LooseNotes pile={pile} />
    <FrontShine tokens={useTheme()} />
  </Layer>
));

const LidLayer = memo(({view, lid}: LayerProps<'lid'>) => (
  <Layer view={view} height={Math.ceil(view.y + LID_REACH * view.scale)}>
    <Lid tokens={useTheme()} motion={lid} />
  </Layer>
));

export const JarCanvas = memo(
  ({view, pile, olderPapers, lid}: JarCanvasProps) => (
    <>
      <GlassLayer view={view} olderPapers={olderPapers} />
      <PileLayer view={view} pile={pile} />
      <LidLayer view={view} lid={lid} />
    </>
  ),
);
