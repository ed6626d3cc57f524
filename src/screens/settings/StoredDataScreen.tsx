import React from 'react';

import {IconRow, RowGroup, Screen, SectionLabel} from '../../components';

export function StoredDataScreen() {
  return (
    <Screen title="What Flipstack stores">
      <SectionLabel>In your account</SectionLabel>
      <RowGroup>
        <IconRow
          icon="account-outline"
          title="Contact and settings"
          subtitle="Your email address, ship-from ZIP code, time zone and defaults."
        />
        <IconRow
          icon="cards-outline"
          title="Cards and photos"
          subtitle="With their listings and the sold prices you add. Location data is removed from every photo."
        />
        <IconRow
          icon="storefront-outline"
          title="Your eBay connection"
          subtitle="Your username, account and policy IDs, and encrypted access tokens."
        />
        <IconRow
          icon="chart-line"
          title="Sales"
          subtitle="Order numbers, prices, fees and postage for cards you listed here."
        />
      </RowGroup>
      <SectionLabel>On this phone</SectionLabel>
      <RowGroup>
        <IconRow
          icon="cellphone"
          title="A copy for offline use"
          subtitle="Your sign-in, what you viewed recently, your latest export, and photos and edits waiting to upload."
        />
      </RowGroup>
      <SectionLabel>Never stored</SectionLabel>
      <RowGroup>
        <IconRow
          icon="eye-off-outline"
          tone="success"
          title="Buyers, passwords and payment details"
          subtitle="Buyers’ names and addresses, your eBay password and your bank details stay with eBay."
        />
      </RowGroup>
      <SectionLabel>Removing it</SectionLabel>
      <RowGroup>
        <IconRow
          icon="trash-can-outline"
          tone="neutral"
          title="Delete account, in Settings"
          subtitle="Erases all of it, from your account and from this phone."
        />
      </RowGroup>
    </Screen>
  );
}
