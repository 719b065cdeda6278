import {render, screen} from '@testing-library/react-native';
import React from 'react';
import {StyleSheet, processColor} from 'react-native';
// eslint-disable-next-line @react-native/no-deep-imports
import processBackgroundImage from 'react-native/Libraries/StyleSheet/processBackgroundImage';
// eslint-disable-next-line @react-native/no-deep-imports
import processBoxShadow from 'react-native/Libraries/StyleSheet/processBoxShadow';
import {PAPERS} from '../../theme/papers';
import {PaperFace} from './PaperFace';

// A phone silently drops a gradient or a shadow that it can't parse.
test.each(PAPERS)(
  'a phone can parse the light and the shadow of $name',
  paper => {
    render(<PaperFace paper={paper} side={179} />);
    const style = StyleSheet.flatten(screen.root.props.style);
    const [{colorStops}] = processBackgroundImage(
      style.experimental_backgroundImage,
    );
    expect([colorStops[0].color, colorStops.at(-1).color]).toEqual(
      [paper.glue, paper.lifted].map(processColor),
    );
    expect(processBoxShadow(style.boxShadow)).toHaveLength(1);
  },
);

test.each(PAPERS)(
  'the grain and the curl of $name are bundled files',
  paper => {
    render(<PaperFace paper={paper} side={179} />);
    expect(
      screen.root
        .findAllByType('Image')
        .map(({props}) => props.source.testUri.split('/').pop()),
    ).toEqual(['grain.png', `curl-${paper.name}.png`]);
  },
);
