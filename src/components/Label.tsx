import styled from 'styled-components/native';

export type Tone =
  | 'text'
  | 'secondText'
  | 'accentText'
  | 'danger'
  | 'onAccent'
  | 'onToast';

interface LabelProps {
  $size?: 12 | 14 | 16 | 18 | 22;
  $tone?: Tone;
  $bold?: boolean;
  $centred?: boolean;
}

export const Label = styled.Text.attrs({
  lineBreakStrategyIOS: 'hangul-word',
})<LabelProps>`
  color: ${({theme, $tone = 'text'}) => theme[$tone]};
  font-size: ${({$size = 16}) => $size}px;
  font-weight: ${({$bold}) => ($bold ? 'bold' : 'normal')};
  text-align: ${({$centred}) => ($centred ? 'center' : 'left')};
  flex-shrink: 1;
`;
