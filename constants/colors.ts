/** One hue in its four uses: `vivid` for bars, `text` on `tint` or a card, and `fill` behind white. */
export interface Tone {
  vivid: string;
  tint: string;
  text: string;
  fill: string;
}

const light = (vivid: string, dark: string): Tone => ({ vivid, tint: `${vivid}1A`, text: dark, fill: dark });
const dark = (vivid: string, text: string, fill: string): Tone => ({ vivid, tint: `${vivid}26`, text, fill });

export const LIGHT = {
  ground: '#F5F5F7',
  card: '#FFFFFF',
  hairline: '#E5E5EA',
  /** The edge of a control. */
  outline: '#C7C7CC',
  text: '#1D1D1F',
  quiet: '#6E6E73',
  neutral: light('#8E8E93', '#515156'),
  accent: light('#7B2CBF', '#7B2CBF'),
  good: light('#34C759', '#047857'),
  caution: light('#FF9500', '#9A4A00'),
  bad: light('#FF3B30', '#BE1C14'),
  receiving: light('#3B82F6', '#1D4ED8'),
  putaway: light('#8B5CF6', '#6D28D9'),
  count: light('#F59E0B', '#92400E'),
  picking: light('#10B981', '#047857'),
};
export type Colors = typeof LIGHT;
export type ToneName = { [Name in keyof Colors]: Colors[Name] extends Tone ? Name : never }[keyof Colors];

export const DARK: Colors = {
  ground: '#050208',
  card: '#0A0612',
  hairline: '#1A1024',
  outline: '#3A2D4B',
  text: '#FFFFFF',
  quiet: '#8E8E93',
  neutral: dark('#8E8E93', '#C7C7CC', '#515156'),
  accent: dark('#9D4EDD', '#C792F5', '#9D4EDD'),
  good: dark('#30D158', '#30D158', '#047857'),
  caution: dark('#FF9F0A', '#FF9F0A', '#9A4A00'),
  bad: dark('#FF453A', '#FF7A72', '#BE1C14'),
  receiving: dark('#3B82F6', '#7FB0FA', '#1D4ED8'),
  putaway: dark('#8B5CF6', '#B79CFA', '#6D28D9'),
  count: dark('#F59E0B', '#F59E0B', '#92400E'),
  picking: dark('#10B981', '#34D399', '#047857'),
};

/** Colours of surfaces that look the same in light and dark: fills, the lock, the camera and Sign in. */
export const FIXED = {
  white: '#FFFFFF',
  softWhite: '#E4DCEE',
  black: '#000000',
  plateText: '#5A189A',
  glass: 'rgba(255,255,255,0.16)',
  glassEdge: 'rgba(255,255,255,0.3)',
  scrim: 'rgba(0,0,0,0.6)',
  lock: 'rgba(26,10,46,0.82)',
  cover: '#2A1B3D',
  shadow: 'rgba(0,0,0,0.06)',
  signInGradient: ['#3C096C', '#1A0533', '#050208'],
} as const;

/** A cart's slots, behind white text. Neighbours differ in hue, and the number always stands with the colour. */
export const SLOT_COLORS = [
  '#1D4ED8',
  '#B45309',
  '#0F766E',
  '#BE185D',
  '#4D7C0F',
  '#6D28D9',
  '#475569',
  '#9F1239',
  '#0369A1',
] as const;
