import routeNames from 'gainline:route-names';
import { useEffect, type ComponentType, type ReactElement } from 'react';
import { create } from 'zustand';
import { WaitingScreen } from '@/components/navigation/waiting-screen';

type Routes = (name: string) => { default: ComponentType };

const firstRoutes = require.context(
  '../src/app',
  true,
  /\/(_layout|sign-in|\(home\)\/index)\.tsx$/,
  'sync',
);
const firstNames = new Set(firstRoutes.keys());

const useLater = create<{ routes?: Routes; failure?: string }>(() => ({}));

export function fetchLaterRoutes(): void {
  useLater.setState({ failure: undefined });
  import('./later-routes').then(
    ({ laterRoutes }) => useLater.setState({ routes: laterRoutes }),
    () => useLater.setState({ failure: 'This screen has not been downloaded yet. Find a signal.' }),
  );
}

/** Stands for a route until its code is here. The router's own stand-in is a blank page. */
function LaterRoute({ name }: { name: string }): ReactElement {
  const { routes, failure } = useLater();
  useEffect(() => {
    if (!routes) fetchLaterRoutes();
  }, [routes]);

  if (!routes) return <WaitingScreen failure={failure} onRetry={fetchLaterRoutes} />;
  const Route = routes(name).default;
  return <Route />;
}

function loadRoute(name: string): unknown {
  return firstNames.has(name) ? firstRoutes(name) : { default: () => <LaterRoute name={name} /> };
}

/** The routes, in the form that expo-router reads them. */
export const routes = Object.assign(loadRoute, {
  keys: () => routeNames,
  resolve: String,
  id: 'routes',
});
