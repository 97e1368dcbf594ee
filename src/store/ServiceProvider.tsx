import {createContext, useContext, useState, type ReactNode} from 'react';
import {Provider} from 'react-redux';
import type {ServiceContext} from '../services/context';
import {createStore} from './createStore';

const ReactServiceContext = createContext<ServiceContext | null>(null);

export function ServiceProvider({
  context,
  children,
}: {
  context: ServiceContext;
  children: ReactNode;
}) {
  const [store] = useState(() => createStore(context));
  return (
    <ReactServiceContext value={context}>
      <Provider store={store}>{children}</Provider>
    </ReactServiceContext>
  );
}

export function useServiceContext(): ServiceContext {
  const context = useContext(ReactServiceContext);
  if (!context) {
    throw new Error('useServiceContext requires a ServiceProvider ancestor');
  }
  return context;
}
