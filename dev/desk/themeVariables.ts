import type { CSSProperties } from 'react';

import { colours, gradients, tones, typeStyles } from '../../components/ui/theme/tokens';

const diagonal = ({ colors }: { colors: readonly string[] }) =>
  `linear-gradient(135deg, ${colors.join()})`;

/** The app's tokens, for the desk's style sheets. */
export const themeVariables = {
  '--ground': colours.ground,
  '--surface': colours.surface,
  '--raised': colours.raised,
  '--high': colours.high,
  '--hairline': colours.hairline,
  '--text': colours.text,
  '--muted': colours.muted,
  '--accent': colours.accent,
  '--success': tones.success.ink,
  '--warning': tones.warning.ink,
  '--header-fill': diagonal(gradients.header),
  '--accent-fill': diagonal(gradients.accent),
  '--regular': `${typeStyles.body.fontFamily}, sans-serif`,
  '--semibold': `${typeStyles.strong.fontFamily}, sans-serif`,
  '--bold': `${typeStyles.title.fontFamily}, sans-serif`,
} as CSSProperties;
