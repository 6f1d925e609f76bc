import { StyleSheet, View } from 'react-native';

import { describeBoard } from '../../board/describeBoard';
import { useSettings } from '../../hooks/useSettings';
import { colors, spacing } from '../../styles/theme';
import { AppText } from '../AppText';
import { BoardSurface, PICTURE_FRACTION } from '../board/BoardSurface';
import { FittedSquare } from '../FittedSquare';
import { Message } from '../Message';
import { CroppedPhoto } from '../photo/CroppedPhoto';

/** The body of a screen whose design has no lines to show: its photo, the reason and its board. */
export function MissingPattern({ design, title, text }) {
  const { units } = useSettings().settings;
  return (
    <View style={styles.body}>
      <FittedSquare minSize={120} style={styles.picture}>
        {(size) => (
          <BoardSurface board={design} size={size}>
            <CroppedPhoto {...design} size={Math.round(size * PICTURE_FRACTION)} />
          </BoardSurface>
        )}
      </FittedSquare>
      <Message title={title} text={text} />
      <AppText variant="caption" color={colors.textMuted} isCentered>
        {describeBoard(design, units)}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  body: { flexGrow: 1, justifyContent: 'center', gap: spacing.lg },
  picture: { maxHeight: 280 },
});
