import React, {useState, type ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';

import {getErrorCode, getErrorMessage} from '../../api/errors';
import {
  AmountRow,
  BottomSheet,
  Button,
  Notice,
  Skeleton,
  Text,
  useAnnouncement,
  useSnackbar,
} from '../../components';
import {useIsOnline} from '../../hooks/useIsOnline';
import {spacing} from '../../theme';
import {formatMoney} from '../../utils/money';
import {joinParts, pluralize} from '../../utils/text';
import type {RepricePlan} from './repricing';
import {useListingActions} from './useListingActions';

export interface PlanState {
  plan: RepricePlan | undefined;
  /** Completes "Skips 2 listings: …". */
  skipReason: string;
  /** Shown when no listing matches, so that none is skipped either. */
  emptyMessage?: string;
  isLoading?: boolean;
  error?: unknown;
  refetch?: () => void;
}

type PlanSheetProps = {
  title: string;
  state: PlanState;
  onDismiss: () => void;
  onDone: () => void;
  children: ReactNode;
};

/** Shows what a bulk repricing does below its inputs, then sends it. */
export function PlanSheet({
  title,
  state,
  onDismiss,
  onDone,
  children,
}: PlanSheetProps) {
  const isOnline = useIsOnline();
  const showSnackbar = useSnackbar();
  const {reviseListings} = useListingActions();
  const [isSending, setIsSending] = useState(false);
  const [sendError, setSendError] = useState<string>();
  const changes = state.plan?.changes ?? [];
  useAnnouncement(
    state.plan && `${pluralize(changes.length, 'listing')} would change.`,
  );

  async function sendChanges() {
    setIsSending(true);
    setSendError(undefined);
    try {
      showSnackbar({message: await reviseListings(changes)});
      onDone();
    } catch (error) {
      setIsSending(false);
      setSendError(getErrorMessage(error));
      // The reconnect prompt would open behind this sheet.
      if (getErrorCode(error) === 'reauth') {
        onDismiss();
      }
    }
  }

  return (
    <BottomSheet
      isVisible
      title={title}
      onDismiss={onDismiss}
      footer={
        <>
          {sendError && <Notice tone="error" message={sendError} />}
          {!isOnline && (
            <Text variant="footnote" color="textSecondary" align="center">
              Go online to change live listings.
            </Text>
          )}
          <Button
            label={
              changes.length > 0
                ? `Update ${pluralize(changes.length, 'listing')}`
                : 'Update listings'
            }
            disabled={changes.length === 0 || !isOnline}
            isLoading={isSending}
            onPress={sendChanges}
          />
        </>
      }>
      {children}
      <View style={styles.outcome}>
        <PlanOutcome {...state} />
      </View>
    </BottomSheet>
  );
}

function PlanOutcome({
  plan,
  skipReason,
  emptyMessage,
  isLoading,
  error,
  refetch,
}: PlanState) {
  if (isLoading) {
    return (
      <>
        <Skeleton height={21} />
        <Skeleton height={22} />
        <Skeleton width="70%" />
      </>
    );
  }
  if (error) {
    return (
      <Notice
        tone="error"
        message={getErrorMessage(error)}
        action={refetch && {label: 'Retry', onPress: refetch}}
      />
    );
  }
  if (!plan) {
    return null;
  }
  const {changes, skippedCount, shippingChangeCount} = plan;
  const skippedNote =
    skippedCount > 0 &&
    `Skips ${pluralize(skippedCount, 'listing')}: ${skipReason}.`;
  if (changes.length === 0) {
    return (
      <Notice
        tone="neutral"
        message={joinParts(
          ['No listings would change.', skippedNote || emptyMessage],
          ' ',
        )}
      />
    );
  }
  const shippingNote = shippingChangeCount
    ? `Shipping changes on ${pluralize(shippingChangeCount, 'listing')}.`
    : 'Shipping follows each new price.';
  return (
    <>
      <AmountRow
        label={`${pluralize(changes.length, 'listing')}, asking now`}
        value={formatMoney(plan.currentValueCents)}
      />
      <AmountRow
        isTotal
        label="Asking afterwards"
        value={formatMoney(plan.newValueCents)}
      />
      <Text variant="caption" color="textSecondary">
        {joinParts([shippingNote, skippedNote], ' ')}
      </Text>
    </>
  );
}

const styles = StyleSheet.create({
  // The height keeps the inputs still while the outcome loads.
  outcome: {minHeight: 96, gap: spacing.sm, paddingTop: spacing.xs},
});
