import React from 'react';

import type {PolicyInUse, PolicySlot} from '../../api/generated';
import {api} from '../../api/tags';
import {
  BottomSheet,
  LoadErrorNotice,
  Notice,
  OptionList,
  Skeleton,
  type SheetOption,
} from '../../components';
import {joinParts} from '../../utils/text';
import {describeShippingTerms} from './policyLabels';

const APP_POLICY_OPTION: SheetOption<string> = {
  value: '',
  label: 'Flipstack’s policy',
  description: 'Created for you, and follows your Settings.',
};

type PolicySheetProps = {
  slot: PolicySlot;
  title: string;
  currentPolicy: PolicyInUse | undefined;
  /** A null `policyId` returns the slot to the app's policy. */
  onChoose: (policyId: string | null) => void;
  onDismiss: () => void;
};

/** Lists the seller's eBay policies by name. Mount it to open it. */
export function PolicySheet({
  slot,
  title,
  currentPolicy,
  onChoose,
  onDismiss,
}: PolicySheetProps) {
  const {data, error, isFetching, refetch} =
    api.useListMarketplacePoliciesQuery(
      {slot},
      {refetchOnMountOrArgChange: true},
    );
  const isOwnPolicy = currentPolicy?.isSellerChoice ?? false;
  const appPolicyId = isOwnPolicy ? undefined : currentPolicy?.policyId;
  const ownOptions = data?.options
    .filter(option => option.policyId !== appPolicyId)
    .map(option => ({
      value: option.policyId,
      label: option.name,
      disabled: option.unusableReason !== null,
      description:
        option.unusableReason ??
        joinParts([describeShippingTerms(option), option.note]),
    }));
  return (
    <BottomSheet isVisible title={title} onDismiss={onDismiss}>
      <OptionList
        label={title}
        options={[APP_POLICY_OPTION, ...(ownOptions ?? [])]}
        value={isOwnPolicy ? currentPolicy?.policyId : APP_POLICY_OPTION.value}
        onChange={policyId => {
          onDismiss();
          onChoose(policyId || null);
        }}
      />
      {!data && isFetching && <Skeleton height={52} />}
      {error && !isFetching && (
        <LoadErrorNotice
          title="Couldn’t load your eBay policies"
          error={error}
          onRetry={refetch}
        />
      )}
      {ownOptions?.length === 0 && (
        <Notice
          tone="neutral"
          message="You have no other policy of this kind. Any that you create on eBay will appear here."
        />
      )}
    </BottomSheet>
  );
}
