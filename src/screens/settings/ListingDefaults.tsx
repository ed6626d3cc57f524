import {useNavigation} from '@react-navigation/native';
import React from 'react';

import type {User} from '../../api/types';
import {IconRow, RowGroup, SectionLabel} from '../../components';
import {OptionSettingRow} from './OptionSettingRow';
import {FORMAT_OPTIONS} from './settingOptions';
import {parsePromoteRateSetting} from './settingRules';
import {TextSettingRow} from './TextSettingRow';
import {useSaveSetting} from './useSaveSetting';

export function ListingDefaults({user}: {user: User}) {
  const navigation = useNavigation();
  const saveSetting = useSaveSetting();
  return (
    <>
      <SectionLabel>Listing defaults</SectionLabel>
      <RowGroup>
        <OptionSettingRow
          title="Format"
          icon="tag-outline"
          options={FORMAT_OPTIONS}
          value={user.defaultFormat}
          onChange={defaultFormat => saveSetting({defaultFormat})}
        />
        <TextSettingRow
          title="Promote rate"
          icon="bullhorn-outline"
          value={`${user.defaultPromoteRate}%`}
          editor={{
            description:
              'The rate that new cards start with when you promote them. eBay charges it only on a sale that it credits to the ad.',
            initialText: String(user.defaultPromoteRate),
            fieldProps: {
              label: 'Rate',
              suffix: '%',
              inputMode: 'decimal',
              selectTextOnFocus: true,
            },
            parse: parsePromoteRateSetting,
          }}
        />
        <IconRow
          title="Policy IDs"
          icon="file-document-outline"
          onPress={() => navigation.navigate('Policies')}
        />
      </RowGroup>
    </>
  );
}
