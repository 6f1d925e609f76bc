import { useMemo, useState } from 'react';

import { layOutTemplate } from '../template/templateLayout';
import { useSettings } from './useSettings';

/** Returns the template layout of `design`. The paper starts as the default in Settings and does not change it. */
export function useTemplateLayout(design) {
  const { settings } = useSettings();
  const [paper, setPaper] = useState(settings.paper);
  const templateLayout = useMemo(() => layOutTemplate(design, paper), [design, paper]);
  return { templateLayout, paper, setPaper };
}
