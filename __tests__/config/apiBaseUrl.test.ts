import {NativeModules} from 'react-native';

import {getApiBaseUrl} from '../../src/config/apiBaseUrl';

function setScriptUrl(scriptURL: string) {
  jest
    .spyOn(NativeModules.SourceCode, 'getConstants')
    .mockReturnValue({scriptURL});
}

afterEach(() => {
  jest.restoreAllMocks();
});

it('returns the configured address without a trailing slash', () => {
  expect(getApiBaseUrl('https://api.example.com/')).toBe(
    'https://api.example.com',
  );
});

it('defaults to port 5050 on the host that serves Metro', () => {
  setScriptUrl('http://192.168.1.20:8081/index.bundle?platform=ios');

  expect(getApiBaseUrl('')).toBe('http://192.168.1.20:5050');
});

it('defaults to localhost when the bundle is a file', () => {
  setScriptUrl('file:///Flipstack.app/main.jsbundle');

  expect(getApiBaseUrl('')).toBe('http://localhost:5050');
});
