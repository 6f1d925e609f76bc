/** The release has no ad network, so it is never ready. docs/store-adapters.md gives the contract. */
export function createAdsProvider() {
  return {
    isReady: async () => false,
    showBanner: () => null,
  };
}
