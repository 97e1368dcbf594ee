import {isUnlocked} from '../services/entitlement';
import {getUnlockPrice} from '../services/purchase';
import {createQueryFn, localApi, remoteApi} from './api';

export const {useIsUnlockedQuery} = localApi.injectEndpoints({
  endpoints: build => ({
    isUnlocked: build.query<boolean, void>({
      queryFn: createQueryFn(isUnlocked),
      providesTags: ['device'],
    }),
  }),
});

export const {useUnlockPriceQuery} = remoteApi.injectEndpoints({
  endpoints: build => ({
    unlockPrice: build.query<string | null, void>({
      queryFn: createQueryFn(getUnlockPrice),
    }),
  }),
});
