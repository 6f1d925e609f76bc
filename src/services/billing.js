async function reportUnavailable() {
  return { status: 'unavailable' };
}

/** The release has no store code, so every call reports that. docs/store-adapters.md gives the contract. */
export function createBilling() {
  return { getProduct: reportUnavailable, purchase: reportUnavailable, restore: reportUnavailable };
}
