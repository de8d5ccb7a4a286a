import { routes } from '@vtc/core/contract/routes';
import { NewHandover } from '@vtc/core/handovers/handover';
import type { Id } from '@vtc/core/identifiers/id';
import { Price } from '@vtc/core/money/price';
import type { Partnership } from '@vtc/core/partners/partnership';
import { z } from 'zod';
import type { Action } from '../../data/use-action';
import { useServerAction } from '../../data/use-server-action';
import { typedAmount } from '../../forms/typed-values';
import { type DraftForm, useDraftForm } from '../../forms/use-draft-form';
import { goBack } from '../../navigation/navigate';
import { useToast } from '../../ui/toast';

const Offer = z.object({
  partnerId: z.string().min(1, 'Choisissez un partenaire.'),
  message: NewHandover.shape.message,
});

const HandoverForm = z.discriminatedUnion('subcontracted', [
  // A price typed before the box was unticked is not sent.
  Offer.extend({
    subcontracted: z.literal(false),
    subcontractPrice: z.string().transform(() => null),
  }),
  Offer.extend({ subcontracted: z.literal(true), subcontractPrice: typedAmount(Price) }),
]);
type Checked = z.output<typeof HandoverForm>;

export function useHandoverForm(
  orderId: Id,
  [first, ...others]: Partnership[],
): { form: DraftForm<z.input<typeof HandoverForm>, Checked>; send: Action<Checked> } {
  const toast = useToast();
  const form = useDraftForm(`handover.${orderId}`, HandoverForm, {
    partnerId: first && others.length === 0 ? first.partnerId : '',
    subcontracted: false,
    subcontractPrice: '',
    message: '',
  });
  const send = useServerAction(
    routes.handOver,
    ({ partnerId, subcontractPrice, message }: Checked, id) => ({
      body: { id, orderId, partnerId, subcontractPrice, message },
    }),
    {
      onDone() {
        form.draft.forget();
        toast('Proposition envoyée');
      },
      navigateOnDone: goBack,
    },
  );
  return { form, send };
}
