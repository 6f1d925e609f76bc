import { View } from 'react-native';

import { layout } from '../../styles/theme';
import { Button } from '../Button';
import { Notice } from '../Notice';

const BUTTONS = [
  { destination: 'share', label: 'Share PDF', icon: 'share-outline', variant: 'secondary' },
  { destination: 'print', label: 'Print', icon: 'print-outline', variant: 'primary' },
];

/** The footer of Print template. Its props are the result of useTemplateExport. */
export function TemplateActions({ exportTemplate, retryExport, preparingDestination, failure }) {
  return (
    <>
      {failure && <Notice tone="error" {...failure} action={{ label: 'Try again', onPress: retryExport }} />}
      <View style={layout.row}>
        {BUTTONS.map(({ destination, label, ...buttonProps }) => (
          <Button
            key={destination}
            label={destination === preparingDestination ? 'Preparing…' : label}
            isBusy={destination === preparingDestination}
            onPress={() => exportTemplate(destination)}
            style={layout.fill}
            {...buttonProps}
          />
        ))}
      </View>
    </>
  );
}
