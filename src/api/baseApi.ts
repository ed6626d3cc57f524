import {createApi} from '@reduxjs/toolkit/query/react';

import {baseQuery} from './baseQuery';

/** The empty API that `generated.ts` injects its endpoints into. */
export const baseApi = createApi({
  baseQuery,
  refetchOnReconnect: true,
  endpoints: () => ({}),
});
