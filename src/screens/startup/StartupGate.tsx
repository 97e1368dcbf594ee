import {useCallback, useEffect, useState, type ReactNode} from 'react';
import {ErrorState, LoadingState} from '../../components/QueryView';
import {Screen} from '../../components/Screen';
import {describeError} from '../../locales/describeError';
import type {PlatformAdapters} from '../../platform/adapters';
import {
  createServiceContext,
  type ServiceContext,
} from '../../services/context';
import {ServiceProvider} from '../../store/ServiceProvider';

/** Opens the database, and then provides the services to `children`. */
export function StartupGate({
  adapters,
  children,
}: {
  adapters: PlatformAdapters;
  children: ReactNode;
}) {
  const [context, setContext] = useState<ServiceContext>();
  const [errorMessage, setErrorMessage] = useState<string>();

  const openContext = useCallback(async () => {
    setErrorMessage(undefined);
    try {
      setContext(await createServiceContext(adapters));
    } catch (error) {
      adapters.crashReporter.reportError(error);
      setErrorMessage(describeError(error));
    }
  }, [adapters]);

  useEffect(() => {
    openContext();
  }, [openContext]);

  if (context) {
    return <ServiceProvider context={context}>{children}</ServiceProvider>;
  }
  return (
    <Screen>
      {errorMessage ? (
        <ErrorState message={errorMessage} onRetry={openContext} />
      ) : (
        <LoadingState />
      )}
    </Screen>
  );
}
