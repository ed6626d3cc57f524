import {useNavigation} from '@react-navigation/native';
import React from 'react';
import type {StyleProp, ViewStyle} from 'react-native';

import {api} from '../../api/tags';
import {IconRow, RowGroup} from '../../components';
import {pluralize} from '../../utils/text';
import {describeShipBy} from './shipBy';

/** A row that opens ToShip. Renders nothing while no order awaits shipment. */
export function ToShipEntry({style}: {style?: StyleProp<ViewStyle>}) {
  const navigation = useNavigation();
  const {data} = api.useListOrdersToShipQuery();
  const [earliestOrder] = data?.orders ?? [];
  if (!data || !earliestOrder) {
    return null;
  }
  const {label, tone} = describeShipBy(earliestOrder.shipBy);
  return (
    <RowGroup style={style}>
      <IconRow
        icon="package-variant-closed"
        tone={tone === 'neutral' ? 'primary' : 'warning'}
        title={`${pluralize(data.orderCount, 'order')} to ship`}
        subtitle={data.orderCount > 1 ? `${label} (earliest)` : label}
        onPress={() => navigation.navigate('ToShip')}
      />
    </RowGroup>
  );
}
