import React from 'react';

import {api} from '../../../api/tags';
import {
  LoadErrorNotice,
  Notice,
  RowGroup,
  SectionLabel,
} from '../../../components';
import {IconRowSkeleton} from '../../../components/IconRowSkeleton';
import {SaleRow} from '../../dashboard/SaleRow';

/** Links a sold card to its sale. */
export function CardSales({cardId}: {cardId: string}) {
  const {currentData, error, isFetching, refetch} = api.useListSalesQuery({
    cardId,
  });
  if (!currentData) {
    return error && !isFetching ? (
      <LoadErrorNotice
        title="Couldn’t load the sale"
        error={error}
        onRetry={refetch}
      />
    ) : (
      <IconRowSkeleton rowCount={1} />
    );
  }
  if (currentData.sales.length === 0) {
    return (
      <Notice
        icon="clock-outline"
        message="This card sold. Its amounts appear here once eBay sends the order."
      />
    );
  }
  return (
    <>
      <SectionLabel>Sale</SectionLabel>
      <RowGroup>
        {currentData.sales.map(sale => (
          <SaleRow key={sale.id} sale={sale} />
        ))}
      </RowGroup>
    </>
  );
}
