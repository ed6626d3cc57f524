import {BottomTabBarHeightContext} from '@react-navigation/bottom-tabs';
import React, {useContext, type ReactNode, type Ref} from 'react';
import {
  KeyboardAvoidingView,
  RefreshControl,
  ScrollView,
  View,
  type StyleProp,
  type ViewStyle,
} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {useIsOnline} from '../hooks/useIsOnline';
import {createThemedStyles, spacing, useLayoutSize, useTheme} from '../theme';
import {useIsKeyboardVisible} from '../utils/useIsKeyboardVisible';
import {Header} from './Header';
import {OfflineBanner} from './OfflineBanner';

type ScreenProps = {
  /** Omit for a screen without a header. Tab screens get a large title. */
  title?: string;
  headerLeft?: ReactNode;
  headerRight?: ReactNode;
  /** The action bar, above the safe area and the keyboard. */
  footer?: ReactNode;
  /** Pass false when the content is a list; it then gets no padding. */
  isScrollable?: boolean;
  onRefresh?: () => void;
  isRefreshing?: boolean;
  scrollRef?: Ref<ScrollView>;
  contentStyle?: StyleProp<ViewStyle>;
  children: ReactNode;
};

/** Safe areas, header, offline banner, keyboard avoidance and action bar. */
export function Screen({
  title,
  headerLeft,
  headerRight,
  footer,
  isScrollable = true,
  onRefresh,
  isRefreshing = false,
  scrollRef,
  contentStyle,
  children,
}: ScreenProps) {
  const styles = useStyles();
  const {colors} = useTheme();
  const insets = useSafeAreaInsets();
  const isOnline = useIsOnline();
  const isInTab = useContext(BottomTabBarHeightContext) !== undefined;
  const isKeyboardVisible = useIsKeyboardVisible();
  const bottomInset = isInTab || isKeyboardVisible ? 0 : insets.bottom;
  const contentInset = footer ? 0 : bottomInset;
  return (
    <KeyboardAvoidingView
      behavior="padding"
      style={[styles.screen, {paddingTop: insets.top}]}>
      {title !== undefined && (
        <Header
          title={title}
          variant={isInTab ? 'tab' : 'stack'}
          leading={headerLeft}
          trailing={headerRight}
        />
      )}
      {!isOnline && <OfflineBanner />}
      {isScrollable ? (
        <ScrollView
          ref={scrollRef}
          keyboardShouldPersistTaps="handled"
          refreshControl={
            onRefresh && (
              <RefreshControl
                refreshing={isRefreshing}
                onRefresh={onRefresh}
                tintColor={colors.textSecondary}
                colors={[colors.primary]}
                progressBackgroundColor={colors.surface}
              />
            )
          }
          contentContainerStyle={[
            styles.content,
            {paddingBottom: spacing.lg + contentInset},
            contentStyle,
          ]}>
          {children}
        </ScrollView>
      ) : (
        <View
          style={[
            styles.fixedContent,
            {marginBottom: contentInset},
            contentStyle,
          ]}>
          {children}
        </View>
      )}
      {footer ? (
        <View
          style={[
            styles.footer,
            {paddingBottom: Math.max(bottomInset, spacing.md)},
          ]}>
          {footer}
        </View>
      ) : null}
    </KeyboardAvoidingView>
  );
}

type ActionRowProps = {secondary: ReactNode; primary: ReactNode};

/** Two items of an action bar, side by side or stacked under large text. */
export function ActionRow({secondary, primary}: ActionRowProps) {
  const styles = useStyles();
  const {isLargeText} = useLayoutSize();
  return (
    <View style={isLargeText ? styles.actionStack : styles.actionRow}>
      {secondary}
      <View style={!isLargeText && styles.primaryAction}>{primary}</View>
    </View>
  );
}

const useStyles = createThemedStyles(({colors}) => ({
  screen: {flex: 1, backgroundColor: colors.background},
  content: {
    flexGrow: 1,
    gap: spacing.md,
    paddingTop: spacing.xs,
    paddingHorizontal: spacing.lg,
  },
  fixedContent: {flex: 1},
  footer: {
    gap: spacing.sm,
    paddingTop: spacing.md,
    paddingHorizontal: spacing.lg,
    borderTopWidth: 1,
    borderTopColor: colors.divider,
    backgroundColor: colors.surface,
  },
  actionRow: {flexDirection: 'row', alignItems: 'center', gap: 10},
  actionStack: {gap: spacing.sm},
  primaryAction: {flex: 1},
}));
