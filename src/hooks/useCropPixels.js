import { useEffect, useState } from 'react';

import { useServices } from './useAppContext';

/** Returns the RGBA pixels of the crop, or null until they are read. Generation reports a read that fails. */
export function useCropPixels({ sourceImagePath, sourceImageSize, crop }) {
  const { photos } = useServices();
  const [result, setResult] = useState(null);

  useEffect(() => {
    let isCurrent = true;
    photos.readCropPixels({ sourceImagePath, sourceImageSize, crop }).then(
      (pixels) => isCurrent && setResult({ crop, pixels }),
      () => {},
    );
    return () => {
      isCurrent = false;
    };
  }, [photos, sourceImagePath, sourceImageSize, crop]);

  return result?.crop === crop ? result.pixels : null;
}
