import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { useSettings } from '../hooks/useSettings';
import { spacing } from '../styles/theme';
import { SPEECH_RATE_LIMITS } from '../threading/stepTiming';
import { SliderRow } from './SliderRow';
import { SwitchRow } from './SwitchRow';

export function VoiceSettings() {
  const { settings, updateSettings } = useSettings();
  const [draggedRate, setDraggedRate] = useState(null);

  function saveRate(rate) {
    setDraggedRate(null);
    updateSettings({ speechRate: Number(rate.toFixed(1)) });
  }

  return (
    <View style={styles.rows}>
      <SwitchRow
        label="Read nails aloud"
        value={settings.voiceEnabled}
        onChange={(voiceEnabled) => updateSettings({ voiceEnabled })}
      />
      <SwitchRow
        label="Volume buttons step forward"
        value={settings.volumeKeysEnabled}
        onChange={(volumeKeysEnabled) => updateSettings({ volumeKeysEnabled })}
      />
      <SliderRow
        label="Voice speed"
        valueText={`${(draggedRate ?? settings.speechRate).toFixed(1)}×`}
        value={settings.speechRate}
        minimumValue={SPEECH_RATE_LIMITS.min}
        maximumValue={SPEECH_RATE_LIMITS.max}
        step={0.1}
        onValueChange={setDraggedRate}
        onSlidingComplete={saveRate}
        style={styles.slider}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  rows: { gap: spacing.xs },
  slider: { marginTop: spacing.md },
});
