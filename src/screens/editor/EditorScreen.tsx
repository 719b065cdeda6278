import {usePreventRemove} from '@react-navigation/native';
import React, {useCallback, useEffect, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {
  Keyboard,
  KeyboardAvoidingView,
  useWindowDimensions,
} from 'react-native';
import styled from 'styled-components/native';
import {Confirmation} from '../../components/Confirmation';
import {SafeScreen} from '../../components/layout';
import type {RootScreenProps} from '../../navigation/types';
import {isEmptySheet} from '../../rules/note/note';
import {useDiaryDispatch, useDiarySelector} from '../../store/hooks';
import {discardDraft} from '../../store/thunks/draft';
import {keepDraft} from '../../store/thunks/keep';
import {EditorBar} from './EditorBar';
import {SheetAndTools} from './SheetAndTools';

/** In a window that is wide and low, the tools go beside the sheet. */
const SIDE_BY_SIDE = {minWidth: 560, maxHeight: 620, width: 840};

export function EditorScreen({
  navigation,
}: RootScreenProps<'Editor'>): React.JSX.Element {
  const {t} = useTranslation();
  const dispatch = useDiaryDispatch();
  const isOpen = useDiarySelector(state => state.draft.noteId !== null);
  // A closed draft counts as unchanged, so that the sheet doesn't blank while the screen fades.
  const draft = useDiarySelector(
    state => state.draft,
    (shown, next) => shown === next || next.noteId === null,
  );
  const isEmpty = isEmptySheet(draft);
  const isKeeping = useDiarySelector(state => state.session.keeping);
  const {width, height} = useWindowDimensions();
  const isSideBySide =
    width >= SIDE_BY_SIDE.minWidth && height <= SIDE_BY_SIDE.maxHeight;
  const [isAsking, setIsAsking] = useState(false);

  const keep = useCallback(() => dispatch(keepDraft()), [dispatch]);
  const cancel = useCallback(
    () => (isEmpty ? dispatch(discardDraft()) : setIsAsking(!isKeeping)),
    [dispatch, isEmpty, isKeeping],
  );
  usePreventRemove(isOpen, cancel);

  useEffect(() => {
    if (!isOpen) {
      Keyboard.dismiss();
      navigation.goBack();
    }
  }, [isOpen, navigation]);

  return (
    <SafeScreen style={isSideBySide && {maxWidth: SIDE_BY_SIDE.width}}>
      {/* Inside the safe area, or the home bar's inset would stay as a strip above the keys. */}
      <AboveKeyboard behavior="padding">
        <EditorBar
          canKeep={!isEmpty}
          isKeeping={isKeeping}
          onKeep={keep}
          onCancel={cancel}
        />
        <SheetAndTools content={draft} isSideBySide={isSideBySide} />
      </AboveKeyboard>
      {isAsking && (
        <Confirmation
          title={t('editor.discardTitle')}
          body={t('editor.discardBody')}
          action={t('editor.discard')}
          cancel={t('editor.keepWriting')}
          onCancel={() => setIsAsking(false)}
          onConfirm={() => {
            setIsAsking(false);
            dispatch(discardDraft());
          }}
        />
      )}
    </SafeScreen>
  );
}

const AboveKeyboard = styled(KeyboardAvoidingView)`
  flex: 1;
`;
