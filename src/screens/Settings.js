import { UNITS } from '../board/units';
import { Notice } from '../components/Notice';
import { Screen } from '../components/Screen';
import { About } from '../components/settings/About';
import { AdRemovalCard } from '../components/settings/AdRemovalCard';
import { ChoiceRow } from '../components/settings/ChoiceRow';
import { Section } from '../components/settings/Section';
import { VoiceSettings } from '../components/VoiceSettings';
import { useSettings } from '../hooks/useSettings';
import { PAPERS } from '../template/paper';

export function SettingsScreen() {
  const { settings, isUnsaved, updateSettings } = useSettings();
  const saveNotice = isUnsaved && (
    <Notice
      tone="error"
      message="Your settings couldn’t be saved, so they last only until Threadlight closes."
      action={{ label: 'Save again', onPress: () => updateSettings({}) }}
    />
  );

  return (
    <Screen title="Settings" footer={saveNotice}>
      <Section title="Printing and units">
        <ChoiceRow
          label="Paper"
          values={PAPERS}
          value={settings.paper}
          onChange={(paper) => updateSettings({ paper })}
        />
        <ChoiceRow
          label="Units"
          values={UNITS}
          value={settings.units}
          onChange={(units) => updateSettings({ units })}
        />
      </Section>
      <Section title="Threading guide">
        <VoiceSettings />
      </Section>
      <AdRemovalCard />
      <Notice
        icon="lock-closed-outline"
        message="Patterns are made on this phone. Your photos are never uploaded, and your designs stay out of cloud backups."
      />
      <About />
    </Screen>
  );
}
