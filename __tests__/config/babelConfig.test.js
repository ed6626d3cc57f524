const originalEnvironment = process.env;

function loadMetroBabelConfig({apiUrl, envName}) {
  process.env = {...originalEnvironment, FLIPSTACK_API_URL: apiUrl};
  jest.resetModules();
  return require('../../babel.config')({
    caller: select => select({name: 'metro'}),
    env: name => name === envName,
  });
}

afterEach(() => {
  process.env = originalEnvironment;
});

it.each([undefined, 'http://api.example.com', 'api.example.com', 'https://'])(
  'rejects a release bundle whose API address is %s',
  apiUrl => {
    expect(() => loadMetroBabelConfig({apiUrl, envName: 'production'})).toThrow(
      'requires FLIPSTACK_API_URL',
    );
  },
);

it.each([
  ['production', 'https://api.example.com'],
  ['development', 'http://192.168.1.20:5050'],
])('inlines the API address in a %s bundle', (envName, apiUrl) => {
  const {plugins} = loadMetroBabelConfig({apiUrl, envName});

  expect(plugins).toContainEqual([
    'transform-define',
    {FLIPSTACK_API_URL: apiUrl},
  ]);
});
