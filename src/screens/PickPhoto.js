import { ActivityIndicator } from 'react-native';

import { Button } from '../components/Button';
import { FlowSteps } from '../components/FlowSteps';
import { Notice } from '../components/Notice';
import { PhotoProblem } from '../components/photo/PhotoProblem';
import { PhotoStatus } from '../components/photo/PhotoStatus';
import { PhotoTips } from '../components/photo/PhotoTips';
import { Screen } from '../components/Screen';
import { usePickPhoto } from '../hooks/usePickPhoto';
import { colors } from '../styles/theme';

export function PickPhotoScreen({ route }) {
  const { isImporting, busySource, problem, pickPhoto, openSystemSettings } = usePickPhoto(route.params);

  function getButtonProps(source) {
    return { isDisabled: isImporting, isBusy: !isImporting && busySource === source, onPress: () => pickPhoto(source) };
  }

  function renderBody() {
    if (isImporting) {
      return (
        <PhotoStatus
          symbol={<ActivityIndicator color={colors.onAccentSurface} aria-hidden />}
          discColor={colors.accentSurface}
          title="Preparing your photo"
          message="This takes a moment for a large one."
        />
      );
    }
    return problem ? <PhotoProblem problem={problem} onOpenSettings={openSystemSettings} /> : <PhotoTips />;
  }

  return (
    <Screen
      title="Choose a photo"
      footer={
        <>
          <Button label="Choose from library" icon="images-outline" {...getButtonProps('library')} />
          <Button label="Take a photo" icon="camera-outline" variant="secondary" {...getButtonProps('camera')} />
        </>
      }
    >
      <FlowSteps step={1} />
      {renderBody()}
      <Notice icon="lock-closed-outline" message="Your photo stays on this phone. It is never uploaded." />
    </Screen>
  );
}
