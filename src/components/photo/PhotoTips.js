import { Image } from 'expo-image';
import { StyleSheet, View } from 'react-native';

import { colors, layout, radii, spacing } from '../../styles/theme';
import { AppText } from '../AppText';
import { Card } from '../Card';
import { Icon } from '../Icon';

const SAMPLE_PHOTO = require('../../../assets/sample-photo.jpg');
const SAMPLE_PATTERN = require('../../../assets/sample-pattern.png');

const TIPS = ['Fill the frame with the face', 'Soft, even light', 'A plain background'];

export function PhotoTips() {
  return (
    <View style={styles.tips}>
      <AppText role="heading" variant="title" isCompact>
        Close-up faces work best
      </AppText>
      <Card accessible role="img" aria-label="A close-up portrait and its string art pattern" style={styles.example}>
        <Image source={SAMPLE_PHOTO} style={styles.picture} />
        <Icon name="arrow-forward" color={colors.primary} />
        <Image source={SAMPLE_PATTERN} style={styles.picture} />
      </Card>
      {TIPS.map((tip) => (
        <View key={tip} style={layout.row}>
          <View style={[layout.centered, styles.bullet]}>
            <Icon name="checkmark" size={16} />
          </View>
          <AppText style={layout.fill}>{tip}</AppText>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  tips: { flexGrow: 1, gap: spacing.md, paddingTop: spacing.xs },
  example: { flexDirection: 'row', alignItems: 'center', gap: spacing.md, marginBottom: spacing.xs },
  picture: { flex: 1, aspectRatio: 1, borderRadius: radii.pill },
  bullet: { width: 28, height: 28, borderRadius: radii.pill, backgroundColor: colors.accent },
});
