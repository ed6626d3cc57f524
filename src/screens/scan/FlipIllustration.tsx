import React from 'react';
import {StyleSheet, View} from 'react-native';
import Svg, {Circle, G, Path, Rect} from 'react-native-svg';

import {useTheme} from '../../theme';

const CARD = {width: 90, height: 126, rx: 9};
const STATISTIC_ROWS = [62, 73, 84, 95];

/** A card's front inside the camera guide, turning over to its back. */
export function FlipIllustration({height}: {height: number}) {
  const {colors} = useTheme();
  const line = {
    fill: 'none',
    strokeLinecap: 'round',
    strokeLinejoin: 'round',
  } as const;
  return (
    <View aria-hidden style={styles.container}>
      <Svg width="100%" height={height} viewBox="0 0 290 170">
        <Rect
          x={10}
          y={30}
          width={270}
          height={116}
          rx={58}
          fill={colors.primaryContainer}
        />
        <G transform="translate(34 24) rotate(-6 45 63)">
          <Rect {...CARD} fill={colors.surface} stroke={colors.fieldBorder} />
          <Rect
            x={6}
            y={6}
            width={78}
            height={92}
            rx={5}
            fill={colors.primary}
          />
          <Path
            d="M33 26l-17 10 6 13 7-3v36h32V46l7 3 6-13-17-10c-5 8-19 8-24 0z"
            fill={colors.surface}
            stroke={colors.warningFill}
            strokeWidth={2}
            strokeLinejoin="round"
          />
          <Path
            d="M38 50h14l-9 21"
            {...line}
            stroke={colors.primary}
            strokeWidth={4}
          />
          <Rect x={8} y={104} width={50} height={6} rx={3} fill={colors.text} />
          <Rect
            x={8}
            y={114}
            width={30}
            height={4}
            rx={2}
            fill={colors.warningFill}
          />
          <Path
            d="M-9 12V0q0-9 9-9h12M78-9h12q9 0 9 9v12M99 114v12q0 9-9 9H78M12 135H0q-9 0-9-9v-12"
            {...line}
            stroke={colors.primary}
            strokeWidth={3}
          />
        </G>
        <G transform="translate(174 24) rotate(6 45 63)">
          <Rect {...CARD} fill={colors.surface} stroke={colors.fieldBorder} />
          <Rect
            x={6}
            y={6}
            width={78}
            height={26}
            rx={5}
            fill={colors.primary}
          />
          <Circle cx={20} cy={19} r={7} fill={colors.warningFill} />
          <Rect
            x={33}
            y={16}
            width={42}
            height={6}
            rx={3}
            fill={colors.surface}
          />
          <Rect x={10} y={42} width={56} height={6} rx={3} fill={colors.text} />
          {STATISTIC_ROWS.map(y => (
            <Path
              key={y}
              d={`M12 ${y}h20m10 0h6m9 0h6m9 0h6`}
              {...line}
              stroke={colors.fieldBorder}
              strokeWidth={4}
            />
          ))}
          <Rect
            x={22}
            y={111}
            width={46}
            height={3}
            rx={1.5}
            fill={colors.outline}
          />
        </G>
        <Path
          d="M141 91q11-12 22-2m1-8v9h-9"
          {...line}
          stroke={colors.primary}
          strokeWidth={2.5}
        />
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({container: {alignSelf: 'stretch'}});
