import type {ConnectionState} from '../../api/generated';
import type {IconName} from '../../components';
import type {Tone} from '../../theme';

interface StateAppearance {
  title: string;
  chipLabel: string;
  icon: IconName;
  tone: Tone;
}

export const CONNECTION_STATES: Record<ConnectionState, StateAppearance> = {
  not_configured: {
    title: 'Publishing isn’t available yet',
    chipLabel: 'Not available',
    icon: 'store-off-outline',
    tone: 'neutral',
  },
  disconnected: {
    title: 'Sell from your own eBay account',
    chipLabel: 'Not connected',
    icon: 'link-variant-off',
    tone: 'neutral',
  },
  needs_reconnect: {
    title: 'Reconnect eBay',
    chipLabel: 'Signed out',
    icon: 'link-variant-off',
    tone: 'warning',
  },
  registration_incomplete: {
    title: 'Finish registering as a seller',
    chipLabel: 'Can’t sell yet',
    icon: 'account-alert-outline',
    tone: 'warning',
  },
  needs_postal_code: {
    title: 'Where do you ship from?',
    chipLabel: 'Needs ZIP code',
    icon: 'map-marker-outline',
    tone: 'primary',
  },
  opt_in_pending: {
    title: 'Waiting for eBay',
    chipLabel: 'Waiting for eBay',
    icon: 'clock-outline',
    tone: 'primary',
  },
  setting_up: {
    title: 'Almost there',
    chipLabel: 'Setting up',
    icon: 'cog-outline',
    tone: 'primary',
  },
  setup_failed: {
    title: 'Setup didn’t finish',
    chipLabel: 'Setup failed',
    icon: 'alert-circle-outline',
    tone: 'error',
  },
  envelope_refused: {
    title: 'No envelope shipping',
    chipLabel: 'Ground only',
    icon: 'email-alert-outline',
    tone: 'warning',
  },
  ready: {
    title: 'eBay is connected',
    chipLabel: 'Connected',
    icon: 'check',
    tone: 'success',
  },
};

/** True when the server holds a grant, whether or not setup has finished. */
export function hasGrant(state: ConnectionState): boolean {
  return !['not_configured', 'disconnected', 'needs_reconnect'].includes(state);
}
