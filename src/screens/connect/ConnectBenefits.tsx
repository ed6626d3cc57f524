import React from 'react';

import {IconRow, RowGroup, Text} from '../../components';

export function ConnectBenefits() {
  return (
    <>
      <RowGroup>
        <IconRow
          icon="storefront-outline"
          title="Your listings, your money"
          subtitle="You keep the sale and the buyer."
        />
        <IconRow
          icon="file-document-check-outline"
          title="Policies made for you"
          subtitle="Shipping, payment and returns."
        />
        <IconRow
          icon="chart-line"
          title="Every sale to the cent"
          subtitle="Orders, fees and labels reach your Dashboard."
        />
      </RowGroup>
      <Text variant="caption" color="textSecondary" align="center">
        You sign in on eBay’s own page, so Flipstack never sees your password.
        Nothing is listed until you publish it.
      </Text>
    </>
  );
}
