import {
  Canvas,
  FilterMode,
  Group,
  Image,
  MipmapMode,
} from '@shopify/react-native-skia';
import type {SkImage} from '@shopify/react-native-skia';
import React from 'react';
import {ClearLayer} from '../layout';

const SMOOTH = {filter: FilterMode.Linear, mipmap: MipmapMode.Linear};

/** A clear canvas over the paper and the text, so that erasing takes ink only. Its unit is the sheet's side. */
export const SheetMarks = ({
  side,
  children,
}: React.PropsWithChildren<{side: number}>): React.JSX.Element => (
  <ClearLayer>
    {/* In an iPhone's default P3, the ink's colour matrix would mix the wrong colours. */}
    <Canvas colorSpace="srgb" style={{width: side, height: side}}>
      <Group transform={[{scale: side}]}>{children}</Group>
    </Canvas>
  </ClearLayer>
);

/** An image that fills the sheet. Its children are filters. */
export const SheetImage = (
  props: React.PropsWithChildren<{image: SkImage | null}>,
): React.JSX.Element => (
  <Image
    {...props}
    x={0}
    y={0}
    width={1}
    height={1}
    fit="fill"
    sampling={SMOOTH}
  />
);
