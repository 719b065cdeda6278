import {Dialog} from '@rneui/themed';
import React from 'react';
import {ScrollView, StyleSheet} from 'react-native';
import styled, {useTheme} from 'styled-components/native';
import {Label} from './Label';
import {Row} from './layout';
import {TextButton} from './TextButton';
import type {TextButtonProps} from './TextButton';

export interface PromptProps extends React.PropsWithChildren {
  title: string;
  actions?: TextButtonProps[];
  /** Back, Escape or a tap outside. */
  onDismiss?(): void;
  /** Names a button that dismisses too. It comes before the actions. */
  dismissTitle?: string;
  testID?: string;
}

const UNFOCUSABLE = {accessible: false, tabIndex: -1} as const;

/** The app's one dialog. It is open for as long as it is mounted. */
export function Prompt({
  title,
  actions = [],
  onDismiss,
  dismissTitle,
  testID,
  children,
}: PromptProps): React.JSX.Element {
  const theme = useTheme();
  return (
    <Dialog
      isVisible
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={title}
      onBackdropPress={onDismiss}
      pressableProps={UNFOCUSABLE}
      backdropStyle={styles.backdrop}
      overlayStyle={[styles.dialog, {backgroundColor: theme.dialog}]}>
      <Inside testID={testID}>
        <ScrollView contentContainerStyle={styles.body}>
          <Label role="heading" $size={18} $bold>
            {title}
          </Label>
          {children}
        </ScrollView>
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
      </Inside>
    </Dialog>
  );
}

export const PROMPT_WIDTH_SHARE = 0.9;
export const WIDEST_PROMPT = 400;
export const PROMPT_PADDING = 20;

const Inside = styled.View`
  flex-shrink: 1;
`;

const Actions = styled(Row)`
  flex-wrap: wrap;
  justify-content: flex-end;
  padding: 0 12px 12px;
`;

const styles = StyleSheet.create({
  backdrop: {backgroundColor: '#00000088'},
  dialog: {
    width: `${PROMPT_WIDTH_SHARE * 100}%`,
    maxWidth: WIDEST_PROMPT,
    maxHeight: '88%',
    padding: 0,
    borderRadius: 10,
  },
  body: {gap: 12, padding: PROMPT_PADDING, paddingBottom: 14},
});
