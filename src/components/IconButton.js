import { StyleSheet } from 'react-native';

import { colors, layout, radii, sizes } from '../styles/theme';
import { Icon } from './Icon';
import { Touchable } from './Touchable';

export function IconButton({ icon, label, color = colors.onPrimary, onPress, style, ...props }) {
  return (
    <Touchable aria-label={label} onPress={onPress} style={[layout.centered, styles.button, style]} {...props}>
      <Icon name={icon} size={24} color={color} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: { width: sizes.touchTarget, height: sizes.touchTarget, borderRadius: radii.pill },
});
