import { createSettingsStore } from '../../src/storage/settingsStore';
import { createStorageServices, failWrites } from '../support/storage';

async function startSettingsStore(services) {
  const store = createSettingsStore(services);
  await store.loadSettings();
  return store;
}

it('keeps a change across a restart', async () => {
  const services = createStorageServices();
  await (await startSettingsStore(services)).updateSettings({ paper: 'Letter' });

  expect((await startSettingsStore(services)).getState().settings.paper).toBe('Letter');
});

it('replaces only the invalid field with its default', async () => {
  const services = createStorageServices();
  services.keyValueStore.values.set('settings', '{"formatVersion":1,"speechRate":9,"adsRemoved":true}');

  expect((await startSettingsStore(services)).getState().settings).toMatchObject({ speechRate: 1, adsRemoved: true });
});

it('uses the defaults for corrupt settings without overwriting them', async () => {
  const services = createStorageServices();
  services.keyValueStore.values.set('settings', '{"paper":"Let');

  expect((await startSettingsStore(services)).getState().settings.paper).toBe('A4');
  expect(services.keyValueStore.values.get('settings')).toBe('{"paper":"Let');
});

it('applies a change that cannot be written, and reports it', async () => {
  const services = createStorageServices();
  const store = await startSettingsStore(services);
  failWrites(services, 'settings');

  await store.updateSettings({ units: 'cm' });

  expect(store.getState()).toMatchObject({ settings: { units: 'cm' }, isUnsaved: true });
});
