import React, {type ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import Svg, {Circle, G, Path, Rect} from 'react-native-svg';
import {OFFLINE_MESSAGE} from '../api/errors';
import {
  spacing,
  toneColors,
  useLayoutSize,
  useTheme,
  type Tone,
} from '../theme';
import {Button} from './Button';
import {Icon, type IconName} from './Icon';
import {Text} from './Text';

const SHORT_SCREEN_SCALE = 0.7;

export type Action = {label: string; onPress: () => void};

type EmptyStateProps = {
  /** Drawn on the front card of the illustration; omit for no illustration. */
  icon?: IconName;
  title: string;
  message?: string;
  tone?: Tone;
  action?: Action;
  children?: ReactNode;
};

export function EmptyState({
  icon,
  title,
  message,
  tone = 'primary',
  action,
  children,
}: EmptyStateProps) {
  const {isShort} = useLayoutSize();
  return (
    <View style={[styles.container, isShort && styles.shortContainer]}>
      {icon && <CardFanIllustration icon={icon} tone={tone} />}
      <Text role="heading" variant="title" align="center">
        {title}
      </Text>
      {message ? (
        <Text color="textSecondary" align="center" style={styles.message}>
          {message}
        </Text>
      ) : null}
      {action && <Button {...action} style={styles.action} />}
      {children}
    </View>
  );
}

type ErrorStateProps = {
  title?: string;
  message: string;
  onRetry: () => void;
  /** Shows the offline title and icon. */
  isOffline?: boolean;
};

export function ErrorState({
  title = 'Couldn’t load this',
  message,
  onRetry,
  isOffline,
}: ErrorStateProps) {
  return (
    <EmptyState
      icon={isOffline ? 'cloud-off-outline' : 'alert-circle-outline'}
      tone={isOffline ? 'neutral' : 'error'}
      title={isOffline ? OFFLINE_MESSAGE : title}
      message={message}
      action={{label: 'Retry', onPress: onRetry}}
    />
  );
}

function CardFanIllustration({icon, tone}: {icon: IconName; tone: Tone}) {
  const {colors} = useTheme();
  const scale = useLayoutSize().isShort ? SHORT_SCREEN_SCALE : 1;
  const {foreground, background} = toneColors[tone];
  const accent = colors[foreground];
  const backCardFill = tone === 'warning' ? colors.warningFill : accent;
  const tint = colors[background];
  const cardProps = {x: 57, y: 22, width: 66, height: 92, rx: 8};
  return (
    <View aria-hidden style={styles.illustration}>
      <Svg width={180 * scale} height={140 * scale} viewBox="0 0 180 140">
        <Circle cx={90} cy={70} r={68} fill={tint} />
        {[-17, 17].map(angle => (
          <G key={angle} transform={`rotate(${angle} 90 160)`}>
            <Rect {...cardProps} fill={colors.surface} />
            <Rect {...cardProps} fill={backCardFill} opacity={0.28} />
          </G>
        ))}
        <Rect
          {...cardProps}
          fill={colors.surface}
          stroke={accent}
          strokeWidth={2}
        />
        <Rect x={64} y={29} width={52} height={56} rx={4} fill={tint} />
        <Rect x={64} y={92} width={38} height={5} rx={2.5} fill={accent} />
        <Rect
          x={64}
          y={101}
          width={24}
          height={4}
          rx={2}
          fill={accent}
          opacity={0.35}
        />
        <Path
          d="M160 8l2.5 7.5 7.5 2.5-7.5 2.5-2.5 7.5-2.5-7.5-7.5-2.5 7.5-2.5z"
          fill={accent}
          opacity={0.5}
        />
        <Circle cx={16} cy={108} r={3.5} fill={accent} opacity={0.35} />
      </Svg>
      <View style={[styles.icon, {top: 41 * scale, left: 74 * scale}]}>
        <Icon name={icon} size={32 * scale} color={foreground} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.xl,
  },
  shortContainer: {paddingVertical: 0},
  illustration: {marginBottom: spacing.sm},
  icon: {position: 'absolute'},
  message: {maxWidth: 300},
  action: {marginTop: spacing.md, minWidth: 180},
});
