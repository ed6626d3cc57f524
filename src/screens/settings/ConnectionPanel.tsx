import {useNavigation} from '@react-navigation/native';
import React from 'react';
import {StyleSheet, View} from 'react-native';

import {getErrorMessage} from '../../api/errors';
import type {MarketplaceConnection} from '../../api/generated';
import {api} from '../../api/tags';
import {
  Button,
  IconBadge,
  Panel,
  StatusChip,
  Text,
  useConfirm,
  useSnackbar,
} from '../../components';
import {useInventorySummary} from '../../hooks/useInventory';
import {useIsOnline} from '../../hooks/useIsOnline';
import {spacing, useLayoutSize} from '../../theme';
import {joinParts, pluralize} from '../../utils/text';
import {CONNECTION_STATES, hasGrant} from '../connect/connectionStates';

function describeDisconnection(liveCount: number | undefined): string {
  const history = 'Your cards and past sales stay in Flipstack.';
  if (liveCount === 0) {
    return `You have no live listings. ${history} Connect again to publish or to see new sales.`;
  }
  const listings = liveCount
    ? pluralize(liveCount, 'live listing')
    : 'live listings';
  return `Your ${listings} will stay on eBay and can still sell. Until you reconnect, Flipstack can’t revise or end a listing or track new sales. ${history}`;
}

function useDisconnect() {
  const confirm = useConfirm();
  const showSnackbar = useSnackbar();
  const liveCount = useInventorySummary()?.listed.count;
  const [disconnect, {isLoading}] = api.useDisconnectMarketplaceMutation();
  async function confirmDisconnect() {
    const isConfirmed = await confirm({
      title: 'Disconnect eBay?',
      message: describeDisconnection(liveCount),
      confirmLabel: 'Disconnect',
      isDestructive: true,
    });
    if (isConfirmed) {
      const {error} = await disconnect();
      showSnackbar({
        message: error ? getErrorMessage(error) : 'eBay is disconnected.',
      });
    }
  }
  return {confirmDisconnect, isDisconnecting: isLoading};
}

export function ConnectionPanel({
  connection,
}: {
  connection: MarketplaceConnection;
}) {
  const navigation = useNavigation();
  const isOnline = useIsOnline();
  const {isCompact, isLargeText} = useLayoutSize();
  const {confirmDisconnect, isDisconnecting} = useDisconnect();
  const {state, username, message, detail} = connection;
  const {chipLabel, icon, tone} = CONNECTION_STATES[state];
  const hasNextStep = state !== 'ready' && state !== 'not_configured';
  const connectLabel = username ? 'Reconnect' : 'Connect eBay';
  const disconnectButton = username !== null && (
    <Button
      label="Disconnect"
      accessibilityLabel="Disconnect eBay"
      variant="text"
      disabled={!isOnline}
      isLoading={isDisconnecting}
      onPress={confirmDisconnect}
    />
  );
  const isDisconnectInline = state === 'ready' && !isLargeText;
  return (
    <Panel>
      <View style={styles.account}>
        {!isLargeText && <IconBadge name="storefront-outline" size={44} />}
        <View style={styles.labels}>
          <Text variant="heading">
            {joinParts(['eBay', username], isCompact ? '\n' : ' · ')}
          </Text>
          <View style={styles.status}>
            <StatusChip label={chipLabel} icon={icon} tone={tone} />
            {isDisconnectInline && (
              <View style={styles.inlineAction}>{disconnectButton}</View>
            )}
          </View>
        </View>
      </View>
      {state !== 'ready' && (
        <Text variant="caption" color="textSecondary">
          {joinParts([message, detail], ' ')}
        </Text>
      )}
      {hasNextStep && (
        <Button
          label={hasGrant(state) ? 'Finish setup' : connectLabel}
          size="small"
          onPress={() => navigation.navigate('ConnectAccount')}
        />
      )}
      {!isDisconnectInline && disconnectButton && (
        <View style={[styles.lastAction, !hasNextStep && styles.leadingAction]}>
          {disconnectButton}
        </View>
      )}
    </Panel>
  );
}

const styles = StyleSheet.create({
  account: {flexDirection: 'row', alignItems: 'center', gap: spacing.md},
  labels: {flex: 1, gap: spacing.xs},
  status: {flexDirection: 'row', justifyContent: 'space-between'},
  inlineAction: {marginVertical: -11},
  lastAction: {marginVertical: -spacing.sm},
  leadingAction: {alignSelf: 'flex-start'},
});
