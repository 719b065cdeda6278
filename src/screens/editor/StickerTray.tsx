import {Canvas} from '@shopify/react-native-skia';
import React, {memo} from 'react';
import {useTranslation} from 'react-i18next';
import {Pressable, ScrollView, StyleSheet, View} from 'react-native';
import {useTheme} from 'styled-components/native';
import {ClearLayer, Row} from '../../components/layout';
import {Sticker} from '../../components/sheet/Sticker';
import {STICKER_IDS} from '../../components/sheet/stickerArt';
import {inBatches} from '../../rules/lists';
import {STICKER_SIZE} from '../../rules/note/sticker';
import {TOUCH_TARGET} from '../../theme/tokens';

interface StickerTrayProps {
  width: number;
  isOneRow: boolean;
  onPick(stickerId: string): void;
}

const COLUMNS = 8;
const PICTURE_SIZE = 33;
/** Rows of its own, since Yoga's rounding wraps a full row early on some screens. */
const ROWS = inBatches(STICKER_IDS, COLUMNS);
const ONE_ROW = [STICKER_IDS];
/** Half a sticker at the edge shows that the row scrolls. */
const CELLS_IN_VIEW = 7.5;

/** One canvas for all, as a browser allows only a few. */
const Pictures = memo(({width, rows}: {width: number; rows: string[][]}) => (
  <ClearLayer>
    <Canvas style={{width, height: rows.length * TOUCH_TARGET}}>
      {rows.flatMap((ids, row) =>
        ids.map((stickerId, column) => (
          <Sticker
            key={stickerId}
            sticker={{
              stickerId,
              x: ((column + 0.5) * width) / ids.length,
              y: (row + 0.5) * TOUCH_TARGET,
              scale: PICTURE_SIZE / STICKER_SIZE,
              rotation: 0,
            }}
          />
        )),
      )}
    </Canvas>
  </ClearLayer>
));

export function StickerTray({
  width,
  isOneRow,
  onPick,
}: StickerTrayProps): React.JSX.Element {
  const {t} = useTranslation();
  const {line} = useTheme();
  const rows = isOneRow ? ONE_ROW : ROWS;
  const rowWidth = isOneRow
    ? Math.round((width / CELLS_IN_VIEW) * STICKER_IDS.length)
    : width;
  return (
    <ScrollView
      testID="tray"
      horizontal
      scrollEnabled={isOneRow}
      persistentScrollbar
      keyboardShouldPersistTaps="always"
      style={{width}}>
      <View style={{width: rowWidth}}>
        {rows.map(ids => (
          <Row key={ids[0]}>
            {ids.map(id => (
              <Pressable
                key={id}
                testID={`sticker-${id}`}
                role="button"
                aria-label={t(`sticker.${id}`)}
                onPress={() => onPick(id)}
                style={({pressed}) => [
                  styles.cell,
                  pressed && {backgroundColor: line},
                ]}
              />
            ))}
          </Row>
        ))}
        <Pictures width={rowWidth} rows={rows} />
      </View>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  cell: {flex: 1, height: TOUCH_TARGET, borderRadius: 8},
});
