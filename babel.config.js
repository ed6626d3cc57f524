const apiUrl = process.env.FLIPSTACK_API_URL ?? '';

function assertHttpsUrl(url) {
  if (!url.startsWith('https://') || !URL.canParse(url)) {
    throw new Error(
      `A release bundle requires FLIPSTACK_API_URL to be an https:// URL, received "${url}". See docs/devices.md.`,
    );
  }
}

module.exports = api => {
  const isMetro = api.caller(caller => caller?.name === 'metro');
  if (isMetro && api.env('production')) {
    assertHttpsUrl(apiUrl);
  }
  return {
    presets: ['module:@react-native/babel-preset'],
    plugins: [
      ['transform-define', {FLIPSTACK_API_URL: apiUrl}],
      // The worklets plugin must be last.
      'react-native-worklets/plugin',
    ],
  };
};
