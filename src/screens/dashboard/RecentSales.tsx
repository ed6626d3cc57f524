import {useNavigation} from '@react-navigation/native';
import React from 'react';

import type {Dashboard} from '../../api/generated';
import {
  Button,
  EmptyState,
  IconRow,
  RowGroup,
  SectionLabel,
} from '../../components';
import {useCurrentUser} from '../../hooks/useSession';
import {useLayoutSize} from '../../theme';
import {pluralize} from '../../utils/text';
import {SaleRow} from './SaleRow';

export function RecentSales({dashboard}: {dashboard: Dashboard}) {
  const navigation = useNavigation();
  const user = useCurrentUser();
  const {isShort} = useLayoutSize();
  const {period, startDate, endDate, totals, recentSales} = dashboard;

  if (!dashboard.hasSales) {
    return (
      <EmptyState
        icon={isShort ? undefined : 'chart-line'}
        title="No sales yet"
        message="When a card sells, its fees, shipping and profit appear here."
        action={{
          label: user?.marketplaceConnected ? 'List a card' : 'Scan a card',
          onPress: () => navigation.navigate('Home', {screen: 'Scan'}),
        }}
      />
    );
  }
  return (
    <>
      <SectionLabel>Recent sales</SectionLabel>
      <RowGroup>
        {recentSales.map(sale => (
          <SaleRow key={sale.id} sale={sale} />
        ))}
        {recentSales.length === 0 && (
          <IconRow
            icon="calendar-blank-outline"
            tone="neutral"
            title={`Nothing sold in this ${period}`}
          />
        )}
        {totals.saleCount > recentSales.length ? (
          <Button
            variant="text"
            label={`See all ${pluralize(totals.saleCount, 'sale')}`}
            onPress={() => navigation.navigate('Sales', {startDate, endDate})}
          />
        ) : (
          <Button
            variant="text"
            label="See all sales"
            onPress={() => navigation.navigate('Sales')}
          />
        )}
      </RowGroup>
    </>
  );
}
