import { useCallback, useEffect, useState } from 'react';

import { useServices } from './useAppContext';
import { useAsyncAction } from './useAsyncAction';
import { useSettings } from './useSettings';

const OWNED_STATUSES = ['purchased', 'restored'];

/**
 * The Remove ads purchase. `product.status` is 'loading' or a status of Billing.getProduct. `request` is the latest
 * `{ method, status }` of 'purchase' or 'restore', where `status` is 'running' or that method's result.
 */
export function useAdRemoval() {
  const { billing } = useServices();
  const { settings, updateSettings } = useSettings();
  const { adsRemoved } = settings;
  const { runAction } = useAsyncAction();
  const [product, setProduct] = useState({ status: 'loading' });
  const [request, setRequest] = useState(null);

  const loadProduct = useCallback(() => {
    billing.getProduct().then(setProduct, () => setProduct({ status: 'unreachable' }));
  }, [billing]);

  useEffect(() => {
    if (!adsRemoved) loadProduct();
  }, [adsRemoved, loadProduct]);

  function reloadProduct() {
    setProduct({ status: 'loading' });
    setRequest(null);
    loadProduct();
  }

  function callStore(method) {
    return runAction(async () => {
      setRequest({ method, status: 'running' });
      const { status } = await billing[method]().catch(() => ({ status: 'failed' }));
      if (OWNED_STATUSES.includes(status)) await updateSettings({ adsRemoved: true });
      setRequest({ method, status });
    });
  }

  return { adsRemoved, product, request, reloadProduct, callStore };
}
