import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useState } from 'react';

import { useServices } from './useAppContext';
import { useSettings } from './useSettings';

/** A banner that arrives later would move the buttons under the maker's thumb, so it is dropped. */
const AD_TIMEOUT_MS = 1500;

/** Returns the banner element, or null. Without a banner, it asks again each time the screen gains focus. */
export function useAdBanner() {
  const { ads } = useServices();
  const { adsRemoved } = useSettings().settings;
  const [banner, setBanner] = useState(null);
  const isRequestNeeded = !adsRemoved && !banner;

  useFocusEffect(
    useCallback(() => {
      if (!isRequestNeeded) return undefined;
      let isExpired = false;
      const markExpired = () => (isExpired = true);
      const timer = setTimeout(markExpired, AD_TIMEOUT_MS);

      async function requestBanner() {
        if ((await ads.isReady()) && !isExpired) setBanner(ads.showBanner());
      }

      // A provider error shows no banner.
      requestBanner().catch(() => {});
      return () => {
        markExpired();
        clearTimeout(timer);
      };
    }, [ads, isRequestNeeded]),
  );

  return adsRemoved ? null : banner;
}
