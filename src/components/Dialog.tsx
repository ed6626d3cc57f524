import React, {
  createContext,
  useCallback,
  useContext,
  useState,
  type ReactNode,
} from 'react';
import {Keyboard, ScrollView, StyleSheet} from 'react-native';
import {Dialog as PaperDialog, Portal} from 'react-native-paper';
import {radii, spacing} from '../theme';
import {Button, type ButtonProps} from './Button';
import {Text} from './Text';

type DialogProps = {
  isVisible: boolean;
  title: string;
  message?: string;
  /** Stacked in order; put the cancelling action last, as a text button. */
  actions: ButtonProps[];
  onDismiss: () => void;
};

/** Renders below an open BottomSheet, so close the sheet first. */
export function Dialog({
  isVisible,
  title,
  message,
  actions,
  onDismiss,
}: DialogProps) {
  return (
    <Portal>
      <PaperDialog
        visible={isVisible}
        onDismiss={onDismiss}
        style={styles.dialog}>
        <ScrollView
          role="alertdialog"
          aria-label={title}
          style={styles.scroll}
          contentContainerStyle={styles.content}>
          <Text role="heading" variant="title">
            {title}
          </Text>
          {message ? (
            <Text color="textSecondary" style={styles.message}>
              {message}
            </Text>
          ) : null}
          {actions.map(action => (
            <Button key={action.label} {...action} />
          ))}
        </ScrollView>
      </PaperDialog>
    </Portal>
  );
}

type ConfirmOptions = {
  title: string;
  /** Names the consequence. */
  message: string;
  confirmLabel: string;
  cancelLabel?: string;
  isDestructive?: boolean;
};

type Confirm = (options: ConfirmOptions) => Promise<boolean>;

const ConfirmContext = createContext<Confirm | null>(null);

export function ConfirmProvider({children}: {children: ReactNode}) {
  const [isVisible, setIsVisible] = useState(false);
  const [request, setRequest] = useState<
    ConfirmOptions & {resolve: (isConfirmed: boolean) => void}
  >();
  const confirm = useCallback<Confirm>(
    options =>
      new Promise(resolve => {
        Keyboard.dismiss();
        setRequest({...options, resolve});
        setIsVisible(true);
      }),
    [],
  );
  const closeDialog = (isConfirmed: boolean) => {
    setIsVisible(false);
    request?.resolve(isConfirmed);
  };
  return (
    <ConfirmContext value={confirm}>
      {children}
      {request && (
        <Dialog
          isVisible={isVisible}
          title={request.title}
          message={request.message}
          onDismiss={() => closeDialog(false)}
          actions={[
            {
              label: request.confirmLabel,
              variant: request.isDestructive ? 'destructive' : 'primary',
              onPress: () => closeDialog(true),
            },
            {
              label: request.cancelLabel ?? 'Cancel',
              variant: 'text',
              onPress: () => closeDialog(false),
            },
          ]}
        />
      )}
    </ConfirmContext>
  );
}

/** Returns a function that opens a dialog and resolves to the user's answer. */
export function useConfirm(): Confirm {
  const confirm = useContext(ConfirmContext);
  if (!confirm) {
    throw new Error('useConfirm requires a ConfirmProvider ancestor');
  }
  return confirm;
}

const styles = StyleSheet.create({
  dialog: {maxHeight: '85%', borderRadius: radii.lg},
  scroll: {marginTop: 0},
  content: {padding: 20, gap: spacing.sm},
  message: {marginBottom: spacing.sm},
});
