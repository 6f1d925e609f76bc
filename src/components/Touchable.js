import { Pressable } from 'react-native';

import { layout } from '../styles/theme';

/** The base of every control: a button role and a pressed state. */
export function Touchable({ style, role = 'button', ...props }) {
  return <Pressable role={role} style={({ pressed }) => [style, pressed && layout.pressed]} {...props} />;
}
