import React from 'react';
import {StyleSheet, View, type StyleProp, type ViewStyle} from 'react-native';
import {radii, spacing, toneColors, useTheme, type Tone} from '../theme';
import {Button} from './Button';
import type {Action} from './EmptyState';
import {Icon, type IconName} from './Icon';
import {Text} from './Text';

const TONE_ICONS: Record<Tone, IconName> = {
  neutral: 'information-outline',
  primary: 'information-outline',
  success: 'check-circle-outline',
  warning: 'alert-outline',
  error: 'alert-circle-outline',
};

type NoticeProps = {
  message: string;
  title?: string;
  tone?: Tone;
  icon?: IconName;
  action?: Action;
  secondaryAction?: Action;
  style?: StyleProp<ViewStyle>;
};

/** A tinted inline message: a verdict, a warning, or an error with Retry. */
export function Notice({
  message,
  title,
  tone = 'primary',
  icon = TONE_ICONS[tone],
  action,
  secondaryAction,
  style,
}: NoticeProps) {
  const {colors} = useTheme();
  const {foreground, background} = toneColors[tone];
  const fill = tone === 'neutral' ? 'surfaceMuted' : background;
  return (
    <View
      role={tone === 'error' ? 'alert' : undefined}
      aria-live="polite"
      style={[styles.notice, {backgroundColor: colors[fill]}, style]}>
      <Icon name={icon} size={22} color={foreground} />
      <View style={styles.content}>
        {title ? <Text variant="heading">{title}</Text> : null}
        <Text variant="caption" style={styles.message}>
          {message}
        </Text>
        {action && (
          <View style={styles.actions}>
            <Button {...action} variant="text" />
            {secondaryAction && <Button {...secondaryAction} variant="text" />}
          </View>
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  notice: {
    flexDirection: 'row',
    alignItems: 'flex-start',
    gap: 10,
    padding: spacing.md,
    borderRadius: radii.md,
  },
  content: {flex: 1},
  message: {marginVertical: 2},
  actions: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    columnGap: spacing.xl,
    marginTop: -spacing.xs,
    marginBottom: -10,
  },
});
