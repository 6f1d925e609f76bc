/** Returns a Billing whose store account outlives the app's storage, as a real one does. */
export function createFakeBilling() {
  let isOwned = false;
  let isReachable = true;
  let purchaseStatus = 'purchased';

  function createStoreMethod(getResult) {
    return async () => (isReachable ? getResult() : { status: 'unreachable' });
  }

  return {
    getProduct: createStoreMethod(() => ({ status: 'available', price: '$2.99' })),
    purchase: createStoreMethod(() => {
      isOwned ||= purchaseStatus === 'purchased';
      return { status: purchaseStatus };
    }),
    restore: createStoreMethod(() => ({ status: isOwned ? 'restored' : 'notFound' })),

    /** `status` is 'purchased', 'cancelled', 'pending' or 'failed'. */
    setPurchaseStatus(status) {
      purchaseStatus = status;
    },
    setIsReachable(value) {
      isReachable = value;
    },
  };
}
