import Ionicons from '@expo/vector-icons/Ionicons';

import { colors, sizes } from '../styles/theme';

/** A decorative icon; the control or text beside it carries the accessibility label. */
export function Icon({ name, size = sizes.icon, color = colors.text }) {
  return <Ionicons name={name} size={size} color={color} aria-hidden />;
}
