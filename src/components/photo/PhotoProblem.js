import { StyleSheet } from 'react-native';

import { colors, spacing } from '../../styles/theme';
import { Button } from '../Button';
import { Icon } from '../Icon';
import { PhotoStatus } from './PhotoStatus';

const PROBLEMS = {
  libraryDenied: {
    icon: 'images-outline',
    title: 'Photo access is off',
    message: 'Allow Threadlight to see your photos in Settings, then come back.',
    isPermission: true,
  },
  cameraDenied: {
    icon: 'camera-outline',
    title: 'Camera access is off',
    message: 'Allow Threadlight to use the camera in Settings, then come back.',
    isPermission: true,
  },
  noCamera: {
    icon: 'camera-outline',
    title: 'No camera app found',
    message: 'Choose a photo from your library instead.',
  },
  unreadable: {
    icon: 'image-outline',
    title: 'That photo can’t be opened',
    message: 'The file is damaged or isn’t a picture. Try another photo, or a screenshot of this one.',
  },
  tooLarge: {
    icon: 'expand-outline',
    title: 'That photo is too large',
    message: 'It has more than 250 megapixels. Try a smaller copy, or a screenshot of it.',
  },
  storageFull: {
    icon: 'file-tray-full-outline',
    title: 'Your phone is full',
    message: 'There is no room to keep the photo. Free up some space, then try again.',
  },
};

/** Says why there is no photo and what to do next. `problem` is a key of PROBLEMS. */
export function PhotoProblem({ problem, onOpenSettings }) {
  const { icon, title, message, isPermission } = PROBLEMS[problem];
  return (
    <PhotoStatus
      symbol={<Icon name={icon} size={28} color={isPermission ? colors.onWarningSurface : colors.error} />}
      discColor={isPermission ? colors.warningSurface : colors.errorSurface}
      title={title}
      message={message}
    >
      {isPermission && (
        <Button
          label="Open settings"
          icon="settings-outline"
          variant="accent"
          onPress={onOpenSettings}
          style={styles.button}
        />
      )}
    </PhotoStatus>
  );
}

const styles = StyleSheet.create({
  button: { marginTop: spacing.xs },
});
