import type { Href } from 'expo-router';
import { createContext, use, useState, type ReactElement, type ReactNode } from 'react';
import { shallow } from 'zustand/shallow';

/** What every screen below a layout shares. */
interface Chrome {
  unreadCount: number;
  /** Shown under every header. */
  notice: ReactNode;
  bellHref: Href;
  avatarHref: Href;
  /** Where Back leads when there is no earlier screen. */
  homeHref: Href;
  /** Whether a tab bar already keeps the screen clear of the home bar. */
  aboveTabBar: boolean;
  /** Whether another screen is in front. */
  covered: boolean;
}

const ChromeContext = createContext<Chrome>({
  unreadCount: 0,
  notice: null,
  bellHref: '/notifications',
  avatarHref: '/settings',
  homeHref: '/',
  aboveTabBar: false,
  covered: false,
});

/** Changes the given parts of the chrome, and inherits the rest. */
export function ScreenChrome({
  children,
  ...changes
}: Partial<Chrome> & { children: ReactNode }): ReactElement {
  const wanted = { ...useScreenChrome(), ...changes };
  // Every navigation renders this again, and a new value would render every screen below it.
  const [chrome, setChrome] = useState(wanted);
  if (!shallow(chrome, wanted)) setChrome(wanted);
  return <ChromeContext value={chrome}>{children}</ChromeContext>;
}

export function useScreenChrome(): Chrome {
  return use(ChromeContext);
}
