/** Sizes past which input is refused. Each is set well above real use. */
export const LIMITS = {
  /** In cents, for one price, credit or payment. */
  amount: 1_000_000_00,
  /** In characters. */
  name: 200,
  address: 300,
  reference: 100,
  notes: 4_000,
  carriageTerms: 30_000,
  passengers: 99,
  distanceMeters: 10_000_000,
  durationMinutes: 31 * 24 * 60,
  stopsPerOrder: 20,
  extrasPerOrder: 250,
  ordersPerInvoice: 1_000,
  invoicesPerPayment: 500,
  exportYears: 11,
  importedClients: 20_000,
  /** In bytes. */
  jsonBody: 1024 * 1024,
  uploadedFile: 10 * 1024 * 1024,
} as const;
