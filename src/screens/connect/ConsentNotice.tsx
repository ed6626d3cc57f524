import React from 'react';

import {Notice} from '../../components';
import type {ConsentProgress} from './useConsent';

export function ConsentNotice({progress}: {progress: ConsentProgress}) {
  switch (progress.step) {
    case 'inBrowser':
      return (
        <Notice
          icon="open-in-new"
          title="Finish in your browser"
          message="Sign in to eBay and agree. You’ll come straight back here."
        />
      );
    case 'declined':
      return (
        <Notice
          tone="warning"
          title="You didn’t allow access"
          message="Nothing changed on eBay. You can keep scanning and pricing, and connect when you’re ready."
        />
      );
    case 'failed':
      return (
        <Notice
          tone="error"
          title="That didn’t connect"
          message={progress.message}
        />
      );
    default:
      return null;
  }
}
