import React from 'react';
import {useTranslation} from 'react-i18next';
import {Label} from './Label';
import {Prompt} from './Prompt';

interface ConfirmationProps extends React.PropsWithChildren {
  title: string;
  body: string;
  action: string;
  onConfirm(): void;
  onCancel(): void;
  cancel?: string;
}

/** Asks before something is destroyed. */
export function Confirmation({
  title,
  body,
  action,
  cancel,
  onConfirm,
  onCancel,
  children,
}: ConfirmationProps): React.JSX.Element {
  const {t} = useTranslation();
  return (
    <Prompt
      title={title}
      onDismiss={onCancel}
      dismissTitle={cancel ?? t('cancel')}
      actions={[
        {title: action, testID: 'confirm', kind: 'danger', onPress: onConfirm},
      ]}>
      {children}
      <Label $tone="secondText">{body}</Label>
    </Prompt>
  );
}
