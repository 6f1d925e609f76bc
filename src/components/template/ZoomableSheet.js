import { useMemo } from 'react';

import { colors } from '../../styles/theme';
import { drawSheet } from '../../template/drawSheet';
import { ZoomableDrawing } from '../ZoomableDrawing';
import { SheetPicture } from './SheetPicture';

/** The page of `sheet` as the PDF has it, fitted into `availableSize`. */
export function ZoomableSheet({ templateLayout, sheet, availableSize }) {
  const page = useMemo(() => drawSheet(templateLayout, sheet), [templateLayout, sheet]);
  return (
    <ZoomableDrawing
      label={`Sheet ${sheet.label}`}
      box={page.pageBox}
      availableSize={availableSize}
      backgroundColor={colors.surface}
      renderPicture={(viewBox) => <SheetPicture shapes={page.shapes} viewBox={viewBox} />}
    />
  );
}
