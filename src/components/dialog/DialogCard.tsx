import React from 'react';
import {Pressable, ScrollView, StyleSheet, View} from 'react-native';
import type {Text} from 'react-native';
import styled from 'styled-components/native';
import {Label} from '../Label';
import {ClearLayer, Row} from '../layout';
import {TextButton} from '../TextButton';
import type {TextButtonProps} from '../TextButton';

export interface DialogProps extends React.PropsWithChildren {
  title: string;
  actions?: TextButtonProps[];
  /** Back, Escape or a tap outside. */
  onDismiss?(): void;
  /** Names a button that dismisses too. It comes before the actions. */
  dismissTitle?: string;
  /** For a body with a part that scrolls, under a title that stays. */
  hasOwnScroll?: boolean;
  testID?: string;
}

interface DialogCardProps extends DialogProps {
  ref: React.Ref<View>;
  headingRef: React.Ref<Text>;
}

export function DialogCard({
  ref,
  headingRef,
  title,
  actions = [],
  onDismiss,
  dismissTitle,
  hasOwnScroll,
  testID,
  children,
}: DialogCardProps): React.JSX.Element {
  const body = (
    <>
      <Label ref={headingRef} role="heading" $size={18} $bold>
        {title}
      </Label>
      {children}
    </>
  );
  return (
    <Shade>
      <Pressable
        testID="backdrop"
        accessible={false}
        tabIndex={-1}
        style={StyleSheet.absoluteFill}
        onPress={onDismiss}
      />
      <Card
        ref={ref}
        testID={testID}
        role="dialog"
        aria-modal
        aria-label={title}
        tabIndex={-1}
        onAccessibilityEscape={onDismiss}>
        {hasOwnScroll ? (
          <View style={[styles.body, styles.shrinking]}>{body}</View>
        ) : (
          <ScrollView
            alwaysBounceVertical={false}
            contentContainerStyle={styles.body}>
            {body}
          </ScrollView>
        )}
        <Actions $gap={4}>
          {onDismiss && dismissTitle && (
            <TextButton
              testID="dismiss"
              title={dismissTitle}
              onPress={onDismiss}
            />
          )}
          {actions.map(action => (
            <TextButton key={action.title} {...action} />
          ))}
        </Actions>
      </Card>
    </Shade>
  );
}

const WIDTH_SHARE = 0.9;
const WIDEST = 400;
const PADDING = 20;

export const dialogBodyWidth = (windowWidth: number): number =>
  Math.floor(Math.min(windowWidth * WIDTH_SHARE, WIDEST)) - 2 * PADDING;

const Shade = styled(ClearLayer)`
  align-items: center;
  justify-content: center;
  background-color: #00000088;
  pointer-events: auto;
`;

const Card = styled.View`
  width: ${WIDTH_SHARE * 100}%;
  max-width: ${WIDEST}px;
  max-height: 86%;
  border-radius: 10px;
  background-color: ${({theme}) => theme.dialog};
  outline-width: 0;
  outline-style: solid;
`;

const Actions = styled(Row)`
  flex-wrap: wrap;
  justify-content: flex-end;
  padding: 0 12px 12px;
`;

const styles = StyleSheet.create({
  body: {gap: 12, padding: PADDING, paddingBottom: 14},
  shrinking: {flexShrink: 1},
});
