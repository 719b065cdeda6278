import {Canvas} from '@shopify/react-native-skia';
import React, {memo} from 'react';
import type {Stroke} from '../../types/note';
import {Film} from '../layout';
import {useInkImage} from './inkImage';
import {SheetMarks} from './SheetMarks';

type MarksProps = Omit<React.ComponentProps<typeof SheetMarks>, 'ink'> & {
  drawing: Stroke[];
};

export const Marks = memo(({drawing, ...rest}: MarksProps) => {
  const ink = useInkImage(drawing, rest.paper);
  return (
    <Film>
      <Canvas style={{width: rest.side, height: rest.side}}>
        <SheetMarks {...rest} ink={ink} />
      </Canvas>
    </Film>
  );
});
