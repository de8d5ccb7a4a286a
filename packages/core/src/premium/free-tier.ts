/** In a calendar month of the driver's zone. Deposit invoices count; credit notes do not. */
export const FREE_INVOICES_PER_MONTH = 3;

export function freeInvoicesLeft(issuedThisMonth: number): number {
  return Math.max(FREE_INVOICES_PER_MONTH - issuedThisMonth, 0);
}
