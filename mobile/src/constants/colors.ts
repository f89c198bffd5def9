export const colors = {
  page: '#F4F6F9',
  surface: '#FFFFFF',
  hairline: '#E3E8EF',
  quiet: '#E9EDF2',
  outline: '#C3CAD4',
  fieldBorder: '#7C838E',

  text: '#000000',
  secondary: '#4A4F57',
  muted: '#60646C',
  inverse: '#FFFFFF',
  dark: '#2F323A',

  brandDeep: '#124E1B',
  brand: '#1D6423',
  brandBright: '#5CB04E',
  brandTint: '#E3F2E0',

  danger: '#991B1B',
  dangerTint: '#FDE8E8',
  warning: '#7C3A08',
  warningTint: '#FEF3C7',
  yellowCard: '#FACC15',

  backdrop: 'rgba(12, 16, 22, 0.5)',
} as const;

export type ColorName = keyof typeof colors;

/** The ink and fill of badges and banners. */
export const tones = {
  neutral: { ink: 'secondary', fill: 'quiet' },
  success: { ink: 'brandDeep', fill: 'brandTint' },
  warning: { ink: 'warning', fill: 'warningTint' },
  danger: { ink: 'danger', fill: 'dangerTint' },
} as const satisfies Record<string, { ink: ColorName; fill: ColorName }>;

export type Tone = keyof typeof tones;

export const shadows = {
  card: '0 1px 3px rgba(12, 16, 22, 0.06)',
  floating: '0 4px 16px rgba(12, 16, 22, 0.24)',
} as const;
