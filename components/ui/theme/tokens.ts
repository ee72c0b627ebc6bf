export const colours = {
  ground: '#020617',
  surface: '#0f172a',
  raised: '#1e293b',
  high: '#334155',
  card: 'rgba(30, 41, 59, 0.7)',
  glass: 'rgba(255, 255, 255, 0.14)',
  dock: 'rgba(2, 6, 23, 0.88)',
  scrim: 'rgba(2, 6, 23, 0.75)',
  hairline: 'rgba(255, 255, 255, 0.1)',
  outline: '#64748b',
  text: '#ffffff',
  muted: '#94a3b8',
  accent: '#22d3ee',
  halo: 'rgba(6, 182, 212, 0.09)',
  deep: '#0c4a6e',
  onAccent: '#0f172a',
  alarm: '#b91c1c',
  paper: '#ffffff',
} as const;

/** `ink` is light enough to be read as text on its own `wash`. */
export const tones = {
  neutral: { ink: '#cbd5e1', wash: 'rgba(148, 163, 184, 0.16)' },
  accent: { ink: colours.accent, wash: 'rgba(6, 182, 212, 0.14)' },
  info: { ink: '#93c5fd', wash: 'rgba(59, 130, 246, 0.2)' },
  success: { ink: '#34d399', wash: 'rgba(16, 185, 129, 0.15)' },
  warning: { ink: '#fbbf24', wash: 'rgba(245, 158, 11, 0.15)' },
  danger: { ink: '#fca5a5', wash: 'rgba(239, 68, 68, 0.18)' },
} as const;

export type Tone = keyof typeof tones;

const diagonal = { start: { x: 0, y: 0 }, end: { x: 1, y: 1 } };

export const gradients = {
  ground: { colors: [colours.ground, colours.surface] },
  fade: { colors: ['rgba(15, 23, 42, 0)', colours.surface, colours.surface] },
  header: { colors: ['#0369a1', colours.deep], ...diagonal },
  accent: { colors: [colours.accent, '#06b6d4'], ...diagonal },
} as const;

export const shadows = {
  glow: '0 6px 20px rgba(6, 182, 212, 0.25)',
  lift: '0 8px 24px rgba(2, 6, 23, 0.6)',
} as const;

export const space = { xs: 4, sm: 8, snug: 12, md: 16 } as const;
export const corners = { input: 12, button: 18, card: 24, header: 28, round: 999 } as const;
export const sizes = { touch: 48, main: 60, dock: 72, widest: 560 } as const;

const face = (fontFamily: string, fontSize: number, lineHeight: number, maxScale: number) => ({
  fontFamily,
  fontSize,
  lineHeight,
  /** How far the system's text size may enlarge it. Type that is large already needs less. */
  maxScale,
});

export const typeStyles = {
  display: face('Poppins_700Bold', 36, 48, 1.1),
  title: face('Poppins_700Bold', 24, 32, 1.1),
  heading: face('Poppins_700Bold', 20, 28, 1.4),
  action: face('Poppins_700Bold', 18, 26, 1.3),
  strong: face('Poppins_600SemiBold', 16, 24, 1.5),
  body: face('Poppins_400Regular', 16, 24, 1.75),
  label: face('Poppins_600SemiBold', 14, 20, 1.6),
  small: face('Poppins_400Regular', 14, 21, 1.6),
  caption: face('Poppins_600SemiBold', 12, 18, 1.6),
} as const;

/** For text that never scrolls away, since whatever room it takes is lost to the content. */
export const PINNED_MAX_SCALE = 1.2;

export const hairline = { borderWidth: 1, borderColor: colours.hairline } as const;
export const centred = { alignItems: 'center', justifyContent: 'center' } as const;
export const inRow = { flexDirection: 'row', alignItems: 'center' } as const;
/** A row of words and a control, which drops below them when it would leave them too little room. */
export const wrappingRow = {
  ...inRow,
  flexWrap: 'wrap',
  alignContent: 'center',
  justifyContent: 'flex-end',
} as const;
export const rowWords = { flexGrow: 1, flexBasis: '50%' } as const;
export const covering = { position: 'absolute', top: 0, right: 0, bottom: 0, left: 0 } as const;
/** Keeps lines readable on a tablet. */
export const column = { width: '100%', maxWidth: sizes.widest, alignSelf: 'center' } as const;
