import {Canvas} from '@shopify/react-native-skia';
import React, {memo} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {Sticker} from '../../components/sheet/Sticker';
import {STICKER_IDS} from '../../components/sheet/stickerArt';
import {Tappable} from '../../components/Tappable';
import {TOUCH_TARGET} from '../../theme/tokens';

interface StickerTrayProps {
  width: number;
  onPick(stickerId: string): void;
}

const COLUMNS = 8;
const HEIGHT = (STICKER_IDS.length / COLUMNS) * TOUCH_TARGET;

/** One canvas for all, as a browser allows only a few. */
const Pictures = memo(({width}: {width: number}) => (
  <View style={styles.pictures}>
    <Canvas style={{width, height: HEIGHT}}>
      {STICKER_IDS.map((id, index) => (
        <Sticker
          key={id}
          id={id}
          x={(((index % COLUMNS) + 0.5) * width) / COLUMNS}
          y={(Math.floor(index / COLUMNS) + 0.5) * TOUCH_TARGET}
          size={33}
        />
      ))}
    </Canvas>
  </View>
));

export function StickerTray({
  width,
  onPick,
}: StickerTrayProps): React.JSX.Element {
  const {t} = useTranslation();
  return (
    <View style={styles.tray}>
      <Pictures width={width} />
      {STICKER_IDS.map(id => (
        <Tappable
          key={id}
          testID={`sticker-${id}`}
          aria-label={t(`sticker.${id}`)}
          onPress={() => onPick(id)}
          style={styles.cell}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  tray: {flexDirection: 'row', flexWrap: 'wrap'},
  pictures: {position: 'absolute', pointerEvents: 'none'},
  cell: {width: `${100 / COLUMNS}%`, minWidth: 0},
});
