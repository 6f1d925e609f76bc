import { Modal, StyleSheet, View } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';

import { colors, layout, spacing } from '../../styles/theme';
import { describeSheetNails } from '../../template/describeSheet';
import { AppText } from '../AppText';
import { IconButton } from '../IconButton';
import { Screen } from '../Screen';
import { FittedArea } from '../FittedArea';
import { ZoomableSheet } from './ZoomableSheet';

const MIN_PAGE_HEIGHT = 120;

function SheetPager({ templateLayout, sheetIndex, onSelect }) {
  const { sheets } = templateLayout;
  const renderStepButton = (step, icon, label) =>
    sheets.length > 1 && (
      <IconButton
        isRepeatable
        icon={icon}
        label={label}
        onPress={() => onSelect((sheetIndex + step + sheets.length) % sheets.length)}
        style={styles.stepButton}
      />
    );
  return (
    <View style={layout.row}>
      {renderStepButton(-1, 'chevron-back', 'Previous sheet')}
      <View style={layout.fill}>
        <AppText weight="bold" color={colors.onDark} isCentered isCompact>
          {describeSheetNails(templateLayout, sheets[sheetIndex])}
        </AppText>
        <AppText variant="caption" color={colors.onDarkMuted} isCentered isCompact>
          Pinch to zoom
        </AppText>
      </View>
      {renderStepButton(1, 'chevron-forward', 'Next sheet')}
    </View>
  );
}

/** A full-screen view of one sheet, shown while it is mounted. `onSelect` takes the index of another sheet. */
export function SheetCloseUp({ templateLayout, sheetIndex, onSelect, onClose }) {
  const { sheets } = templateLayout;
  const sheet = sheets[sheetIndex];
  return (
    <Modal transparent statusBarTranslucent navigationBarTranslucent animationType="fade" onRequestClose={onClose}>
      {/* On Android a Modal is outside the app's gesture root. */}
      <GestureHandlerRootView collapsable={false} onAccessibilityEscape={onClose}>
        <Screen
          title={`Sheet ${sheet.label} · ${sheetIndex + 1} of ${sheets.length}`}
          hasBackButton={false}
          action={<IconButton icon="close" label="Close" onPress={onClose} />}
          footer={<SheetPager templateLayout={templateLayout} sheetIndex={sheetIndex} onSelect={onSelect} />}
          isDark
          isFixed
        >
          <View style={styles.body}>
            <FittedArea minHeight={MIN_PAGE_HEIGHT}>
              {(availableSize) => (
                <ZoomableSheet
                  key={sheet.label}
                  templateLayout={templateLayout}
                  sheet={sheet}
                  availableSize={availableSize}
                />
              )}
            </FittedArea>
          </View>
        </Screen>
      </GestureHandlerRootView>
    </Modal>
  );
}

const styles = StyleSheet.create({
  body: { flex: 1, padding: spacing.sm },
  stepButton: { backgroundColor: colors.darkSurface },
});
