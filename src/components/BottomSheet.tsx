import React, {useState, type ReactNode} from 'react';
import {
  KeyboardAvoidingView,
  Modal,
  Pressable,
  ScrollView,
  StyleSheet,
  View,
} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {createThemedStyles, radii, spacing} from '../theme';
import {useIsKeyboardVisible} from '../utils/useIsKeyboardVisible';
import {IconButton} from './IconButton';
import {Text} from './Text';

type BottomSheetProps = {
  isVisible: boolean;
  title: string;
  onDismiss: () => void;
  /** Stays visible below the scrolling content and above the keyboard. */
  footer?: ReactNode;
  /** Mounted only while the sheet is open. */
  children: ReactNode;
};

export function BottomSheet({
  isVisible,
  title,
  onDismiss,
  footer,
  children,
}: BottomSheetProps) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const bottomInset = useIsKeyboardVisible() ? 0 : insets.bottom;
  const [viewportHeight, setViewportHeight] = useState(0);
  const [contentHeight, setContentHeight] = useState(0);
  const isOverflowing = Math.round(contentHeight - viewportHeight) > 0;
  return (
    <Modal
      visible={isVisible}
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      animationType="fade"
      onRequestClose={onDismiss}>
      <KeyboardAvoidingView behavior="padding" style={styles.backdrop}>
        <Pressable
          aria-hidden
          tabIndex={-1}
          onPress={onDismiss}
          style={StyleSheet.absoluteFill}
        />
        <View
          onAccessibilityEscape={onDismiss}
          style={[
            styles.sheet,
            {marginTop: insets.top + spacing.lg, paddingBottom: bottomInset},
          ]}>
          <View style={styles.header}>
            <Text role="heading" variant="title" style={styles.title}>
              {title}
            </Text>
            <IconButton
              icon="close"
              label="Close"
              color="textSecondary"
              onPress={onDismiss}
            />
          </View>
          <ScrollView
            keyboardShouldPersistTaps="handled"
            onLayout={event =>
              setViewportHeight(event.nativeEvent.layout.height)
            }
            onContentSizeChange={(_width, height) => setContentHeight(height)}
            contentContainerStyle={[
              styles.content,
              Boolean(footer) && styles.contentAboveFooter,
            ]}>
            {children}
          </ScrollView>
          {footer && (
            <View
              style={[styles.footer, isOverflowing && styles.dividedFooter]}>
              {footer}
            </View>
          )}
        </View>
      </KeyboardAvoidingView>
    </Modal>
  );
}

const useStyles = createThemedStyles(({colors}) => ({
  backdrop: {
    flex: 1,
    justifyContent: 'flex-end',
    backgroundColor: colors.scrim,
  },
  sheet: {
    flexShrink: 1,
    borderTopLeftRadius: radii.lg,
    borderTopRightRadius: radii.lg,
    backgroundColor: colors.surface,
  },
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingTop: spacing.md,
    paddingLeft: spacing.lg,
    paddingRight: 6,
  },
  title: {flex: 1},
  content: {padding: spacing.lg, paddingTop: spacing.sm, gap: spacing.md},
  contentAboveFooter: {paddingBottom: spacing.sm},
  footer: {
    padding: spacing.lg,
    paddingTop: spacing.md,
    gap: spacing.sm,
    borderTopWidth: 1,
    borderTopColor: colors.transparent,
  },
  dividedFooter: {borderTopColor: colors.divider},
}));
