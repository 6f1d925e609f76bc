import { ActivityIndicator, StyleSheet, View } from 'react-native';

import { Button } from '../components/Button';
import { FlowSteps } from '../components/FlowSteps';
import { Message } from '../components/Message';
import { Notice } from '../components/Notice';
import { PhotoError } from '../components/photo/PhotoError';
import { PhotoTips } from '../components/photo/PhotoTips';
import { Screen } from '../components/Screen';
import { usePickPhoto } from '../hooks/usePickPhoto';
import { colors, spacing } from '../styles/theme';

const SOURCE_BUTTONS = [
  { source: 'library', label: 'Choose from library', icon: 'images-outline', variant: 'primary' },
  { source: 'camera', label: 'Take a photo', icon: 'camera-outline', variant: 'secondary' },
];

function Body({ isImporting, errorType }) {
  if (isImporting) {
    return (
      <View style={styles.status}>
        <ActivityIndicator size="large" color={colors.primary} aria-hidden />
        <Message title="Preparing your photo" text="A large one takes a moment." />
      </View>
    );
  }
  return errorType ? <PhotoError errorType={errorType} style={styles.status} /> : <PhotoTips />;
}

export function PickPhotoScreen({ route }) {
  const { isImporting, deniedSource, busySource, errorType, pickPhoto, openSystemSettings } = usePickPhoto(
    route.params,
  );

  const footer = SOURCE_BUTTONS.map(({ source, ...buttonProps }) => (
    <Button
      key={source}
      {...buttonProps}
      isDisabled={isImporting}
      isBusy={!isImporting && source === busySource}
      onPress={() => pickPhoto(source)}
      {...(source === deniedSource && {
        label: 'Open settings',
        icon: 'settings-outline',
        onPress: openSystemSettings,
      })}
    />
  ));

  return (
    <Screen title="Choose a photo" footer={footer}>
      <FlowSteps step={1} />
      <Body isImporting={isImporting} errorType={errorType} />
      <Notice icon="lock-closed-outline" message="Your photo stays on this phone. It is never uploaded." />
    </Screen>
  );
}

const styles = StyleSheet.create({
  status: { flexGrow: 1, justifyContent: 'center', gap: spacing.md },
});
