import { pressControl, waitForText } from '../support/actions.mjs';

const PURCHASE_LABEL = /^Remove ads/;

function createStoreScenario(stateName, prepare, controlName) {
  return {
    name: 'settings',
    prepare,
    async run(page, capture) {
      await pressControl(page, 'Settings');
      if (controlName) await pressControl(page, controlName);
      await capture(stateName);
    },
  };
}

export const SCENARIOS = [
  {
    name: 'settings',
    isOnAllDevices: true,
    async run(page, capture) {
      await pressControl(page, 'Settings');
      await waitForText(page, 'Remove ads ·');
      await capture('defaults');
      await page.getByText('Sample photo:').scrollIntoViewIfNeeded();
      await capture('about');
    },
  },
  createStoreScenario('price-loading', ({ billing }) => (billing.getProduct = () => new Promise(() => {}))),
  createStoreScenario('purchasing', ({ billing }) => (billing.purchase = () => new Promise(() => {})), PURCHASE_LABEL),
  createStoreScenario('purchased', undefined, PURCHASE_LABEL),
  createStoreScenario('pending', ({ billing }) => billing.setPurchaseStatus('pending'), PURCHASE_LABEL),
  createStoreScenario('cancelled', ({ billing }) => billing.setPurchaseStatus('cancelled'), PURCHASE_LABEL),
  createStoreScenario('failed', ({ billing }) => billing.setPurchaseStatus('failed'), PURCHASE_LABEL),
  createStoreScenario('restored', ({ billing }) => billing.purchase(), 'Restore purchase'),
  createStoreScenario('nothing-to-restore', undefined, 'Restore purchase'),
  createStoreScenario('unreachable', ({ billing }) => billing.setIsReachable(false)),
  createStoreScenario('unavailable', ({ billing }) => (billing.getProduct = async () => ({ status: 'unavailable' }))),
];
