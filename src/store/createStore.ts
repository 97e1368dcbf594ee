import {configureStore} from '@reduxjs/toolkit';
import type {ServiceContext} from '../services/context';
import {localApi, remoteApi} from './api';

export function createStore(context: ServiceContext) {
  const store = configureStore({
    reducer: {
      [localApi.reducerPath]: localApi.reducer,
      [remoteApi.reducerPath]: remoteApi.reducer,
    },
    middleware: getDefaultMiddleware =>
      // The two development checks walk the whole state on every action, which is slow with many register pages.
      getDefaultMiddleware({
        thunk: {extraArgument: context},
        serializableCheck: false,
        immutableCheck: false,
      }).concat(localApi.middleware, remoteApi.middleware),
  });
  context.changeEvents.subscribe(topic => {
    store.dispatch(localApi.util.invalidateTags([topic]));
    store.dispatch(remoteApi.util.invalidateTags([topic]));
  });
  return store;
}
