import {NativeModules} from 'react-native';

/** Inlined by babel.config.js; empty when the environment variable is unset. */
declare const FLIPSTACK_API_URL: string;

const DEVELOPMENT_API_PORT = 5050;

function getMetroHostname(): string {
  const {scriptURL} = NativeModules.SourceCode.getConstants();
  // A debug build that cannot reach Metro runs a file:// bundle with no host.
  return new URL(scriptURL).hostname || 'localhost';
}

/**
 * Returns the API's address without a trailing slash. Only a debug build uses
 * the default: a release bundle does not build without `configuredUrl`.
 */
export function getApiBaseUrl(configuredUrl = FLIPSTACK_API_URL): string {
  if (configuredUrl) {
    return configuredUrl.replace(/\/+$/, '');
  }
  return `http://${getMetroHostname()}:${DEVELOPMENT_API_PORT}`;
}
