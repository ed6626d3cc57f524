import {useNavigation} from '@react-navigation/native';
import React, {type ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import {sizes, spacing, useLayoutSize} from '../theme';
import {Button, type ButtonProps} from './Button';
import {IconButton} from './IconButton';
import {Text} from './Text';

export type HeaderProps = {
  title: string;
  /** `tab` is a large leading title; `stack` is a centred title with Back. */
  variant?: 'stack' | 'tab';
  /** Replaces Back. */
  leading?: ReactNode;
  /** A HeaderAction, or IconButtons. */
  trailing?: ReactNode;
};

export function Header({
  title,
  variant = 'stack',
  leading,
  trailing,
}: HeaderProps) {
  const navigation = useNavigation();
  const {isCompact, isLargeText} = useLayoutSize();
  const isTab = variant === 'tab';
  // On a narrow phone the title follows Back, to leave room for actions.
  const isCentered = !isTab && !(leading ? isLargeText : isCompact);
  const goBack = () =>
    navigation.canGoBack() ? navigation.goBack() : navigation.navigate('Home');
  return (
    <View testID="header" style={styles.header}>
      <View style={[styles.side, isCentered && styles.equalSide]}>
        {leading ??
          (!isTab && (
            <IconButton icon="arrow-left" label="Back" onPress={goBack} />
          ))}
      </View>
      <Text
        role="heading"
        variant={isTab ? 'display' : 'heading'}
        numberOfLines={1}
        maxFontSizeMultiplier={1.5}
        style={[
          isCentered ? styles.centeredTitle : styles.leadingTitle,
          isTab && styles.tabTitle,
        ]}>
        {title}
      </Text>
      <View
        style={[styles.side, styles.trailing, isCentered && styles.equalSide]}>
        {trailing}
      </View>
    </View>
  );
}

/** A text action in a header, such as "Select all". */
export function HeaderAction(props: Omit<ButtonProps, 'variant' | 'style'>) {
  return (
    <Button
      {...props}
      maxFontSizeMultiplier={1.3}
      variant="text"
      style={styles.action}
    />
  );
}

const styles = StyleSheet.create({
  header: {
    minHeight: sizes.header,
    flexDirection: 'row',
    alignItems: 'center',
    paddingHorizontal: spacing.sm,
  },
  side: {flexDirection: 'row', alignItems: 'center', maxWidth: '50%'},
  equalSide: {flex: 1, minWidth: sizes.touchTarget},
  trailing: {justifyContent: 'flex-end'},
  centeredTitle: {maxWidth: '56%', fontSize: 17},
  leadingTitle: {flex: 1},
  tabTitle: {marginLeft: 10},
  action: {flexShrink: 1, paddingHorizontal: spacing.sm},
});
