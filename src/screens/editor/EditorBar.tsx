import React, {memo, useEffect, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {ActivityIndicator} from 'react-native';
import styled, {useTheme} from 'styled-components/native';
import {IconButton} from '../../components/IconButton';
import {StatusLabel} from '../../components/StatusLabel';
import {Row} from '../../components/layout';
import {TextButton} from '../../components/TextButton';
import {useDateLabels} from '../../i18n/useDateLabels';
import {useDiarySelector} from '../../store/hooks';
import {LARGE_TEXT, useIsLargeText} from '../../components/useIsLargeText';

interface EditorBarProps {
  canKeep: boolean;
  isKeeping: boolean;
  onKeep(): void;
  onCancel(): void;
}

/** A save that takes less than this many milliseconds needs no sign. */
const PROMPT_SAVE = 200;

function useIsSlow(isKeeping: boolean): boolean {
  const [isSlow, setIsSlow] = useState(false);
  useEffect(() => {
    const timer = isKeeping
      ? setTimeout(() => setIsSlow(true), PROMPT_SAVE)
      : undefined;
    return () => {
      clearTimeout(timer);
      setIsSlow(false);
    };
  }, [isKeeping]);
  return isSlow;
}

export const EditorBar = memo(
  ({canKeep, isKeeping, onKeep, onCancel}: EditorBarProps) => {
    const {t} = useTranslation();
    const theme = useTheme();
    const dates = useDateLabels();
    const today = useDiarySelector(state => state.index.today);
    const isSlow = useIsSlow(isKeeping);
    const cancel = {testID: 'cancel', disabled: isKeeping, onPress: onCancel};
    return (
      <Bar $gap={4}>
        {useIsLargeText() ? (
          <IconButton {...cancel} icon="close" label={t('cancel')} />
        ) : (
          <TextButton {...cancel} title={t('cancel')} />
        )}
        <Title $gap={8}>
          {isSlow && <ActivityIndicator aria-hidden color={theme.accentText} />}
          <StatusLabel
            role="heading"
            $bold
            $centred
            numberOfLines={2}
            maxFontSizeMultiplier={LARGE_TEXT}>
            {isSlow ? t('editor.keeping') : dates.day(today, 'day')}
          </StatusLabel>
        </Title>
        <TextButton
          testID="keep"
          kind="primary"
          title={t('editor.keep')}
          disabled={!canKeep || isSlow}
          onPress={onKeep}
        />
      </Bar>
    );
  },
);

const Bar = styled(Row)`
  padding: 6px 16px 6px 4px;
`;

const Title = styled(Row)`
  flex: 1;
  justify-content: center;
`;
