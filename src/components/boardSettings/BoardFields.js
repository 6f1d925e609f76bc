import { StyleSheet, View } from 'react-native';

import { SIZE_LABELS } from '../../board/boardForm';
import { SHAPE_OPTIONS } from '../../board/describeBoard';
import { parseInteger } from '../../board/parseNumber';
import { colors, layout, radii, shadows, spacing } from '../../styles/theme';
import { FormField } from '../FormField';
import { Icon } from '../Icon';
import { CroppedPhoto } from '../photo/CroppedPhoto';
import { SegmentedControl } from '../SegmentedControl';
import { Touchable } from '../Touchable';
import { NailSpacing } from './NailSpacing';
import { ThreadColourChoice } from './ThreadColourChoice';
import { ThreadPresets } from './ThreadPresets';

const PHOTO_SIZE = 72;

/** `boardForm` comes from useBoardForm. */
export function BoardFields({ boardForm, onEditCrop }) {
  const { control, form, design, errors, units, suggestedColour, setField } = boardForm;
  const bindField = (name) => ({ control, name, error: errors[name], style: layout.fill, selectTextOnFocus: true });

  return (
    <>
      <View style={styles.row}>
        <Touchable aria-label="Change the crop" onPress={onEditCrop}>
          <CroppedPhoto {...design} size={PHOTO_SIZE} />
          <View style={styles.cropBadge}>
            <Icon name="crop" size={16} color={colors.primary} />
          </View>
        </Touchable>
        <FormField {...bindField('name')} label="Name" />
      </View>
      <SegmentedControl
        label="Board shape"
        options={SHAPE_OPTIONS}
        value={form.shape}
        onChange={(shape) => setField('shape', shape)}
      />
      <View style={styles.group}>
        <View style={styles.row}>
          <FormField {...bindField('boardSizeMm')} label={SIZE_LABELS[form.shape]} suffix={units} inputMode="decimal" />
          <FormField {...bindField('nailCount')} label="Nails" inputMode="numeric" />
        </View>
        {!errors.boardSizeMm && !errors.nailCount && (
          <NailSpacing board={design} typedNailCount={parseInteger(form.nailCount)} />
        )}
      </View>
      <View style={styles.group}>
        <View style={styles.row}>
          <FormField {...bindField('threadMm')} label="Thread thickness" suffix="mm" inputMode="decimal" />
          <FormField {...bindField('maxLines')} label="Max lines" inputMode="numeric" />
        </View>
        <ThreadPresets threadMm={design.threadMm} onSelect={(threadMm) => setField('threadMm', String(threadMm))} />
      </View>
      <ThreadColourChoice
        threadColour={form.threadColour}
        suggestedColour={suggestedColour}
        onChange={(threadColour) => setField('threadColour', threadColour)}
      />
    </>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'flex-start', gap: spacing.md },
  group: { gap: spacing.sm },
  cropBadge: {
    position: 'absolute',
    right: -spacing.xs,
    bottom: -spacing.xs,
    padding: spacing.xs + 1,
    borderRadius: radii.pill,
    backgroundColor: colors.surface,
    ...shadows.raised,
  },
});
