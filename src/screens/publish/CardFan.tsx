import React from 'react';
import {StyleSheet, View} from 'react-native';

import {CardThumbnail} from '../../components';
import {useLayoutSize} from '../../theme';

const MAX_CARD_COUNT = 5;
const ANGLE_STEP_DEGREES = 7;
const OVERLAP_RATIO = 0.22;

/** Up to five card photos, fanned out like a hand. Decorative. */
export function CardFan({uris}: {uris: (string | null)[]}) {
  const width = useLayoutSize().isCompact ? 54 : 64;
  const shownUris = uris.slice(0, MAX_CARD_COUNT);
  const middleIndex = (shownUris.length - 1) / 2;
  return (
    <View aria-hidden style={styles.fan}>
      {shownUris.map((uri, index) => {
        const offset = index - middleIndex;
        return (
          <CardThumbnail
            key={index}
            uri={uri}
            width={width}
            style={{
              marginHorizontal: -width * OVERLAP_RATIO * 0.5,
              transform: [
                {translateY: 2 * offset ** 2},
                {rotate: `${offset * ANGLE_STEP_DEGREES}deg`},
              ],
            }}
          />
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  fan: {
    flexDirection: 'row',
    justifyContent: 'center',
    paddingTop: 6,
    paddingBottom: 10,
  },
});
