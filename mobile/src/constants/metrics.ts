export const space = { xxs: 2, xs: 4, sm: 8, ms: 12, md: 16, lg: 24, xl: 32, xxl: 64 } as const;

export type SpaceName = keyof typeof space;

export const radius = { sm: 8, md: 12, sheet: 20, round: 999 } as const;

/** The least height and width of anything tappable. `large` is for the touchline. */
export const target = { min: 44, regular: 52, large: 64 } as const;

export const columnWidth = { form: 480, sheet: 560, regular: 800, wide: 1280 } as const;

export const opacity = { pressed: 0.65, disabled: 0.45 } as const;
