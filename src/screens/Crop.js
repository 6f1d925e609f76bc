import { useState } from 'react';
import { Dimensions, StyleSheet, View } from 'react-native';

import { SHAPE_OPTIONS } from '../board/describeBoard';
import { Button } from '../components/Button';
import { FlowSteps } from '../components/FlowSteps';
import { CropEditor } from '../components/photo/CropEditor';
import { Screen } from '../components/Screen';
import { SegmentedControl } from '../components/SegmentedControl';
import { useCrop } from '../hooks/useCrop';
import { layout, spacing } from '../styles/theme';

/** In a shorter window the mask needs the room that the steps would take. */
const MIN_HEIGHT_FOR_STEPS = 640;

export function CropScreen({ route }) {
  const { sourceImagePath, sourceImageSize, isEditing } = route.params;
  const { crop, setCrop, shape, setShape, confirmCrop } = useCrop(route.params);
  // Read once: steps that followed a window resize would move the mask a second time, one render later.
  const [shouldShowSteps] = useState(() => Dimensions.get('window').height >= MIN_HEIGHT_FOR_STEPS);

  return (
    <Screen
      title="Crop"
      isFixed
      footer={
        <>
          <SegmentedControl label="Board shape" options={SHAPE_OPTIONS} value={shape} onChange={setShape} />
          <Button label={isEditing ? 'Done' : 'Next'} onPress={confirmCrop} />
        </>
      }
    >
      {!isEditing && shouldShowSteps && (
        <View style={[layout.column, styles.steps]}>
          <FlowSteps step={2} />
        </View>
      )}
      <CropEditor
        sourceImagePath={sourceImagePath}
        imageSize={sourceImageSize}
        crop={crop}
        shape={shape}
        onChange={setCrop}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  steps: { padding: spacing.lg, paddingBottom: spacing.md },
});
