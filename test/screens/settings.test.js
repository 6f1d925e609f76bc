import { fireEvent, screen } from '@testing-library/react-native';

import { createBilling } from '../../src/services/billing';
import { createFakeServices } from '../fakes/services';
import { advanceTime, dragSlider, pressControl, renderApp } from '../support/renderApp';
import { readStoredRecord } from '../support/seedDesign';
import { failWrites } from '../support/storage';

const PURCHASE_LABEL = /^Remove ads/;

async function openSettings(services = createFakeServices()) {
  await renderApp(services);
  await pressControl('Settings');
  return services;
}

describe('preferences', () => {
  it.each([
    ['Letter', 'radio', { paper: 'Letter' }],
    ['cm', 'radio', { units: 'cm' }],
    ['Read nails aloud', 'switch', { voiceEnabled: false }],
    ['Volume buttons step forward', 'switch', { volumeKeysEnabled: false }],
  ])('stores a press on "%s"', async (name, role, expected) => {
    const services = await openSettings();

    await pressControl(name, role);

    expect(readStoredRecord(services, 'settings')).toMatchObject(expected);
  });

  it('stores the voice speed without the slider’s float error', async () => {
    const services = await openSettings();

    await dragSlider('Voice speed', Math.fround(1.3));

    expect(readStoredRecord(services, 'settings').speechRate).toBe(1.3);
  });

  it('stores a voice speed set with a screen reader', async () => {
    const services = await openSettings();

    fireEvent(screen.getByLabelText('Voice speed'), 'accessibilityAction', {
      nativeEvent: { actionName: 'increment' },
    });
    await advanceTime();

    expect(readStoredRecord(services, 'settings').speechRate).toBe(1.1);
  });

  it('saves again after a failed write', async () => {
    const services = await openSettings();
    const endFailure = failWrites(services, 'settings');
    await pressControl('cm', 'radio');
    endFailure();

    await pressControl('Save again');

    expect(readStoredRecord(services, 'settings').units).toBe('cm');
  });
});

describe('Remove ads', () => {
  it.each([
    ['cancelled', /Purchase cancelled/],
    ['pending', /waiting for approval/],
    ['failed', /didn’t go through/],
  ])('explains a %s purchase and keeps the ads', async (status, expected) => {
    const services = await openSettings();
    services.billing.setPurchaseStatus(status);

    await pressControl(PURCHASE_LABEL);

    expect(screen.getByText(expected)).toBeOnTheScreen();
    expect(readStoredRecord(services, 'settings')).toBeNull();
  });

  it('treats a rejected purchase as failed', async () => {
    const { billing } = await openSettings();
    jest.spyOn(billing, 'purchase').mockRejectedValue(new Error('Billing service disconnected'));

    await pressControl(PURCHASE_LABEL);

    expect(screen.getByText(/didn’t go through/)).toBeOnTheScreen();
  });

  it('starts one purchase for a double tap', async () => {
    const { billing } = await openSettings();
    const purchase = jest.spyOn(billing, 'purchase');
    const button = screen.getByRole('button', { name: PURCHASE_LABEL });

    fireEvent.press(button);
    fireEvent.press(button);
    await advanceTime();

    expect(purchase).toHaveBeenCalledTimes(1);
  });

  it('loads the price with Try again once the store is reachable', async () => {
    const services = createFakeServices();
    services.billing.setIsReachable(false);
    await openSettings(services);
    services.billing.setIsReachable(true);

    await pressControl('Try again');

    expect(screen.getByText('Remove ads · $2.99')).toBeOnTheScreen();
  });

  it('restores with Try again once the store is reachable', async () => {
    const { billing } = await openSettings();
    await billing.purchase();
    billing.setIsReachable(false);
    await pressControl('Restore purchase');
    billing.setIsReachable(true);

    await pressControl('Try again');

    expect(screen.getByText('Your purchase is restored.')).toBeOnTheScreen();
  });

  it('says when there is nothing to restore', async () => {
    await openSettings();

    await pressControl('Restore purchase');

    expect(screen.getByText(/no purchase to restore/)).toBeOnTheScreen();
  });

  it('offers no purchase with the release’s Billing', async () => {
    await openSettings(createFakeServices({ billing: createBilling() }));

    expect(screen.getByText('Purchases aren’t available in this version.')).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: PURCHASE_LABEL })).not.toBeOnTheScreen();
  });
});
