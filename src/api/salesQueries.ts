import type {ListSalesApiArg, SalePage} from './generated';
import {api} from './tags';

export type SalesFilter = Pick<
  ListSalesApiArg,
  'startDate' | 'endDate' | 'isPending'
>;

/** The generator emits no infinite queries. */
export const salesQueries = api.injectEndpoints({
  endpoints: build => ({
    loadSales: build.infiniteQuery<SalePage, SalesFilter, string>({
      infiniteQueryOptions: {
        initialPageParam: '',
        getNextPageParam: lastPage => lastPage.nextCursor,
      },
      query: ({queryArg, pageParam}) => ({
        url: '/sales',
        params: {...queryArg, cursor: pageParam || undefined},
      }),
      providesTags: ['Sales'],
    }),
  }),
});
