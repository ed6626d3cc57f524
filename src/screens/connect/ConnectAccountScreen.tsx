import {useIsFocused} from '@react-navigation/native';
import React, {useCallback, useEffect, useRef, useState} from 'react';
import {ActivityIndicator, StyleSheet, View} from 'react-native';

import type {MarketplaceConnection} from '../../api/generated';
import {api} from '../../api/tags';
import {
  Button,
  EmptyState,
  LoadError,
  Notice,
  Screen,
  Skeleton,
  StatusChip,
  Text,
  TextField,
  useSnackbar,
  type ButtonProps,
} from '../../components';
import {useIsOnline} from '../../hooks/useIsOnline';
import {useOpenUrl} from '../../hooks/useOpenUrl';
import type {RootScreenProps} from '../../navigation/types';
import {useDeviceServices} from '../../services/DeviceServicesContext';
import {radii, spacing, useTheme} from '../../theme';
import {ConnectBenefits} from './ConnectBenefits';
import {CONNECTION_STATES} from './connectionStates';
import {ConsentNotice} from './ConsentNotice';
import {
  parsePostalCode,
  POSTAL_CODE_ERROR,
  POSTAL_CODE_FIELD_PROPS,
} from './postalCode';
import {SELLER_HUB_URL} from './sellerHub';
import {useConsent} from './useConsent';
import {useSetupActions} from './useSetupActions';

const TITLE = 'Connect eBay';

type Props = RootScreenProps<'ConnectAccount'>;

/** Returns to the opening screen when the connection becomes ready. */
function useReturnWhenReady(
  navigation: Props['navigation'],
  connection: MarketplaceConnection | undefined,
  isExchanging: boolean,
) {
  const isFocused = useIsFocused();
  const {haptics} = useDeviceServices();
  const showSnackbar = useSnackbar();
  const hadPendingStep = useRef(false);
  const closeScreen = useCallback(
    () =>
      navigation.canGoBack() ? navigation.goBack() : navigation.replace('Home'),
    [navigation],
  );
  useEffect(() => {
    if (isExchanging || (connection && connection.state !== 'ready')) {
      hadPendingStep.current = true;
    } else if (connection && hadPendingStep.current && isFocused) {
      hadPendingStep.current = false;
      haptics.trigger('success');
      showSnackbar({message: `Connected to eBay as ${connection.username}.`});
      closeScreen();
    }
  }, [connection, isExchanging, isFocused, haptics, showSnackbar, closeScreen]);
  return closeScreen;
}

