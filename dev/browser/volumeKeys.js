import { createInertVolumeKeys } from '../inertVolumeKeys';

const VOLUME_KEYS = ['ArrowUp', 'ArrowDown'];

/** Stand-in for the browser preview: the up and down arrow keys act as the volume buttons. */
export function createBrowserVolumeKeys() {
  let pressListener = null;

  function handleKeyDown(event) {
    if (!VOLUME_KEYS.includes(event.key)) return;
    event.preventDefault();
    if (!event.repeat) pressListener();
  }

  return {
    ...createInertVolumeKeys(),
    async startCapture(onPress) {
      pressListener = onPress;
      document.addEventListener('keydown', handleKeyDown);
    },
    async stopCapture() {
      document.removeEventListener('keydown', handleKeyDown);
    },
  };
}
