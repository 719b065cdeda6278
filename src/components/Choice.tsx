import styled from 'styled-components/native';
import {Tappable} from './Tappable';

/** One option of several. The chosen one has a ring, so that what it holds keeps its colour. */
export const Choice = styled(Tappable).attrs(({role}) => ({
  role: role ?? 'radio',
}))`
  border-radius: 8px;
  border-width: 2px;
  border-color: ${props =>
    props['aria-checked'] ? props.theme.accentText : 'transparent'};
  background-color: ${({theme}) => theme.card};
`;
