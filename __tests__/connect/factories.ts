import type {
  ConnectionState,
  MarketplaceConnection,
} from '../../src/api/generated';

export function buildConnection(
  state: ConnectionState,
  overrides: Partial<MarketplaceConnection> = {},
): MarketplaceConnection {
  const hasAccount = state !== 'disconnected' && state !== 'not_configured';
  return {
    state,
    canPublish: state === 'ready' || state === 'envelope_refused',
    message: `The server’s message for ${state}.`,
    detail: null,
    username: hasAccount ? 'harbor_cards' : null,
    policies: [],
    ...overrides,
  };
}
