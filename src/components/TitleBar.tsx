import React from 'react';
import {useTranslation} from 'react-i18next';
import styled from 'styled-components/native';
import {IconButton} from './IconButton';
import {Label} from './Label';
import {Row} from './layout';

interface TitleBarProps extends React.PropsWithChildren {
  title: string;
  onBack(): void;
}

export function TitleBar({
  title,
  onBack,
  children,
}: TitleBarProps): React.JSX.Element {
  const {t} = useTranslation();
  return (
    <Bar $gap={4}>
      <IconButton
        testID="back"
        icon="arrow-back"
        label={t('back')}
        onPress={onBack}
      />
      <Title role="heading" $size={18} $bold>
        {title}
      </Title>
      {children}
    </Bar>
  );
}

const Bar = styled(Row)`
  padding: 6px;
`;

const Title = styled(Label)`
  flex: 1;
`;
