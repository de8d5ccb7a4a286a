import { z } from 'zod';
import { Entitlement } from '../../premium/entitlement';
import { Receipt, STORE_LABELS } from '../../premium/subscription';
import { problemKind } from '../problem-kind';
import { Done, Download, type Routes } from '../route';

export const premiumRoutes = {
  getEntitlement: {
    method: 'GET',
    path: '/v1/subscription',
    summary: 'Until when the driver has Premium, and the state of their subscription.',
    answer: Entitlement,
  },
  submitReceipt: {
    method: 'POST',
    path: '/v1/subscription/receipts',
    summary: 'Check a purchase with its store, and grant what the store says that it is worth.',
    body: Receipt,
    answer: Entitlement,
  },
  receiveStoreNotification: {
    method: 'POST',
    path: '/v1/subscription/notifications/:store/:secret',
    summary: 'Where a store signals a change. The server then asks that store what has changed.',
    access: 'public',
    body: z.looseObject({}),
    answer: Done,
  },
  showTerms: {
    method: 'GET',
    path: '/legal/terms',
    summary: 'The terms of use, as a page.',
    access: 'public',
    answer: Download,
  },
  showPrivacyNotice: {
    method: 'GET',
    path: '/legal/privacy',
    summary: 'The privacy notice, as a page.',
    access: 'public',
    answer: Download,
  },
} as const satisfies Routes;

type AtStore = Pick<Receipt, 'store'>;

export const premiumProblems = {
  /** Made by the app, like the next one. */
  purchase_failed: problemKind(
    503,
    ({ store }: AtStore) =>
      `La demande n’a pas abouti sur ${STORE_LABELS[store]}. Vérifiez votre connexion et réessayez.`,
  ),
  no_running_subscription: problemKind(
    404,
    ({ store }: AtStore) => `Aucun abonnement en cours n’a été trouvé sur ${STORE_LABELS[store]}.`,
  ),
  receipt_unknown: problemKind(
    422,
    ({ store }: AtStore) => `Cet achat est introuvable sur ${STORE_LABELS[store]}.`,
  ),
  receipt_of_another_account: problemKind(
    422,
    'Cet abonnement a été souscrit pour un autre compte. Connectez-vous avec l’adresse e-mail utilisée lors de l’achat.',
  ),
  store_not_configured: problemKind(
    503,
    ({ store }: AtStore) => `L’abonnement par ${STORE_LABELS[store]} n’est pas encore proposé.`,
  ),
  store_unavailable: problemKind(
    503,
    ({ store }: AtStore) =>
      `Impossible de joindre ${STORE_LABELS[store]}. Votre achat n’est pas perdu : réessayez dans un instant.`,
  ),
};
