import { StyleSheet, View } from 'react-native';

import { useSettings } from '../../hooks/useSettings';
import { colors, sizes } from '../../styles/theme';
import { AppText } from '../AppText';
import { HandsFreeBar } from './HandsFreeBar';
import { ResumeBar } from './ResumeBar';

/** The row above the toolbar. Its variants share a minimum height, since a resized preview redraws every layer. */
export function GuideStatus({ instruction, announcement, isHandsFree, onSearch }) {
  const { volumeKeysEnabled } = useSettings().settings;

  if (isHandsFree) return <HandsFreeBar announcement={announcement} />;
  if (!announcement.isBrief && instruction.fromNail !== null) {
    return <ResumeBar fromNail={instruction.fromNail} onSearch={onSearch} />;
  }
  return (
    <View style={styles.hint}>
      <AppText variant="caption" color={colors.onDarkMuted} isCentered isCompact>
        {volumeKeysEnabled ? 'Tap anywhere, or press a volume button' : 'Tap anywhere for the next line'}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  hint: { minHeight: sizes.touchTarget, justifyContent: 'center' },
});
