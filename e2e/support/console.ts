import type {BrowserContext} from '@playwright/test';

const IGNORED_MESSAGES = [
  // Chromium's own log of a 4xx response or of a request made while offline.
  /^Failed to load resource/,
  /^WebSocket connection to .* failed/,
  // react-native-web's notices about phone APIs that Paper and React
  // Navigation use.
  /^props\.pointerEvents is deprecated/,
  /^"shadow\*" style props are deprecated/,
  /^Animated: `useNativeDriver` is not supported/,
  // Reanimated's notice that the screenshots project emulates Reduce Motion.
  /Reduced motion setting is enabled/,
];

/** Collects console errors, warnings, uncaught errors and HTTP 500 responses. */
export function collectProblems(context: BrowserContext): string[] {
  const problems: string[] = [];
  context.on('console', message => {
    const text = message.text();
    const isProblem = ['error', 'warning'].includes(message.type());
    if (isProblem && !IGNORED_MESSAGES.some(pattern => pattern.test(text))) {
      problems.push(`console.${message.type()}: ${text}`);
    }
  });
  context.on('weberror', webError => {
    problems.push(`uncaught: ${webError.error().stack}`);
  });
  context.on('response', response => {
    if (response.status() === 500) {
      problems.push(`HTTP 500: ${response.url()}`);
    }
  });
  return problems;
}
