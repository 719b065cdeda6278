import styled from 'styled-components/native';
import type {Paper} from '../theme/papers';

/** A paper's sheet colour in small. Its edge carries it on light surfaces, its fill on dark ones. */
export const PaperChip = styled.View<{$paper: Paper; $size: number}>`
  width: ${({$size}) => $size}px;
  height: ${({$size}) => $size}px;
  align-items: center;
  justify-content: center;
  border-radius: 3px;
  border-bottom-right-radius: ${({$size}) => $size / 3}px;
  border-width: 1.5px;
  border-color: ${({$paper}) => $paper.edge};
  background-color: ${({$paper}) => $paper.sheet};
`;
