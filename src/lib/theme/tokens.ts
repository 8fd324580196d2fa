export const colors = {
  brand: '#276359',
  tint: '#E9F0EF',
  white: '#FFFFFF',
  onBrand: '#DCE7E5',
  surface: '#F8FAFC',
  track: '#F1F5F9',
  hairline: '#E2E8F0',
  outline: '#94A3B8',
  paper: '#FFFDF7',
  mushaf: '#1C1917',
  ink: '#0F172A',
  /** Secondary text on white. */
  muted: '#64748B',
  /** Secondary text on tints. */
  slate: '#475569',
  success: '#047857',
  successTint: '#D1FAE5',
  warning: '#92400E',
  warningTint: '#FEF3C7',
  danger: '#BE123C',
  dangerTint: '#FFE4E6',
} as const;

export type ColorName = keyof typeof colors;

export const tajweedColors = {
  madd: '#C62828',
  idgham: '#15803D',
  ghunna: '#D45F00',
  ikhfa: '#1D5FD1',
} as const;

export const markColors = {
  forgetting: { wash: '#FFE4E6', ink: '#BE123C', underline: 'solid' },
  wrong_word: { wash: '#EDE9FE', ink: '#6D28D9', underline: 'double' },
  tajweed: { wash: '#CFFAFE', ink: '#0E7490', underline: 'dashed' },
  hesitation: { wash: '#FEF3C7', ink: '#A16207', underline: 'dotted' },
} as const;

/** A wash, and the ink that reads on it. */
export const tones = {
  brand: { wash: 'tint', ink: 'brand' },
  solid: { wash: 'brand', ink: 'white' },
  white: { wash: 'white', ink: 'brand' },
  neutral: { wash: 'track', ink: 'slate' },
  success: { wash: 'successTint', ink: 'success' },
  warning: { wash: 'warningTint', ink: 'warning' },
  danger: { wash: 'dangerTint', ink: 'danger' },
  alert: { wash: 'danger', ink: 'white' },
} as const satisfies Record<string, { wash: ColorName; ink: ColorName }>;

export type Tone = keyof typeof tones;

export const radii = { inner: 12, control: 16, card: 24, sheet: 32, hero: 40 } as const;

export const sizes = { gutter: 16, touch: 44, button: 56, column: 640 } as const;

export const raised = { boxShadow: `0 10px 20px -6px ${colors.brand}55` } as const;

export const fonts = { regular: 'ReadexPro-Regular', medium: 'ReadexPro-Medium', qaloon: 'Qaloon' } as const;

export const textStyles = {
  label: { size: 12, font: 'regular' },
  small: { size: 13, font: 'regular' },
  body: { size: 15, font: 'regular' },
  strong: { size: 16, font: 'medium' },
  heading: { size: 18, font: 'medium' },
  title: { size: 20, font: 'medium' },
  hero: { size: 30, font: 'regular' },
  display: { size: 48, font: 'regular' },
} as const;
