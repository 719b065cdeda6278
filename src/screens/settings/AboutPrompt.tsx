import React from 'react';
import {useTranslation} from 'react-i18next';
import {version} from '../../../package.json';
import licences from '../../assets/licences.json';
import {Label} from '../../components/Label';
import {Column} from '../../components/layout';
import {Prompt} from '../../components/Prompt';

export function AboutPrompt({onClose}: {onClose(): void}): React.JSX.Element {
  const {t} = useTranslation();
  return (
    <Prompt
      testID="about-card"
      title={t('appName')}
      onDismiss={onClose}
      dismissTitle={t('close')}>
      <Label $tone="secondText">{t('about.version', {version})}</Label>
      <Label>{t('about.privacy')}</Label>
      <Label>{t('about.leaving')}</Label>
      <Label>{t('about.deleting')}</Label>
      <Label role="heading" $bold>
        {t('about.licences')}
      </Label>
      {licences.map(({title, text}) => (
        <Column key={title} $gap={4} tabIndex={0}>
          <Label $size={14} $bold>
            {title}
          </Label>
          <Label $size={12} $tone="secondText">
            {text}
          </Label>
        </Column>
      ))}
    </Prompt>
  );
}
