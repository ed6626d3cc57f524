import React, {useState} from 'react';
import {StyleSheet, View} from 'react-native';

import {getErrorMessage} from '../../api/errors';
import type {MarketplaceConnection} from '../../api/generated';
import {api} from '../../api/tags';
import {
  Button,
  EmptyState,
  IconBadge,
  IconRowSkeleton,
  LoadError,
  Notice,
  Panel,
  Screen,
  StatusChip,
  Text,
} from '../../components';
import {useIsOnline} from '../../hooks/useIsOnline';
import type {RootScreenProps} from '../../navigation/types';
import {spacing} from '../../theme';
import {joinParts} from '../../utils/text';
import {hasGrant} from '../connect/connectionStates';
import {describeShippingTerms, POLICY_SLOTS} from './policyLabels';
import {PolicySheet} from './PolicySheet';

export function PoliciesScreen({navigation}: RootScreenProps<'Policies'>) {
  const {data, error, refetch} = api.useGetMarketplaceConnectionQuery();

  function renderContent() {
    if (!data) {
      return error ? (
        <LoadError
          title="Couldn’t load your policies"
          error={error}
          onRetry={refetch}
        />
      ) : (
        <IconRowSkeleton rowCount={POLICY_SLOTS.length} />
      );
    }
    if (hasGrant(data.state)) {
      return <PolicyPanels connection={data} />;
    }
    return data.state === 'not_configured' ? (
      <EmptyState
        icon="file-document-outline"
        title="No policies yet"
        message={data.message}
      />
    ) : (
      <EmptyState
        icon="file-document-outline"
        title="Policies come with eBay"
        message="Connect your account, and Flipstack creates its shipping, payment and return policies."
        action={{
          label: 'Connect eBay',
          onPress: () => navigation.navigate('ConnectAccount'),
        }}
      />
    );
  }

  return <Screen title="Policy IDs">{renderContent()}</Screen>;
}

function PolicyPanels({connection}: {connection: MarketplaceConnection}) {
  const {state, message, detail} = connection;
  return (
    <>
      {state === 'ready' ? (
        <Text variant="caption" color="textSecondary" style={styles.note}>
          New listings use these eBay policies. You can swap any of them for one
          of your own. Live listings keep theirs.
        </Text>
      ) : (
        <Notice tone="warning" message={joinParts([message, detail], ' ')} />
      )}
      {POLICY_SLOTS.map(slotLabels => (
        <PolicyPanel
          key={slotLabels.slot}
          {...slotLabels}
          connection={connection}
        />
      ))}
    </>
  );
}

type PolicyPanelProps = (typeof POLICY_SLOTS)[number] & {
  connection: MarketplaceConnection;
};

function PolicyPanel({slot, label, icon, connection}: PolicyPanelProps) {
  const isOnline = useIsOnline();
  const [isChoosing, setIsChoosing] = useState(false);
  const [choosePolicy, choice] = api.useChooseMarketplacePolicyMutation();
  const policy = connection.policies.find(item => item.slot === slot);
  const terms = policy && describeShippingTerms(policy);
  return (
    <Panel style={styles.panel}>
      <View style={styles.heading}>
        <IconBadge name={icon} />
        <Text role="heading" variant="heading" style={styles.label}>
          {label}
        </Text>
        <Button
          label={policy ? 'Change' : 'Choose'}
          accessibilityLabel={`Change policy: ${label}`}
          variant="text"
          disabled={!isOnline}
          isLoading={choice.isLoading}
          onPress={() => setIsChoosing(true)}
        />
      </View>
      <View>
        <Text variant="bodyStrong" color={policy ? 'text' : 'textSecondary'}>
          {policy?.name ?? 'None yet'}
        </Text>
        {terms ? (
          <Text variant="caption" color="textSecondary">
            {terms}
          </Text>
        ) : null}
        {policy && (
          <Text selectable variant="caption" color="textSecondary">
            ID {policy.policyId}
          </Text>
        )}
      </View>
      {policy?.isSellerChoice && (
        <StatusChip
          label="Your own policy"
          icon="account-outline"
          tone="primary"
        />
      )}
      {choice.error && (
        <Notice tone="error" message={getErrorMessage(choice.error)} />
      )}
      {isChoosing && (
        <PolicySheet
          slot={slot}
          title={label}
          currentPolicy={policy}
          onChoose={policyId => choosePolicy({slot, policyChoice: {policyId}})}
          onDismiss={() => setIsChoosing(false)}
        />
      )}
    </Panel>
  );
}

const styles = StyleSheet.create({
  note: {marginHorizontal: spacing.xs},
  panel: {gap: spacing.sm, paddingTop: spacing.md},
  heading: {flexDirection: 'row', alignItems: 'center', gap: spacing.md},
  label: {flex: 1},
});
