// For the web only.
import { Navigator } from 'expo-router';
import {
  memo,
  startTransition,
  useCallback,
  useEffect,
  useState,
  type ReactElement,
  type ReactNode,
} from 'react';
import { createPortal } from 'react-dom';
import { loadLaterRoutes } from '../../../web/routes';

interface Props {
  preloadedKeys?: string[];
  wrap?: (name: string, screen: ReactNode) => ReactNode;
}

/** Shows the focused route. Others are mounted when first shown or preloaded, and then kept. */
export function Scenes(props: Props): ReactElement {
  // NavigationContent must render exactly when its navigator does, so our own state lies below it.
  const { state, descriptors, NavigationContent } = Navigator.useContext();
  return (
    <NavigationContent>
      <KeptScenes {...props} state={state} descriptors={descriptors} />
    </NavigationContent>
  );
}

type Routes = Pick<ReturnType<typeof Navigator.useContext>, 'state' | 'descriptors'>;

function KeptScenes({ state, descriptors, preloadedKeys, wrap }: Props & Routes): ReactNode {
  const focused = state.routes[state.index]?.key;
  const preloaded = usePreloadedKeys(preloadedKeys);
  const [visited, setVisited] = useState([focused]);
  if (!visited.includes(focused)) {
    setVisited([...visited.filter((key) => key && key in descriptors), focused]);
  }

  return state.routes
    .filter(({ key }) => visited.includes(key) || preloaded.includes(key))
    .map((route) => {
      const { key, name } = route;
      const screen = descriptors[key]?.render();
      return (
        <RestingScene
          key={key}
          route={route}
          focused={key === focused}
          visited={visited.includes(key)}
        >
          {wrap ? wrap(name, screen) : screen}
        </RestingScene>
      );
    });
}

/** Holds preloaded routes back until their code is here, so that a failed fetch harms no screen. */
function usePreloadedKeys(keys: string[] = []): string[] {
  const [hasCode, setHasCode] = useState(false);
  const isWanted = keys.length > 0;
  useEffect(() => {
    if (!isWanted) return;
    loadLaterRoutes().then(
      () => startTransition(() => setHasCode(true)),
      () => {},
    );
  }, [isWanted]);
  return hasCode ? keys : [];
}

interface SceneProps {
  route: unknown;
  focused: boolean;
  visited: boolean;
  children: ReactNode;
}

/** Every navigation makes every scene's element anew. One that stays out of sight is left be. */
const RestingScene = memo(
  Scene,
  (before, now) => !before.focused && !now.focused && before.route === now.route,
);

/** A preloaded scene is drawn apart from the page, and joins it at its first visit. */
function Scene(props: SceneProps): ReactElement {
  const [apart] = useState(() => {
    const element = document.createElement('div');
    element.style.display = 'contents';
    return element;
  });
  // Placing it again would lose its focus and scroll.
  const place = useCallback((spot: HTMLElement | null) => spot?.append(apart), [apart]);
  return (
    <>
      {props.visited && (
        <div ref={place} style={{ display: props.focused ? 'contents' : 'none' }} />
      )}
      {createPortal(props.children, apart)}
    </>
  );
}
