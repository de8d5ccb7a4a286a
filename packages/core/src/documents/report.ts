import type { Instant } from '../calendar/instant';
import type { Seller } from './parties';

/** A titled table on the driver's letterhead. Cells are already worded and formatted. */
export interface Report {
  seller: Seller;
  title: string;
  subtitle: string;
  createdAt: Instant;
  /** A page is 495 points wide. Columns with no `width` share what the others leave. */
  columns: { title: string; width?: number; align?: 'left' | 'right' }[];
  rows: { cells: string[]; isTotal?: boolean }[];
  notes: string[];
}
