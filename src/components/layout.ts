import {SafeAreaView} from 'react-native-safe-area-context';
import styled from 'styled-components/native';
import {WIDEST_CONTENT} from '../theme/tokens';

export const SafeScreen = styled(SafeAreaView)`
  flex: 1;
  width: 100%;
  max-width: ${WIDEST_CONTENT}px;
  align-self: center;
`;

/** The tab bar keeps clear of the home bar itself. */
export const TabScreen = styled(SafeScreen).attrs({
  edges: ['top', 'left', 'right'],
})``;

const gap = ({$gap}: {$gap?: number}): string =>
  $gap === undefined ? '' : `gap: ${$gap}px;`;

export const Row = styled.View<{$gap?: number}>`
  flex-direction: row;
  align-items: center;
  ${gap}
`;

export const Column = styled.View<{$gap?: number}>`
  ${gap}
`;

export const Expanded = styled.View`
  flex: 1;
`;

export const Centred = styled.View`
  flex-grow: 1;
  align-items: center;
  justify-content: center;
  gap: 12px;
  padding: 16px;
`;

/** Lies over all of its parent and lets touches through. */
export const ClearLayer = styled.View`
  position: absolute;
  top: 0;
  right: 0;
  bottom: 0;
  left: 0;
  pointer-events: none;
`;
