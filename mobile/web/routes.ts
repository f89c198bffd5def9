import routeNames from 'gainline:route-names';

const firstRoutes = require.context(
  '../src/app',
  true,
  /\/(_layout|sign-in|\(home\)\/index)\.tsx$/,
  'sync',
);
const firstNames = new Set(firstRoutes.keys());

let laterRoutes: ((name: string) => unknown) | undefined;

export async function loadLaterRoutes(): Promise<(name: string) => unknown> {
  laterRoutes ??= (await import('./later-routes')).laterRoutes;
  return laterRoutes;
}

// A route that has arrived is handed over at once. Given a promise, React would suspend and
// hold the screen back for 300 ms.
function loadRoute(name: string): unknown {
  if (firstNames.has(name)) return firstRoutes(name);
  return laterRoutes ? laterRoutes(name) : loadLaterRoutes().then((routes) => routes(name));
}

/** The routes, in the form that expo-router reads them. */
export const routes = Object.assign(loadRoute, {
  keys: () => routeNames,
  resolve: String,
  id: 'routes',
});
