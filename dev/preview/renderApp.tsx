import {createRoot} from 'react-dom/client';
import App from '../../App';
import type {PlatformAdapters} from '../../src/platform/adapters';
import {createServiceContext} from '../../src/services/context';
import {createBrowserAdapters} from '../standIns/browserAdapters';

/** `app.html?scenario=a,b` runs the default exports of scenarios/a.ts and scenarios/b.ts once, before the app starts. */
async function runScenarios(adapters: PlatformAdapters): Promise<void> {
  const names =
    new URLSearchParams(location.search).get('scenario')?.split(',') ?? [];
  history.replaceState(null, '', location.pathname);
  for (const name of names.filter(Boolean)) {
    const {default: runScenario} = await import(`./scenarios/${name}.ts`);
    await runScenario(await createServiceContext(adapters));
  }
}

export async function renderApp(): Promise<void> {
  const adapters = await createBrowserAdapters();
  await runScenarios(adapters);
  createRoot(document.getElementById('root')!).render(
    <App adapters={adapters} />,
  );
}
