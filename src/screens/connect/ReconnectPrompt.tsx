import {useNavigation} from '@react-navigation/native';
import React from 'react';

import {Dialog} from '../../components';
import {useReconnectPrompt} from '../../hooks/useSession';

/** Opens over any screen once a request has answered 401 `reauth`. */
export function ReconnectPrompt() {
  const navigation = useNavigation();
  const {isVisible, dismiss} = useReconnectPrompt();
  return (
    <Dialog
      isVisible={isVisible}
      title="Reconnect eBay"
      message="eBay signed Flipstack out. Your listings are still live, but publishing and sales tracking are paused until you reconnect."
      onDismiss={dismiss}
      actions={[
        {
          label: 'Reconnect',
          onPress() {
            dismiss();
            navigation.navigate('ConnectAccount');
          },
        },
        {label: 'Not now', variant: 'text', onPress: dismiss},
      ]}
    />
  );
}
