import React from 'react';
import {useTranslation} from 'react-i18next';
import {Keyboard, View} from 'react-native';
import styled from 'styled-components/native';
import {IconButton} from '../../components/IconButton';
import {Row} from '../../components/layout';
import type {SheetContent} from '../../types/note';
import type {EditorLayout} from './editorLayout';
import {ModeSwitch} from './ModeSwitch';
import type {Mode} from './ModeSwitch';
import {PaperRow} from './PaperRow';
import {CharacterCount, SheetCaption} from './SheetCaption';

interface SheetControlsProps {
  content: SheetContent;
  layout: EditorLayout;
  mode: Mode;
  isKeyboardUp: boolean;
  onChooseMode(mode: Mode): void;
}

/** What stays in reach in every mode. Where room is tight, the counter moves beside the modes. */
export function SheetControls({
  content,
  layout: {isTight, air, rowWidth, gridWidth},
  mode,
  isKeyboardUp,
  onChooseMode,
}: SheetControlsProps): React.JSX.Element {
  const {t} = useTranslation();
  return (
    <>
      {!isTight && (
        <View style={{width: rowWidth}}>
          <SheetCaption content={content} />
        </View>
      )}
      <View style={{width: gridWidth}}>
        <PaperRow chosen={content.paperColor} />
      </View>
      <Modes style={{width: rowWidth, marginTop: air}}>
        <ModeSwitch
          actsOnce={isKeyboardUp}
          chosen={mode}
          onChoose={onChooseMode}
        />
        <Row>
          {isTight && <CharacterCount text={content.text} />}
          {isKeyboardUp && (
            // The keyboard covers the fonts, and Return only starts a line.
            <IconButton
              icon="keyboard-hide"
              actsOnce
              label={t('editor.hideKeyboard')}
              onPress={Keyboard.dismiss}
            />
          )}
        </Row>
      </Modes>
    </>
  );
}

const Modes = styled(Row)`
  flex-wrap: wrap;
  justify-content: flex-end;
  padding: 4px 0 6px;
`;
