import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';

import { getDefaultCrop, isSameCrop } from '../board/crop';

/** Holds the crop and shape being chosen, and hands them to Board settings. `params` are the Crop route's. */
export function useCrop(params) {
  const { designId, sourceImagePath, sourceImageSize, isEditing = false } = params;
  const navigation = useNavigation();
  const initialCrop = params.crop ?? getDefaultCrop(sourceImageSize);
  const [crop, setCrop] = useState(initialCrop);
  const [shape, setShape] = useState(params.shape ?? 'round');

  function confirmCrop() {
    // Rounding error from a gesture that changed nothing must not make the pattern stale.
    const selection = { crop: isSameCrop(crop, initialCrop, sourceImageSize) ? initialCrop : crop, shape };
    if (isEditing) navigation.popTo('BoardSettings', selection, { merge: true });
    else navigation.navigate('BoardSettings', { designId, sourceImagePath, sourceImageSize, ...selection });
  }

  return { crop, setCrop, shape, setShape, confirmCrop };
}
