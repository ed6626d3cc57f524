import React from 'react';
import {StyleSheet, View, type StyleProp, type ViewStyle} from 'react-native';
import {
  radii,
  spacing,
  toneColors,
  useLayoutSize,
  useTheme,
  type Tone,
} from '../theme';
import {joinParts} from '../utils/text';
import {Button} from './Button';
import type {Action} from './EmptyState';
import {Icon, type IconName} from './Icon';
import {Text} from './Text';
import {useAnnouncement} from './useAnnouncement';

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
  /** Puts `action` beside a short message, except under large text. */
  hasInlineAction?: boolean;
  style?: StyleProp<ViewStyle>;
};

/** A tinted inline message: a verdict, a warning, or an error with Retry. */
export function Notice({
  message,
  title,
  tone = 'primary',
  icon = TONE_ICONS[tone],
  action,
  hasInlineAction,
  style,
}: NoticeProps) {
  const {colors} = useTheme();
  const {foreground, background} = toneColors[tone];
  const fill = tone === 'neutral' ? 'surfaceMuted' : background;
  const {isLargeText} = useLayoutSize();
  const isInline = hasInlineAction && !isLargeText;
  const isError = tone === 'error';
  useAnnouncement(isError ? joinParts([title, message], '. ') : undefined);
  return (
    <View
      role={isError ? 'alert' : undefined}
      aria-live={isError ? undefined : 'polite'}
      style={[
        styles.notice,
        isInline && styles.inlineNotice,
        {backgroundColor: colors[fill]},
        style,
      ]}>
      <Icon name={icon} size={22} color={foreground} />
      <View style={styles.content}>
        {title ? <Text variant="heading">{title}</Text> : null}
        <Text variant="caption" style={styles.message}>
          {message}
        </Text>
        {action && !isInline && (
          <View style={styles.actionRow}>
            <Button {...action} variant="text" style={styles.action} />
          </View>
        )}
      </View>
      {action && isInline && <Button {...action} variant="text" />}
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
  inlineNotice: {alignItems: 'center', paddingVertical: spacing.xs},
  content: {flex: 1},
  message: {marginVertical: 2},
  action: {justifyContent: 'flex-start'},
  actionRow: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    marginTop: -spacing.xs,
    marginBottom: -10,
  },
});
