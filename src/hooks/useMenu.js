import { useActionSheet } from '@expo/react-native-action-sheet';
import { useCallback } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { colors, fonts, layout, radii, spacing, typography } from '../styles/theme';

/** Returns `showMenu({ title, items })`; an item is `{ label, onPress, isDestructive? }`. */
export function useMenu() {
  const { showActionSheetWithOptions } = useActionSheet();
  const bottomInset = useSafeAreaInsets().bottom;

  return useCallback(
    ({ title, items }) => {
      const options = {
        title,
        options: [...items.map((item) => item.label), 'Cancel'],
        cancelButtonIndex: items.length,
        destructiveButtonIndex: items.findIndex((item) => item.isDestructive),
        // iOS shows its own sheet; these styles apply on Android.
        destructiveColor: colors.error,
        textStyle: { fontFamily: fonts.medium, color: colors.text },
        titleTextStyle: { ...typography.heading, color: colors.text },
        containerStyle: {
          ...layout.column,
          borderTopLeftRadius: radii.sheet,
          borderTopRightRadius: radii.sheet,
          paddingTop: spacing.sm,
          paddingBottom: bottomInset + spacing.sm,
        },
      };
      showActionSheetWithOptions(options, (index) => items[index]?.onPress());
    },
    [showActionSheetWithOptions, bottomInset],
  );
}
