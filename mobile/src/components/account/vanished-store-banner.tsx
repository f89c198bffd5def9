import { useEffect, useState, type ReactElement } from 'react';
import { Banner } from '@/components/ui/banner';
import { isOnHomeScreen } from '@/lib/lasting-storage';
import { storeHasVanished } from '@/lib/vanished-store';

const erased = {
  title: "This device's saved data was erased",
  message:
    'Everything that had synced is safe, and comes back when you sign in. Anything that had not is lost, so check your latest match and scores.',
};

// iOS gives a new Home Screen app the browser's cookie, but not its storage.
const startsEmpty = {
  title: 'Nothing is saved in this app yet',
  message:
    'Sign in to get everything that has synced. If you have unsent work in the browser, open Gainline there once with a signal.',
};

export function VanishedStoreBanner(): ReactElement | null {
  const [vanished, setVanished] = useState(false);
  // With no answer it cannot be told, and the next start asks again.
  useEffect(() => void storeHasVanished().then(setVanished, () => {}), []);
  return vanished ? <Banner tone="warning" {...(isOnHomeScreen ? startsEmpty : erased)} /> : null;
}
