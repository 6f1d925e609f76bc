import { useState } from 'react';
import { View } from 'react-native';

import { AppText } from '../components/AppText';
import { Screen } from '../components/Screen';
import { SegmentedControl } from '../components/SegmentedControl';
import { CalibrationNote } from '../components/template/CalibrationNote';
import { FittedArea } from '../components/FittedArea';
import { SheetCloseUp } from '../components/template/SheetCloseUp';
import { TemplateActions } from '../components/template/TemplateActions';
import { TileMap } from '../components/template/TileMap';
import { useDesign } from '../hooks/useDesign';
import { useTemplateExport } from '../hooks/useTemplateExport';
import { useTemplateLayout } from '../hooks/useTemplateLayout';
import { colors } from '../styles/theme';
import { describeSheetCount } from '../template/describeSheet';
import { PAPERS } from '../template/paper';

const PAPER_OPTIONS = PAPERS.map((paper) => ({ value: paper, label: paper }));
const MIN_MAP_HEIGHT = 270;

export function PrintTemplateScreen({ route }) {
  const entry = useDesign(route.params.designId);
  const { templateLayout, paper, setPaper } = useTemplateLayout(entry.design);
  const templateExport = useTemplateExport(entry, paper);
  const [closeUpIndex, setCloseUpIndex] = useState(null);
  const hint = templateLayout.sheets.length === 1 ? 'Tap it to see it up close' : 'Tap one to see it up close';

  return (
    <>
      <Screen title="Print template" footer={<TemplateActions {...templateExport} />}>
        <SegmentedControl label="Paper" options={PAPER_OPTIONS} value={paper} onChange={setPaper} />
        <FittedArea minHeight={MIN_MAP_HEIGHT}>
          {(availableSize) => (
            <TileMap templateLayout={templateLayout} availableSize={availableSize} onSelect={setCloseUpIndex} />
          )}
        </FittedArea>
        <View>
          <AppText variant="small" weight="bold" isCentered>
            {describeSheetCount(templateLayout)} and an overview page
          </AppText>
          <AppText variant="small" color={colors.textMuted} isCentered>
            {hint}
          </AppText>
        </View>
        <CalibrationNote paper={paper} />
      </Screen>
      {closeUpIndex !== null && (
        <SheetCloseUp
          templateLayout={templateLayout}
          sheetIndex={closeUpIndex}
          onSelect={setCloseUpIndex}
          onClose={() => setCloseUpIndex(null)}
        />
      )}
    </>
  );
}
