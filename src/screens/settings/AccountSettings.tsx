import {useNavigation} from '@react-navigation/native';
import React from 'react';

import type {User} from '../../api/types';
import {IconRow, RowGroup, SectionLabel, useConfirm} from '../../components';
import {useAppearance} from '../../hooks/useAppearance';
import {useSessionActions} from '../../hooks/useSession';
import {useUnsentWork} from '../../hooks/useUnsentWork';
import {pluralize} from '../../utils/text';
import {OptionSettingRow} from './OptionSettingRow';
import {APPEARANCE_OPTIONS, listTimeZoneOptions} from './settingOptions';
import {useSaveSetting} from './useSaveSetting';

function useConfirmedSignOut() {
  const confirm = useConfirm();
  const {signOut} = useSessionActions();
  const {hasUnsentWork, cardCount} = useUnsentWork();
  const subject =
    cardCount > 0
      ? `Changes to ${pluralize(cardCount, 'card')}`
      : 'Some changes';
  return async () => {
    const isConfirmed = await confirm(
      hasUnsentWork
        ? {
            title: 'Sign out with unsent work?',
            message: `${subject} haven’t uploaded yet. They stay only on this phone, and upload when you sign in here again.`,
            confirmLabel: 'Sign out anyway',
            isDestructive: true,
          }
        : {
            title: 'Sign out?',
            message: 'Your cards, listings and sales stay in your account.',
            confirmLabel: 'Sign out',
          },
    );
    if (isConfirmed) {
      await signOut();
    }
  };
}

/** Usable without `user`, so that a failed profile request cannot block sign-out. */
export function AccountSettings({user}: {user: User | undefined}) {
  const navigation = useNavigation();
  const {appearance, setAppearance} = useAppearance();
  const saveSetting = useSaveSetting();
  const confirmSignOut = useConfirmedSignOut();
  return (
    <>
      <SectionLabel>General</SectionLabel>
      <RowGroup>
        <OptionSettingRow
          title="Appearance"
          icon="theme-light-dark"
          options={APPEARANCE_OPTIONS}
          value={appearance}
          onChange={setAppearance}
        />
        {user && (
          <OptionSettingRow
            title="Time zone"
            icon="earth"
            subtitle="For Dashboard and CSV dates"
            options={listTimeZoneOptions(user.timeZone)}
            value={user.timeZone}
            onChange={timeZone => saveSetting({timeZone})}
          />
        )}
        <IconRow
          title="What Flipstack stores"
          icon="shield-lock-outline"
          onPress={() => navigation.navigate('StoredData')}
        />
      </RowGroup>
      <SectionLabel>Account</SectionLabel>
      <RowGroup>
        <IconRow
          title="Sign out"
          subtitle={user?.email}
          icon="logout"
          onPress={confirmSignOut}
        />
        <IconRow
          title="Delete account"
          icon="trash-can-outline"
          tone="error"
          onPress={() => navigation.navigate('DeleteAccount')}
        />
      </RowGroup>
    </>
  );
}
