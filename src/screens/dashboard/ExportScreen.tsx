import React, {useState} from 'react';
import {View} from 'react-native';

import type {ExportSummary} from '../../api/generated';
import {api} from '../../api/tags';
import {
  AmountRowSkeleton,
  Button,
  LoadErrorNotice,
  Notice,
  Panel,
  Screen,
  SectionLabel,
  Skeleton,
  Text,
} from '../../components';
import {useIsOnline} from '../../hooks/useIsOnline';
import type {RootScreenProps} from '../../navigation/types';
import {pluralize} from '../../utils/text';
import {listRangePresets, type DateRange} from './exportRanges';
import {RangeFields} from './RangeFields';
import {describePendingCount} from './saleLabels';
import {TotalsBreakdown} from './Totals';
import {useCsvExport} from './useCsvExport';

export function ExportScreen({navigation, route}: RootScreenProps<'Export'>) {
  const isOnline = useIsOnline();
  const [range, setRange] = useState<DateRange>(
    route.params ?? listRangePresets()[0].range,
  );
  const {
    currentData: summary,
    error,
    isFetching,
    refetch,
  } = api.useGetExportSummaryQuery(range, {refetchOnMountOrArgChange: true});
  const {exportCsv, isExporting, errorMessage} = useCsvExport();
  const pendingCount = summary?.totals.pendingCount ?? 0;

  return (
    <Screen
      title="Export CSV"
      footer={
        <>
          {errorMessage && <Notice tone="error" message={errorMessage} />}
          {!isOnline && (
            <Text variant="footnote" color="textSecondary" align="center">
              Go online to export your sales.
            </Text>
          )}
          <Button
            label={pendingCount > 0 ? 'Export anyway' : 'Export CSV'}
            icon="export-variant"
            disabled={!isOnline || !summary}
            isLoading={isExporting}
            onPress={() => summary && exportCsv(range, summary.fileName)}
          />
        </>
      }>
      <RangeFields range={range} onChange={setRange} />
      {pendingCount > 0 && (
        <Notice
          tone="warning"
          icon="clock-outline"
          title={describePendingCount(pendingCount)}
          message="Fees or postage that haven’t arrived yet are missing from the file, so its net may be too high."
          action={{
            label: 'Review them',
            onPress: () =>
              navigation.navigate('Sales', {...range, isPending: true}),
          }}
        />
      )}
      {error && !isFetching && isOnline && (
        <LoadErrorNotice
          title="Couldn’t load these dates"
          error={error}
          onRetry={refetch}
        />
      )}
      {summary && <FileSummary summary={summary} />}
      {!summary && isFetching && <FileSummarySkeleton />}
    </Screen>
  );
}

function FileSummarySkeleton() {
  return (
    <>
      <Skeleton width={88} height={16} />
      <Panel>
        <Skeleton width="35%" height={24} />
        <Skeleton width="90%" />
        <AmountRowSkeleton />
      </Panel>
    </>
  );
}

function FileSummary({summary: {totals}}: {summary: ExportSummary}) {
  const hasSales = totals.saleCount > 0;
  return (
    <>
      <SectionLabel>In the file</SectionLabel>
      <Panel>
        <View>
          <Text variant="title">
            {hasSales ? pluralize(totals.saleCount, 'sale') : 'No sales'}
          </Text>
          <Text variant="caption" color="textSecondary">
            {hasSales
              ? 'One row each, with its date, order, title, sale, fees, shipping, promo fee and net.'
              : 'The file will have only its column headings.'}
          </Text>
        </View>
        {hasSales && <TotalsBreakdown totals={totals} />}
      </Panel>
    </>
  );
}
