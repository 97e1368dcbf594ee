import {getServerUrl} from '../services/server/serverAddress';
import {refreshOrders} from '../services/supplies/orders';
import {
  suppliesSetting,
  type SuppliesState,
} from '../services/supplies/suppliesState';
import {createQueryFn, localApi, remoteApi} from './api';

export interface SuppliesOverview extends SuppliesState {
  hasServer: boolean;
}

export const {useSuppliesQuery} = localApi.injectEndpoints({
  endpoints: build => ({
    supplies: build.query<SuppliesOverview, void>({
      queryFn: createQueryFn(async context => ({
        ...(await suppliesSetting.read(context)),
        hasServer: (await getServerUrl(context)) !== '',
      })),
      providesTags: ['device'],
    }),
  }),
});

/** Has no data of its own: it updates the stored history, which `useSuppliesQuery` returns. */
export const {useOrderRefreshQuery} = remoteApi.injectEndpoints({
  endpoints: build => ({
    orderRefresh: build.query<null, void>({
      queryFn: createQueryFn(async context => {
        await refreshOrders(context);
        return null;
      }),
    }),
  }),
});
