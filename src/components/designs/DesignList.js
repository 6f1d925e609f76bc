import { useNavigation } from '@react-navigation/native';
import { useCallback } from 'react';
import { FlatList, StyleSheet, View } from 'react-native';

import { useSettings } from '../../hooks/useSettings';
import { layout, radii, shadows, sizes, spacing } from '../../styles/theme';
import { Button } from '../Button';
import { DesignCard } from './DesignCard';

/** The cards under a floating "New design" button. */
export function DesignList({ entries, notice, onShowMenu }) {
  const { navigate } = useNavigation();
  const { units } = useSettings().settings;
  const openDesign = useCallback((designId) => navigate('DesignDetail', { designId }), [navigate]);
  const retryDesign = useCallback((designId) => navigate('Generating', { designId }), [navigate]);

  return (
    <View style={layout.fill}>
      <FlatList
        data={entries}
        keyExtractor={(entry) => entry.design.id}
        renderItem={({ item }) => (
          <DesignCard entry={item} units={units} onOpen={openDesign} onRetry={retryDesign} onShowMenu={onShowMenu} />
        )}
        ListHeaderComponent={notice}
        initialNumToRender={7}
        windowSize={7}
        contentContainerStyle={[layout.column, styles.list]}
      />
      <Button label="New design" icon="add" onPress={() => navigate('PickPhoto')} style={styles.button} />
    </View>
  );
}

const styles = StyleSheet.create({
  list: { padding: spacing.lg, paddingBottom: sizes.button + 2 * spacing.lg, gap: spacing.md },
  button: {
    position: 'absolute',
    right: spacing.lg,
    bottom: spacing.lg,
    paddingHorizontal: spacing.xl,
    borderRadius: radii.pill,
    ...shadows.floating,
  },
});
