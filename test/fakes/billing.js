/** Returns a Billing whose store account outlives the app's storage, as a real one does. */
export function createFakeBilling() {
  let isOwned = false;
  let isReachable = true;
  let purchaseStatus = 'purchased';

  function respond(getResult) {
    return async () => (isReachable ? getResult() : { status: 'unreachable' });
  }

  return {
    getProduct: respond(() => ({ status: 'available', price: '$2.99' })),
    purchase: respond(() => {
      isOwned ||= purchaseStatus === 'purchased';
      return { status: purchaseStatus };
    }),
    restore: respond(() => ({ status: isOwned ? 'restored' : 'notFound' })),

    /** `status` is 'purchased', 'cancelled', 'pending' or 'failed'. */
    setPurchaseStatus(status) {
      purchaseStatus = status;
    },
    setIsReachable(value) {
      isReachable = value;
    },
  };
}
