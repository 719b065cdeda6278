import styled from 'styled-components/native';
import type {Paper} from '../theme/papers';

export const DOT_SIZE = 11;

/** For cards only: the saturated colours are tuned against them. */
export const PaperDot = styled.View<{$paper: Paper}>`
  width: ${DOT_SIZE}px;
  height: ${DOT_SIZE}px;
  border-radius: ${DOT_SIZE / 2}px;
  border-width: ${({theme}) => (theme.dark ? 0 : 1)}px;
  border-color: ${({$paper}) => $paper.edge};
  background-color: ${({$paper}) => $paper.dot};
`;
