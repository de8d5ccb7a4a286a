import type { AllLocalData } from '../sync/command';
import { clientData } from './clients/local-data';
import { creditNoteData } from './credit-notes/local-data';
import { declarationData } from './declarations/local-data';
import { flatFareData } from './flat-fares/local-data';
import { handoverData } from './handovers/local-data';
import { invoiceData } from './invoices/local-data';
import { orderData } from './orders/local-data';
import { paymentData } from './payments/local-data';
import { platformData } from './platform/local-data';
import { profileData } from './profile/local-data';
import { quoteData } from './quotes/local-data';
import { resend } from './recovery/resend';
import { sendingData } from './sending/local-data';

const parts = [
  profileData,
  clientData,
  orderData,
  flatFareData,
  quoteData,
  handoverData,
  invoiceData,
  creditNoteData,
  paymentData,
  sendingData,
  platformData,
  declarationData,
];

export const localData: AllLocalData = {
  resend,
  collections: parts.flatMap((part) => part.collections),
  commands: parts.flatMap((part) => part.commands),
};
