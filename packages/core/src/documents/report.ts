import type { Instant } from '../calendar/instant';
import type { Seller } from './parties';

/** A titled table on the driver's letterhead. Cells are already worded and formatted. */
export interface Report {
  seller: Seller;
  title: string;
  subtitle: string;
  createdAt: Instant;
  /**
   * A page is 495 points wide. A `width` of `content` fits the widest cell.
   * Columns with no `width` share what the others leave.
   */
  columns: { title: string; width?: number | 'content'; align?: 'left' | 'right' }[];
  /** `details[index]` is secondary text, printed under `cells[index]`. */
  rows: { cells: string[]; details?: string[]; isTotal?: boolean }[];
  notes: string[];
}
