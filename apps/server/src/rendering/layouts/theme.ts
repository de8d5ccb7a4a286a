import { band, type TextStyle } from '../page/blocks';

/** Neutral on purpose: a document carries the driver's name and logo, never the app's colours. */
export const COLORS = { ink: '#0B1526', muted: '#4F5D73', rule: '#D3D9E3', tint: '#F3F5F9' };

export const TYPE = {
  title: { size: 21, color: COLORS.ink, role: 'H1' },
  brand: { size: 14, color: COLORS.ink, weight: 'bold' },
  heading: { size: 14, color: COLORS.ink, role: 'H2' },
  lead: { size: 11, color: COLORS.ink, weight: 'bold' },
  strong: { size: 9, color: COLORS.ink, weight: 'bold' },
  body: { size: 9, color: COLORS.ink },
  detail: { size: 8, color: COLORS.muted },
  label: { size: 7.5, color: COLORS.muted, weight: 'bold' },
  small: { size: 7.5, color: COLORS.muted },
} as const satisfies Record<string, TextStyle>;

export const GAP = { line: 4, row: 6, cell: 10, panel: 12, section: 22, column: 28 };

export const HAIRLINE = band(0.5, COLORS.rule);
export const RULE = band(0.8, COLORS.ink);

export const flushRight = (style: TextStyle): TextStyle => ({ ...style, align: 'right' });
