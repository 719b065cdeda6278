import {ColorMatrix, Image} from '@shopify/react-native-skia';
import type {SkImage} from '@shopify/react-native-skia';
import React from 'react';
import type {Paper} from '../../theme/papers';
import {inkMatrix} from './inkImage';
import {SMOOTH} from './SheetMarks';

interface InkProps {
  image: SkImage | null;
  paper: Paper;
}

export const Ink = ({image, paper}: InkProps): React.JSX.Element => (
  <Image
    image={image}
    x={0}
    y={0}
    width={1}
    height={1}
    fit="fill"
    sampling={SMOOTH}>
    <ColorMatrix matrix={inkMatrix(paper)} />
  </Image>
);
