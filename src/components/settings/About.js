import Constants from 'expo-constants';

import { colors } from '../../styles/theme';
import { AppText } from '../AppText';
import { Section } from './Section';

const CREDITS = [
  'Sample photo: Grace Hopper by James S. Davis, US Navy (public domain).',
  'Typeface: DM Sans (SIL Open Font License).',
  'Icons: Ionicons (MIT License).',
];

export function About() {
  return (
    <Section title="About">
      <AppText weight="medium">Threadlight {Constants.expoConfig?.version}</AppText>
      <AppText variant="caption" color={colors.textMuted}>
        {CREDITS.join('\n')}
      </AppText>
    </Section>
  );
}
