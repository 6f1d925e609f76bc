import { useEffect, useMemo } from 'react';
import { useForm, useWatch } from 'react-hook-form';

import { formatBoardForm, parseBoardForm } from '../board/boardForm';
import { DEFAULT_BOARD } from '../board/boardSettings';
import { getSuggestedThreadColour } from '../generator/luminance';
import { useCropPixels } from './useCropPixels';
import { useSettings } from './useSettings';

const DEFAULT_NAME = 'My string art';

/**
 * The form of Board settings. `routeParams` come from Crop; `storedDesign` is the design being edited, if any.
 * `design` is what the form would save, and is valid only while `errors` is empty.
 */
export function useBoardForm(routeParams, storedDesign) {
  const { units } = useSettings().settings;
  const { designId, ...cropValues } = routeParams;
  const initialDesign = { id: designId, name: DEFAULT_NAME, ...DEFAULT_BOARD, ...storedDesign, ...cropValues };
  const { id, sourceImagePath, sourceImageSize, crop } = initialDesign;
  const { control, setValue, formState } = useForm({ defaultValues: formatBoardForm(initialDesign, units) });
  const form = useWatch({ control });
  const { values, errors } = parseBoardForm(form, units);
  const pixels = useCropPixels(initialDesign);
  const photoColour = useMemo(() => pixels && getSuggestedThreadColour(pixels, form.shape), [pixels, form.shape]);

  // Crop returns with new params, and may have changed the shape.
  useEffect(() => {
    if (routeParams.shape) setValue('shape', routeParams.shape, { shouldDirty: true });
  }, [routeParams, setValue]);

  return {
    control,
    form,
    errors,
    units,
    design: { id, sourceImagePath, sourceImageSize, crop, ...values },
    isValid: Object.keys(errors).length === 0,
    isDirty: formState.isDirty,
    suggestedColour: photoColour === form.threadColour ? null : photoColour,
    setField: (name, value) => setValue(name, value, { shouldDirty: true }),
  };
}
