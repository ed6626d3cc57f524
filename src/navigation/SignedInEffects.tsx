import React from 'react';
import {ReconnectPrompt} from '../screens/connect/ReconnectPrompt';
import {useConsentReturnLink} from '../screens/connect/useConsentReturnLink';

/** What runs on every screen while a user is signed in. */
export function SignedInEffects() {
  useConsentReturnLink();
  return <ReconnectPrompt />;
}
