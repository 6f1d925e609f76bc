export const colors = {
  primary: '#D4145A',
  onPrimary: '#FFFFFF',
  primaryOverlay: 'rgba(42, 36, 48, 0.28)',
  accent: '#9BF1E0',
  accentSurface: '#DDF9F3',
  onAccentSurface: '#0A5A4C',
  warningSurface: '#FFF1D6',
  onWarningSurface: '#6E4300',
  errorSurface: '#FCE8E6',
  success: '#0B7A66',
  error: '#B3261E',
  text: '#2A2430',
  textMuted: '#6B6472',
  background: '#F7F5F6',
  surface: '#FFFFFF',
  border: '#ECE8ED',
  borderStrong: '#D5CFD8',
  scrim: 'rgba(12, 10, 14, 0.6)',
  lightBoard: '#FFFDF9',
  darkBoard: '#17141A',
  // Behind a photo, where a white and a black cut-out must both show.
  photoGround: '#BDB5C4',
  nail: '#B08D57',
  darkBackground: '#2A2430',
  darkSurface: '#3C3545',
  darkBorder: '#4D4557',
  onDark: '#FFFFFF',
  onDarkMuted: '#BDB5C4',
};

/** Board and thread colours by `threadColour`. */
export const boardColors = {
  black: { board: colors.lightBoard, thread: colors.darkBoard, edge: colors.borderStrong },
  white: { board: colors.darkBoard, thread: colors.lightBoard, edge: colors.darkBorder },
};

export const fonts = { regular: 'DMSans_400Regular', medium: 'DMSans_500Medium', bold: 'DMSans_700Bold' };

export const typography = {
  caption: { fontSize: 13, lineHeight: 18, fontFamily: fonts.regular },
  small: { fontSize: 14, lineHeight: 20, fontFamily: fonts.regular },
  body: { fontSize: 16, lineHeight: 22, fontFamily: fonts.regular },
  heading: { fontSize: 19, lineHeight: 25, fontFamily: fonts.bold },
  title: { fontSize: 24, lineHeight: 31, fontFamily: fonts.bold },
  display: { fontSize: 30, lineHeight: 38, fontFamily: fonts.bold },
};

export const spacing = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24 };

export const radii = { input: 12, button: 16, card: 18, sheet: 24, pill: 999 };

export const sizes = { touchTarget: 48, button: 54, icon: 22, maxContentWidth: 640 };

/** Upper bounds on the system text size: for all text, and for text in bars and controls of fixed width. */
export const maxFontScales = { content: 2, control: 1.35 };

export const shadows = {
  board: { boxShadow: '0 8px 24px rgba(42, 36, 48, 0.16)' },
  raised: { boxShadow: '0 1px 3px rgba(42, 36, 48, 0.18)' },
  floating: { boxShadow: '0 6px 16px rgba(212, 20, 90, 0.35)' },
};

export const layout = {
  fill: { flex: 1 },
  centered: { alignItems: 'center', justifyContent: 'center' },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  /** A centred column that stops growing on a tablet. */
  column: { width: '100%', maxWidth: sizes.maxContentWidth, alignSelf: 'center' },
  card: { backgroundColor: colors.surface, borderRadius: radii.card, borderWidth: 1, borderColor: colors.border },
  headerBand: { backgroundColor: colors.primary, borderBottomWidth: 4, borderBottomColor: colors.accent },
  pressed: { opacity: 0.65 },
};
