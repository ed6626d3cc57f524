import {test as base, expect} from '@playwright/test';
import {ApiClient} from './api';
import {AppDriver} from './app';
import {collectProblems} from './console';

const DEFAULT_CONFIDENCE = 0.94;

type Fixtures = {api: ApiClient; app: AppDriver; consoleCheck: void};

export const test = base.extend<Fixtures>({
  api: async ({request}, provide) => {
    const api = new ApiClient(request);
    await api.put('/dev/identifier', {confidence: DEFAULT_CONFIDENCE});
    await provide(api);
  },
  app: ({page, api}, provide) => provide(new AppDriver(page, api)),
  consoleCheck: [
    async ({context}, provide) => {
      const problems = collectProblems(context);
      await provide();
      expect(problems).toEqual([]);
    },
    {auto: true},
  ],
});

export {expect};
export * from './cards';
export * from './environment';
