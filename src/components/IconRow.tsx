import React, {type ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import {spacing, useLayoutSize, type Tone} from '../theme';
import {Icon, IconBadge, type IconName} from './Icon';
import {Text} from './Text';
import {Touchable} from './Touchable';

type IconRowProps = {
  title: string;
  icon?: IconName;
  /** `error` also colours the title and hides the chevron. */
  tone?: Tone;
  subtitle?: string;
  value?: string;
  /** Replaces the chevron. */
  trailing?: ReactNode;
  /** Pass false for a row that acts at once, without opening anything. */
  hasChevron?: boolean;
  onPress?: () => void;
  disabled?: boolean;
};

export function IconRow({
  title,
  icon,
  tone = 'primary',
  subtitle,
  value,
  trailing,
  hasChevron = tone !== 'error',
  onPress,
  disabled,
}: IconRowProps) {
  const {isLargeText} = useLayoutSize();
  const titleColor = tone === 'error' ? 'error' : 'text';
  const valueText = value ? (
    <Text color="textSecondary" style={!isLargeText && styles.value}>
      {value}
    </Text>
  ) : null;
  const content = (
    <>
      {icon && <IconBadge name={icon} tone={disabled ? 'neutral' : tone} />}
      <View style={styles.labels}>
        <Text
          variant={subtitle ? 'bodyStrong' : 'body'}
          color={disabled ? 'textSecondary' : titleColor}>
          {title}
        </Text>
        {subtitle ? (
          <Text variant="caption" color="textSecondary">
            {subtitle}
          </Text>
        ) : null}
        {isLargeText && valueText}
      </View>
      {!isLargeText && valueText}
      {trailing ??
        (onPress && hasChevron && !disabled && (
          <View style={styles.chevron}>
            <Icon name="chevron-right" size={20} color="outline" />
          </View>
        ))}
    </>
  );
  if (!onPress) {
    return <View style={styles.row}>{content}</View>;
  }
  return (
    <Touchable
      aria-label={[title, value, subtitle].filter(Boolean).join(', ')}
      onPress={onPress}
      disabled={disabled}
      style={styles.row}>
      {content}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: 56,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingVertical: 10,
  },
  labels: {flex: 1},
  value: {maxWidth: '45%', textAlign: 'right'},
  // Takes back the glyph's own margins.
  chevron: {marginHorizontal: -6},
});
