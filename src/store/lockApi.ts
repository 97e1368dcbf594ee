import type {AuthenticationMethod} from '../platform/adapters';
import {getAuthenticationMethod, lockSetting} from '../services/lock';
import {createQueryFn, localApi} from './api';
import {useAppStateChange} from './useAppStateChange';

const lockApi = localApi.injectEndpoints({
  endpoints: build => ({
    isLockEnabled: build.query<boolean, void>({
      queryFn: createQueryFn(lockSetting.read),
      providesTags: ['device'],
    }),
    authenticationMethod: build.query<AuthenticationMethod, void>({
      queryFn: createQueryFn(getAuthenticationMethod),
    }),
  }),
});

export const {useIsLockEnabledQuery} = lockApi;

/** Refetches in the foreground, since the user changes the method in the device's settings. */
export function useAuthenticationMethodQuery() {
  const query = lockApi.useAuthenticationMethodQuery();
  useAppStateChange(appState => {
    if (appState === 'active') {
      query.refetch();
    }
  });
  return query;
}