export function ConnectAccountScreen(props: Props) {
  const {navigation} = props;
  const {colors} = useTheme();
  const isOnline = useIsOnline();
  const openUrl = useOpenUrl();
  const query = api.useGetMarketplaceConnectionQuery();
  const connection = query.data;
  const {progress, openConsentPage} = useConsent(props);
  const setup = useSetupActions(connection?.state);
  const isExchanging = progress.step === 'exchanging';
  // Until the first response, `connection` may be an outdated offline copy.
  const serverConnection = query.fulfilledTimeStamp ? connection : undefined;
  const closeScreen = useReturnWhenReady(
    navigation,
    serverConnection,
    isExchanging,
  );
  const [postalCodeText, setPostalCodeText] = useState('');
  const [postalCodeError, setPostalCodeError] = useState<string>();

  if (isExchanging) {
    return (
      <Screen title={TITLE}>
        <EmptyState
          icon="storefront-outline"
          title="Connecting your account"
          message="Checking that you can sell, and creating your shipping, payment and return policies.">
          <ActivityIndicator color={colors.primary} style={styles.spinner} />
        </EmptyState>
      </Screen>
    );
  }
  if (!connection) {
    return (
      <Screen title={TITLE}>
        {query.error && !query.isFetching ? (
          <LoadError
            title="Couldn’t load your connection"
            error={query.error}
            onRetry={query.refetch}
          />
        ) : (
          <ConnectSkeleton />
        )}
      </Screen>
    );
  }

  function submitPostalCode() {
    const postalCode = parsePostalCode(postalCodeText);
    setPostalCodeError(postalCode ? undefined : POSTAL_CODE_ERROR);
    if (postalCode) {
      setup.savePostalCode(postalCode);
    }
  }

  const requestProps = {
    disabled: !isOnline,
    isLoading: setup.isRunning || progress.step === 'opening',
  };
  const connect = {...requestProps, onPress: openConsentPage};
  const check = {...requestProps, onPress: setup.checkAgain};
  const choosePolicies = {onPress: () => navigation.navigate('Policies')};
  const actionsByState: Record<MarketplaceConnection['state'], ButtonProps[]> =
    {
      not_configured: [{label: 'Go back', onPress: closeScreen}],
      disconnected: [
        {...connect, label: 'Continue to eBay', icon: 'open-in-new'},
      ],
      needs_reconnect: [{...connect, label: 'Reconnect', icon: 'open-in-new'}],
      registration_incomplete: [
        {
          label: 'Finish on eBay',
          icon: 'open-in-new',
          onPress: () => openUrl(SELLER_HUB_URL),
        },
        {...check, label: 'Check again'},
      ],
      needs_postal_code: [
        {...requestProps, label: 'Save ZIP code', onPress: submitPostalCode},
      ],
      opt_in_pending: [
        {label: 'Done', onPress: closeScreen},
        {...check, label: 'Check again'},
      ],
      setting_up: [{...check, label: 'Check again'}],
      setup_failed: [
        {...check, label: 'Try again'},
        {...choosePolicies, label: 'Choose policies'},
      ],
      envelope_refused: [
        {...requestProps, label: 'Ship by ground', onPress: setup.chooseGround},
        {...choosePolicies, label: 'Choose my own policy'},
      ],
      ready: [{label: 'Done', onPress: closeScreen}],
    };
  const {state, message, detail, username} = connection;
  const {title, icon, tone} = CONNECTION_STATES[state];
  const actions = actionsByState[state];
  const isIntroduction = state === 'disconnected';

  return (
    <Screen
      title={TITLE}
      footer={
        <>
          {state === 'needs_postal_code' && (
            <TextField
              {...POSTAL_CODE_FIELD_PROPS}
              value={postalCodeText}
              error={postalCodeError}
              onChangeText={setPostalCodeText}
              onSubmitEditing={submitPostalCode}
            />
          )}
          {!isOnline && actions.some(action => action.disabled) && (
            <Text variant="footnote" color="textSecondary" align="center">
              Go online to continue.
            </Text>
          )}
          {actions.map((action, index) => (
            <Button
              key={action.label}
              variant={index === 0 ? 'primary' : 'text'}
              {...action}
            />
          ))}
        </>
      }>
      <ConsentNotice progress={progress} />
      {setup.errorMessage && (
        <Notice tone="error" message={setup.errorMessage} />
      )}
      <EmptyState
        icon={isIntroduction ? 'storefront-outline' : icon}
        tone={isIntroduction ? 'primary' : tone}
        title={title}
        message={message}>
        {username && (
          <StatusChip
            icon="storefront-outline"
            label={username}
            style={styles.account}
          />
        )}
        {detail && (
          <Notice
            tone="neutral"
            title="What went wrong"
            message={detail}
            style={styles.fullWidth}
          />
        )}
      </EmptyState>
      {isIntroduction && <ConnectBenefits />}
    </Screen>
  );
}

function ConnectSkeleton() {
  return (
    <View accessible aria-label="Loading" aria-busy style={styles.skeleton}>
      <Skeleton width={136} height={136} radius={radii.pill} />
      <Skeleton width="70%" height={24} />
      <Skeleton width="85%" />
      <Skeleton height={200} radius={radii.md} />
    </View>
  );
}

const styles = StyleSheet.create({
  spinner: {marginTop: spacing.md},
  account: {alignSelf: 'center'},
  fullWidth: {
    alignSelf: 'stretch',
    marginTop: spacing.md,
    marginHorizontal: -spacing.lg,
  },
  skeleton: {alignItems: 'center', gap: spacing.lg, paddingTop: spacing.xxl},
});
