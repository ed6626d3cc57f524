import React from 'react';
import {useWindowDimensions, View} from 'react-native';

import {Icon, Text, Touchable} from '../../components';
import {createThemedStyles, radii, sizes, spacing} from '../../theme';

const DELETE_KEY = 'delete';
const KEY_ROWS = [
  ['1', '2', '3'],
  ['4', '5', '6'],
  ['7', '8', '9'],
  ['.', '0', DELETE_KEY],
];
const KEY_LABELS: Record<string, string> = {
  '.': 'Decimal point',
  [DELETE_KEY]: 'Delete digit',
};
const KEY_HEIGHT_TO_WINDOW_RATIO = 0.07;
const PARTIAL_AMOUNT_PATTERN = /^(0|[1-9]\d{0,5})(\.\d{0,2})?$/;

/** Returns `text` after a press of `key`; a key that makes no amount is ignored. */
export function applyKey(text: string, key: string): string {
  if (key === DELETE_KEY) {
    return text.slice(0, -1);
  }
  const nextText =
    key === '.' ? `${text || '0'}.` : text.replace(/^0$/, '') + key;
  return PARTIAL_AMOUNT_PATTERN.test(nextText) ? nextText : text;
}

/** Unlike the system keyboard, it stays in place from one card to the next. */
export function Keypad({onPressKey}: {onPressKey: (key: string) => void}) {
  const styles = useStyles();
  const keyHeight = useWindowDimensions().height * KEY_HEIGHT_TO_WINDOW_RATIO;
  return (
    <View style={styles.keypad}>
      {KEY_ROWS.map(keys => (
        <View key={keys[0]} style={styles.row}>
          {keys.map(key => (
            <Touchable
              key={key}
              aria-label={KEY_LABELS[key] ?? key}
              onPress={() => onPressKey(key)}
              style={[styles.key, {height: keyHeight}]}>
              {key === DELETE_KEY ? (
                <Icon name="backspace-outline" />
              ) : (
                <Text variant="title" maxFontSizeMultiplier={1.5}>
                  {key}
                </Text>
              )}
            </Touchable>
          ))}
        </View>
      ))}
    </View>
  );
}

const useStyles = createThemedStyles(({colors}) => ({
  keypad: {gap: 6},
  row: {flexDirection: 'row', gap: 6},
  key: {
    flex: 1,
    minHeight: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: spacing.xs,
    borderRadius: radii.md,
    backgroundColor: colors.surface,
    boxShadow: `0 1px 2px ${colors.shadow}`,
  },
}));
