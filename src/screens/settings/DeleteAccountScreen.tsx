import React, {useState} from 'react';

import {api} from '../../api/tags';
import {
  Button,
  IconRow,
  Notice,
  Panel,
  ProgressBar,
  RowGroup,
  Screen,
  SectionLabel,
  SwitchRow,
  Text,
  useConfirm,
} from '../../components';
import {useInventorySummary} from '../../hooks/useInventory';
import {useIsOnline} from '../../hooks/useIsOnline';
import {useCurrentUser} from '../../hooks/useSession';
import {useUnsentWork} from '../../hooks/useUnsentWork';
import type {RootScreenProps} from '../../navigation/types';
import {joinParts, pluralize} from '../../utils/text';
import {useAccountDeletion} from './useAccountDeletion';

const STAY_LIVE_WARNING =
  'They stay on eBay and can still sell, and you won’t be able to manage them from Flipstack.';

/** Undefined counts mean that the listings are unknown, so some may be live. */
function useLiveListings() {
  const liveCount = useInventorySummary()?.listed.count;
  const pendingCount = api.useGetPublishProgressQuery().data?.pendingCount;
  return {
    hasListings: liveCount !== 0 || Boolean(pendingCount),
    label: liveCount ? pluralize(liveCount, 'live listing') : 'live listings',
  };
}

export function DeleteAccountScreen({
  navigation,
}: RootScreenProps<'DeleteAccount'>) {
  const confirm = useConfirm();
  const isOnline = useIsOnline();
  const user = useCurrentUser();
  const {hasUnsentWork} = useUnsentWork();
  const listings = useLiveListings();
  const {progress, startDeletion} = useAccountDeletion();
  const [isEndingChosen, setIsEndingChosen] = useState(true);
  const isConnected = user?.marketplaceConnected ?? false;
  const shouldEndListings =
    listings.hasListings && isConnected && isEndingChosen;
  const isRunning = progress.step === 'ending' || progress.step === 'deleting';

  async function confirmDeletion() {
    const outcome = shouldEndListings ? 'will be ended' : 'will stay on eBay';
    const isConfirmed = await confirm({
      title: 'Delete your account?',
      message: joinParts(
        [
          listings.hasListings && `Your ${listings.label} ${outcome}.`,
          'Every card, photo and sale is erased. This can’t be undone.',
        ],
        ' ',
      ),
      confirmLabel: 'Delete forever',
      cancelLabel: 'Keep my account',
      isDestructive: true,
    });
    if (isConfirmed) {
      await startDeletion(shouldEndListings);
    }
  }

  if (progress.step === 'ending') {
    const {finishedCount, totalCount} = progress;
    const title = totalCount
      ? `Ending listings: ${finishedCount} of ${totalCount}`
      : 'Ending listings';
    return (
      <Screen
        title="Delete account"
        footer={
          <Button
            label="Keep my account"
            variant="secondary"
            onPress={navigation.goBack}
          />
        }>
        <Panel>
          <Text role="heading" variant="title">
            {title}
          </Text>
          <ProgressBar
            label={title}
            progress={finishedCount / (totalCount || 1)}
          />
          <Text color="textSecondary">
            Your account is deleted as soon as the last one ends. If you leave
            this screen, the listings still end but your account stays.
          </Text>
        </Panel>
      </Screen>
    );
  }

  return (
    <Screen
      title="Delete account"
      footer={
        <Button
          label="Delete account"
          variant="destructive"
          disabled={!isOnline}
          isLoading={isRunning}
          onPress={confirmDeletion}
        />
      }>
      {progress.step === 'failed' && (
        <Notice
          tone="error"
          title="Your account wasn’t deleted"
          message={progress.message}
        />
      )}
      {listings.hasListings && isConnected && (
        <Panel>
          <SwitchRow
            label={`End my ${listings.label} first`}
            description={
              isEndingChosen
                ? 'Buyers will no longer see them on eBay.'
                : STAY_LIVE_WARNING
            }
            value={isEndingChosen}
            onChange={setIsEndingChosen}
          />
        </Panel>
      )}
      {listings.hasListings && !isConnected && (
        <Notice
          tone="warning"
          title={`Connect eBay to end your ${listings.label}`}
          message={STAY_LIVE_WARNING}
          action={{
            label: 'Connect eBay',
            onPress: () => navigation.navigate('ConnectAccount'),
          }}
        />
      )}
      <SectionLabel>Erased for good</SectionLabel>
      <RowGroup>
        <IconRow
          icon="cards-outline"
          tone="neutral"
          title="Every card and photo"
          subtitle={
            hasUnsentWork
              ? 'Including the ones still waiting to upload.'
              : 'From your account and from this phone.'
          }
        />
        <IconRow
          icon="chart-line"
          tone="neutral"
          title="Your sales history"
          subtitle="And the sold prices you added."
        />
        <IconRow
          icon="account-outline"
          tone="neutral"
          title="Your settings and eBay connection"
          subtitle="Your eBay account and its money aren’t affected."
        />
      </RowGroup>
      <Notice
        icon="file-delimited-outline"
        title="Need your sales for tax?"
        message="Save them as a CSV file before you go."
        action={{
          label: 'Export CSV',
          onPress: () => navigation.navigate('Export'),
        }}
      />
    </Screen>
  );
}
