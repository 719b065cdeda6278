import {Card} from '@rneui/themed';
import React from 'react';
import {StyleSheet} from 'react-native';
import styled from 'styled-components/native';
import {Label} from '../../components/Label';

interface SectionProps extends React.PropsWithChildren {
  title: string;
  /** A remark under the rows. */
  note?: string;
}

export const Section = ({
  title,
  note,
  children,
}: SectionProps): React.JSX.Element => (
  <Card containerStyle={styles.card}>
    <Inset role="heading" $bold>
      {title}
    </Inset>
    {children}
    {note && (
      <Inset $size={12} $tone="secondText">
        {note}
      </Inset>
    )}
  </Card>
);

const Inset = styled(Label)`
  padding: 10px 15px;
`;

const styles = StyleSheet.create({
  card: {paddingHorizontal: 0, paddingVertical: 5},
});
