import { StyleSheet, View } from 'react-native';

import { useSettings } from '../../hooks/useSettings';
import { colors, layout, radii, spacing } from '../../styles/theme';
import { AppText } from '../AppText';
import { Icon } from '../Icon';
import { Touchable } from '../Touchable';

function ToolbarButton({ icon, label, isHighlighted = false, isDisabled = false, style, ...props }) {
  const color = isHighlighted ? colors.text : colors.onDark;
  return (
    <Touchable
      aria-label={label}
      disabled={isDisabled}
      style={[
        layout.centered,
        styles.button,
        isHighlighted && styles.highlighted,
        isDisabled && styles.disabled,
        style,
      ]}
      {...props}
    >
      <Icon name={icon} color={color} />
      <AppText variant="caption" weight="medium" color={color} isCompact numberOfLines={1} adjustsFontSizeToFit>
        {label}
      </AppText>
    </Touchable>
  );
}

export function GuideToolbar({ canMoveBack, isHandsFree, onMoveBack, onRepeat, onToggleHandsFree }) {
  const { settings, updateSettings } = useSettings();
  const { voiceEnabled } = settings;
  return (
    <View style={styles.toolbar}>
      <ToolbarButton
        icon="arrow-undo"
        label="Back"
        isRepeatable
        accessibilityHint="Goes to the previous line"
        isDisabled={!canMoveBack}
        onPress={onMoveBack}
      />
      <ToolbarButton icon="repeat" label="Repeat" onPress={onRepeat} />
      <ToolbarButton
        icon={voiceEnabled ? 'volume-high' : 'volume-mute'}
        label={voiceEnabled ? 'Voice on' : 'Voice off'}
        accessibilityHint={voiceEnabled ? 'Turns the voice off' : 'Turns the voice on'}
        onPress={() => updateSettings({ voiceEnabled: !voiceEnabled })}
      />
      <ToolbarButton
        icon={isHandsFree ? 'pause' : 'play'}
        label={isHandsFree ? 'Pause' : 'Hands-free'}
        isHighlighted={isHandsFree}
        onPress={onToggleHandsFree}
        style={styles.wideButton}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  toolbar: { flexDirection: 'row', gap: spacing.sm },
  button: {
    flex: 1,
    minHeight: 68,
    gap: spacing.xs,
    borderRadius: radii.button,
    backgroundColor: colors.darkSurface,
  },
  wideButton: { flex: 1.25 },
  highlighted: { backgroundColor: colors.accent },
  disabled: { opacity: 0.4 },
});
