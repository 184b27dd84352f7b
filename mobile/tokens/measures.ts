export const space = { none: 0, xxs: 2, xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32 } as const;
export type Space = keyof typeof space;

export const corner = { small: 8, tile: 12, card: 16, dialog: 24, pill: 999 } as const;

export const stroke = { hairline: 1, bold: 2, quote: 3 } as const;

/** In milliseconds. */
export const duration = { follow: 120, fill: 700, pulse: 900, toast: 5000 } as const;

export const alpha = { pressed: 0.7, faded: 0.45 } as const;

export const size = {
  target: 44,
  button: 48,
  pill: 36,
  tile: 40,
  tileSmall: 32,
  tileLarge: 64,
  iconSmall: 16,
  icon: 20,
  iconLarge: 28,
  mark: 24,
  dot: 10,
  meter: 6,
  ring: 176,
  chart: 180,
  timelineLabel: 44,
  textArea: 140,
  narrowScreen: 350,
  dialog: 420,
  content: 640,
} as const;
