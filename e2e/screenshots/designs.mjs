import { openDesign, pressControl, waitForText } from '../support/actions.mjs';

const LONG_NAME = 'Grandmother on her ninetieth birthday, for the hallway wall';
const EVERY_CARD = [
  { name: 'First try', photo: 'chelsea', status: 'draft' },
  { name: 'Second try', status: 'failed' },
  { name: LONG_NAME, board: { threadColour: 'white', boardSizeMm: 600, threadMm: 0.15 } },
  { name: 'Chelsea', photo: 'chelsea', board: { shape: 'square' }, progress: { currentLine: 1, completed: true } },
  { progress: { currentLine: 1412 } },
];

export const SCENARIOS = [
  {
    name: 'list',
    isOnAllDevices: true,
    async run(page, capture) {
      await waitForText(page, 'No designs yet');
      await capture('empty');
    },
  },
  {
    name: 'list',
    isOnAllDevices: true,
    designs: EVERY_CARD,
    async run(page, capture) {
      await waitForText(page, 'Grace Hopper');
      await capture('cards');
      await pressControl(page, 'Options for Grace Hopper');
      await capture('menu');
      await pressControl(page, 'Rename');
      await waitForText(page, 'Rename design');
      await capture('rename');
      await pressControl(page, 'Cancel');
      await pressControl(page, 'Options for Grace Hopper');
      await pressControl(page, 'Delete');
      await waitForText(page, 'gone for good');
      await capture('delete');
    },
  },
  {
    name: 'list',
    designs: EVERY_CARD.slice(0, 3),
    settings: { adsRemoved: true, units: 'cm' },
    prepare: (services) => services.keyValueStore.setItem('design:unreadable', '{'),
    async run(page, capture) {
      await waitForText(page, 'First try');
      await capture('no-banner');
    },
  },
  {
    name: 'list',
    prepare: (services) => (services.keyValueStore.getAllKeys = () => new Promise(() => {})),
    run: (page, capture) => capture('loading'),
  },
  {
    name: 'list',
    prepare: (services) => (services.keyValueStore.getAllKeys = () => Promise.reject(new Error('Database error'))),
    run: (page, capture) => capture('unreadable'),
  },
  {
    name: 'error',
    isOnAllDevices: true,
    designs: [
      {
        pattern: {
          sequence: [999, 0],
          lineCount: 1,
          stopReason: 'maxLines',
          threadLengthM: 1,
          estimatedHours: 0,
          generatorVersion: 1,
        },
      },
    ],
    async run(page, capture) {
      await openDesign(page);
      await pressControl(page, 'Replay build');
      await waitForText(page, 'Something went wrong');
      await capture('unexpected');
    },
  },
];
