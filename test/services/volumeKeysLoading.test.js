import { createVolumeKeys } from '../../src/services/volumeKeys';

jest.mock('react-native-volume-manager', () => {
  throw new Error('VolumeManager is not linked');
});

it('can be imported and created where the library is not linked', () => {
  expect(createVolumeKeys).not.toThrow();
});
