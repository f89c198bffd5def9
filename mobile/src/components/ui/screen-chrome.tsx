import type { Href } from 'expo-router';
import { createContext, use, type ReactElement, type ReactNode } from 'react';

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
  const inherited = useScreenChrome();
  return <ChromeContext value={{ ...inherited, ...changes }}>{children}</ChromeContext>;
}

export function useScreenChrome(): Chrome {
  return use(ChromeContext);
}
