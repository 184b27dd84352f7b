// The native config reads brand.json too, and cannot import TypeScript.
import brand from './brand.json';

export const TONES = ['accent', 'success', 'warning', 'danger', 'neutral', 'violet'] as const;
export type Tone = (typeof TONES)[number];

type Hex = `#${string}`;

export interface Palette {
  ground: Hex;
  card: Hex;
  /** A quiet fill: tracks, pressed rows, round buttons. */
  well: Hex;
  hairline: Hex;
  /** The edge of a control, which needs more contrast than a card's. */
  outline: Hex;
  ink: Hex;
  muted: Hex;
  /** Text on any tone's strong colour, and on ink. */
  onStrong: Hex;
  scrim: Hex;
  thumb: Hex;
  tones: Record<Tone, { strong: Hex; soft: Hex }>;
}

export const LIGHT: Palette = {
  ground: brand.lightGround as Hex,
  card: '#FFFFFF',
  well: '#F3F5F8',
  hairline: '#E4E7ED',
  outline: '#858D9C',
  ink: '#10141C',
  muted: '#5B6474',
  onStrong: '#FFFFFF',
  scrim: '#10141C80',
  thumb: '#FFFFFF',
  tones: {
    accent: { strong: brand.blue as Hex, soft: '#EDF3FF' },
    success: { strong: '#0F7A43', soft: '#E9F7EF' },
    warning: { strong: '#A85400', soft: '#FFF4E3' },
    danger: { strong: '#C62B2B', soft: '#FEEFEE' },
    neutral: { strong: '#4C5565', soft: '#F1F3F7' },
    violet: { strong: '#6D3FD9', soft: '#F3EFFE' },
  },
};

export const DARK: Palette = {
  ground: brand.darkGround as Hex,
  card: '#151921',
  well: '#212732',
  hairline: '#2A303C',
  outline: '#727C8E',
  ink: '#F2F4F8',
  muted: '#A2ABBA',
  onStrong: '#0C0F14',
  scrim: '#000000B3',
  thumb: '#FFFFFF',
  tones: {
    accent: { strong: '#7FA9FF', soft: '#172645' },
    success: { strong: '#5BD196', soft: '#122D21' },
    warning: { strong: '#F5B45C', soft: '#332510' },
    danger: { strong: '#FF8F88', soft: '#3A1B1C' },
    neutral: { strong: '#BAC2CF', soft: '#232934' },
    violet: { strong: '#B9A0FF', soft: '#282046' },
  },
};
