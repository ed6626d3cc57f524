import {test as base, expect} from '@playwright/test';
import {ApiClient} from './api';
import {AppDriver} from './app';
import {collectProblems} from './console';

const DEFAULT_CONFIDENCE = 0.94;

type Fixtures = {api: ApiClient; app: AppDriver; consoleCheck: void};

export const test = base.extend<Fixtures>({
  api: async ({request}, use) => {
    const api = new ApiClient(request);
    await api.put('/dev/identifier', {confidence: DEFAULT_CONFIDENCE});
    await use(api);
  },
  app: ({page, api}, use) => use(new AppDriver(page, api)),
  consoleCheck: [
    async ({context}, use) => {
      const problems = collectProblems(context);
      await use();
      expect(problems).toEqual([]);
    },
    {auto: true},
  ],
});

export {expect};
export * from './cards';
export * from './environment';
