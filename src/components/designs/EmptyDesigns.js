import { useNavigation } from '@react-navigation/native';
import { Image } from 'expo-image';
import { ScrollView, StyleSheet, View } from 'react-native';

import { DEFAULT_BOARD } from '../../board/boardSettings';
import { colors, layout, radii, shadows, spacing } from '../../styles/theme';
import { BoardSurface } from '../board/BoardSurface';
import { Button } from '../Button';
import { FittedSquare } from '../FittedSquare';
import { Message } from '../Message';

function SampleBoard({ size }) {
  return (
    <BoardSurface board={DEFAULT_BOARD} size={size} aria-hidden>
      <Image source={require('../../../assets/sample-pattern.png')} style={styles.pattern} />
      <View style={styles.photoFrame}>
        <Image source={require('../../../assets/sample-photo.jpg')} style={styles.photo} />
      </View>
    </BoardSurface>
  );
}

export function EmptyDesigns({ notice }) {
  const { navigate } = useNavigation();
  return (
    <View style={[layout.fill, layout.column]}>
      <ScrollView contentContainerStyle={styles.content}>
        {notice}
        <FittedSquare minSize={120} style={styles.picture}>
          {(size) => <SampleBoard size={size} />}
        </FittedSquare>
        <Message
          title="No designs yet"
          text="Choose a photo and get a pattern you can build by hand, one nail at a time."
        />
      </ScrollView>
      <View style={styles.buttons}>
        <Button label="New design" icon="add" onPress={() => navigate('PickPhoto')} />
        <Button
          label="Try a sample photo"
          variant="secondary"
          onPress={() => navigate('PickPhoto', { isSample: true })}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, justifyContent: 'center', padding: spacing.lg, gap: spacing.lg },
  picture: { maxHeight: 460, marginHorizontal: spacing.xl },
  pattern: { width: '96%', height: '96%', borderRadius: radii.pill },
  photoFrame: {
    position: 'absolute',
    left: '-5%',
    bottom: 0,
    width: '31%',
    height: '31%',
    padding: spacing.xs,
    borderRadius: radii.pill,
    backgroundColor: colors.surface,
    ...shadows.board,
  },
  photo: { flex: 1, borderRadius: radii.pill },
  buttons: { padding: spacing.lg, paddingTop: spacing.xs, gap: spacing.sm },
});
