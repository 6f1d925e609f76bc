import { StyleSheet, View } from 'react-native';

import { layout } from '../../styles/theme';
import { AppText } from '../AppText';
import { SegmentedControl } from '../SegmentedControl';

/** A setting with a few `values`, each of which is its own label. */
export function ChoiceRow({ label, values, value, onChange }) {
  const options = values.map((optionValue) => ({ value: optionValue, label: optionValue }));
  return (
    <View style={layout.row}>
      <AppText weight="medium" aria-hidden style={layout.fill}>
        {label}
      </AppText>
      <SegmentedControl label={label} options={options} value={value} onChange={onChange} style={styles.control} />
    </View>
  );
}

const styles = StyleSheet.create({
  control: { width: 164 },
});
