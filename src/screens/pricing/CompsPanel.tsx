import {useNavigation} from '@react-navigation/native';
import React from 'react';
import {StyleSheet, View} from 'react-native';

import {getErrorMessage, OFFLINE_MESSAGE} from '../../api/errors';
import type {CardComps} from '../../api/generated';
import type {Card} from '../../api/types';
import {
  Button,
  Icon,
  Notice,
  Panel,
  Skeleton,
  StatusChip,
  Text,
  Touchable,
} from '../../components';
import {useCachedCard} from '../../hooks/useCards';
import {useIsOnline} from '../../hooks/useIsOnline';
import {sizes, spacing} from '../../theme';
import {pluralize} from '../../utils/text';
import {GRADE_LABELS} from './labels';
import {PriceChart} from './PriceChart';
import {PriceRange} from './PriceRange';
import {SourceUnavailableNotice} from './SourceUnavailableNotice';
import {useComps} from './useComps';
import {useSoldSearch} from './useSoldSearch';

const CHART_HEIGHT = 56;

type CompsPanelProps = {
  cardId: string;
  /** The format in an unsaved form, which decides the price that Comps offers. */
  format?: Card['format'];
};

/** The summary of a card's sales, which opens the Comps screen. */
export function CompsPanel({cardId, format}: CompsPanelProps) {
  const navigation = useNavigation();
  const isOnline = useIsOnline();
  const {
    comps: loadedComps,
    isOutdated,
    isLoading,
    error,
    refetch,
  } = useComps(cardId);
  const comps = isOutdated ? undefined : loadedComps;
  const grade = comps?.pricingGrade;
  const summary = grade && comps.summaries[grade];
  const linkLabel = summary
    ? `${pluralize(summary.saleCount, 'sale')} · 90 days`
    : 'See all';

  function renderContent() {
    if (comps) {
      return <CompsPanelContent comps={comps} onRetry={refetch} />;
    }
    if (!isOnline) {
      return (
        <Text color="textSecondary">
          {OFFLINE_MESSAGE}. Sold prices load when you’re back online.
        </Text>
      );
    }
    if (error && !isLoading) {
      return (
        <Notice
          tone="error"
          message={getErrorMessage(error)}
          action={{label: 'Retry', onPress: refetch}}
        />
      );
    }
    return (
      <View accessible aria-label="Loading comps" style={styles.skeleton}>
        <Skeleton height={CHART_HEIGHT} />
        <Skeleton height={38} />
      </View>
    );
  }

  return (
    <Panel style={styles.panel}>
      <View style={styles.header}>
        <Text role="heading" variant="heading">
          {grade && grade !== 'raw' ? `${GRADE_LABELS[grade]} comps` : 'Comps'}
        </Text>
        {comps?.isIdentified && (
          <Touchable
            aria-label={`Sold comps, ${linkLabel}`}
            onPress={() => navigation.navigate('Comps', {cardId, format})}
            style={styles.link}>
            <Text variant="bodyStrong" color="primary" style={styles.linkText}>
              {linkLabel}
            </Text>
            <Icon name="chevron-right" size={18} color="primary" />
          </Touchable>
        )}
      </View>
      {renderContent()}
    </Panel>
  );
}

type CompsPanelContentProps = {comps: CardComps; onRetry: () => void};

function CompsPanelContent({comps, onRetry}: CompsPanelContentProps) {
  const {cardId, pricingGrade: grade} = comps;
  const navigation = useNavigation();
  const card = useCachedCard(cardId);
  const openSoldSearch = useSoldSearch();
  const summary = grade && comps.summaries[grade];
  const isUnavailable = comps.sourceStatus === 'unavailable';

  if (!comps.isIdentified) {
    return (
      <Text color="textSecondary">
        Save the player and set to see what this card sells for.
      </Text>
    );
  }
  if (summary) {
    return (
      <>
        <PriceChart
          comps={comps}
          grade={grade}
          summary={summary}
          height={CHART_HEIGHT}
        />
        <PriceRange summary={summary} />
        {summary.isThin && <Warning label="Few sales, so a rough guide" />}
        {summary.isWidelySpread && <Warning label="Prices vary a lot" />}
        {isUnavailable && <Warning label="Source unavailable, may be behind" />}
      </>
    );
  }
  return (
    <>
      {isUnavailable && grade ? (
        <SourceUnavailableNotice hasSales={false} onRetry={onRetry} />
      ) : (
        <Text color="textSecondary">{describeMissingComps(comps)}</Text>
      )}
      <View style={styles.actions}>
        <Button
          label="Find sold listings"
          variant="secondary"
          size="small"
          onPress={() => openSoldSearch(card)}
          style={styles.action}
        />
        {grade && (
          <Button
            label="Add sales"
            variant="secondary"
            size="small"
            onPress={() => navigation.navigate('AddSales', {cardId})}
            style={styles.action}
          />
        )}
      </View>
    </>
  );
}

function describeMissingComps({pricingGrade, sourceStatus}: CardComps): string {
  if (pricingGrade === null) {
    return 'We suggest prices for raw, PSA 9 and PSA 10 cards. Look this grade up and type a price.';
  }
  return sourceStatus === 'not_configured'
    ? 'No recent sales added for this card yet. Add some from eBay, or type a price.'
    : 'No sales found in the last 90 days. Add some, or type a price.';
}

function Warning({label}: {label: string}) {
  return <StatusChip tone="warning" icon="alert-outline" label={label} />;
}

const styles = StyleSheet.create({
  panel: {paddingTop: spacing.xs, gap: spacing.sm},
  header: {
    minHeight: sizes.touchTarget,
    marginBottom: -spacing.xs,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    alignContent: 'center',
    justifyContent: 'space-between',
    columnGap: spacing.sm,
  },
  link: {
    minHeight: sizes.touchTarget,
    flexShrink: 1,
    flexDirection: 'row',
    alignItems: 'center',
    marginRight: -spacing.xs,
  },
  linkText: {flexShrink: 1},
  skeleton: {gap: spacing.sm},
  actions: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    gap: spacing.sm,
    marginTop: spacing.xs,
  },
  action: {flexGrow: 1, flexShrink: 1},
});
