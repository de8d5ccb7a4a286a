import { addMinutes } from '@vtc/core/calendar/instant';
import { routes } from '@vtc/core/contract/routes';
import type { Id } from '@vtc/core/identifiers/id';
import { likelyPickupTime } from '@vtc/core/orders/agenda';
import type { OrderFields } from '@vtc/core/orders/order';
import type { Quote } from '@vtc/core/quotes/quote';
import { countOf } from '@vtc/core/text/count-of';
import type { ReactNode } from 'react';
import { useRecord } from '../../data/use-local-query';
import { useNote } from '../../data/use-note';
import { useNow } from '../../data/use-now';
import { useServerAction } from '../../data/use-server-action';
import { Field } from '../../forms/field';
import { FormScreen } from '../../forms/form-screen';
import { type DraftForm, useDraftForm } from '../../forms/use-draft-form';
import { replaceScreen } from '../../navigation/navigate';
import { Choice } from '../../ui/choice';
import { ConnectionRequired } from '../../ui/connection-required';
import { Loaded } from '../../ui/loaded';
import { ClashNotice } from '../orders/clash-notice';
import { asTyped, getOrderFormSchema, type TypedOrder } from '../orders/editor/order-form';
import { RideFields } from '../orders/editor/ride-fields';
import { useTypedRide } from '../orders/editor/use-typed-ride';
import { useProfile } from '../profile/use-profile';
import { quoteCollection } from './tables';

const TITLE = 'Nouveau devis';
const USUAL_VALIDITY_DAYS = 30;
const VALIDITIES = [7, 15, USUAL_VALIDITY_DAYS, 90].map((value) => ({
  value,
  label: countOf(value, 'jour'),
}));

function useQuoteForm(source: Quote | undefined): DraftForm<TypedOrder, OrderFields> {
  const { priceBasis, timeZone } = useProfile();
  const now = useNow();
  const tomorrow = likelyPickupTime(addMinutes(now, 24 * 60));
  const scheduledAt = source && source.ride.scheduledAt > now ? source.ride.scheduledAt : tomorrow;
  const initial = asTyped({ priceBasis, ...source?.ride, scheduledAt }, timeZone);
  return useDraftForm(`newQuote.${source?.id ?? 'blank'}`, getOrderFormSchema(timeZone), initial, {
    pinnedField: 'scheduledAt',
  });
}

function QuoteEditor({ source }: { source?: Quote }): ReactNode {
  const form = useQuoteForm(source);
  const [chosenValidity, chooseValidity] = useNote<number>('quotes.validityDays');
  const validityDays = chosenValidity ?? USUAL_VALIDITY_DAYS;
  const issue = useServerAction(
    routes.issueQuote,
    (ride: OrderFields, id) => ({ body: { id, ride, validityDays } }),
    {
      onDone: form.draft.forget,
      navigateOnDone: (quote) => replaceScreen('Quote', { quoteId: quote.id }),
    },
  );

  return (
    <FormScreen title={TITLE} form={form} action={issue} submitLabel="Créer le devis">
      <ConnectionRequired purpose="numéroter le devis" />
      <RideFields form={form} timeNotices={<ClashNotice slot={useTypedRide(form)} />} />
      <Field label="Validité" hint="Le devis expire au plus tard le jour de la course.">
        <Choice
          label="Validité"
          options={VALIDITIES}
          value={validityDays}
          onChange={chooseValidity}
        />
      </Field>
    </FormScreen>
  );
}

export function QuoteEditorScreen({ copyOf }: { copyOf?: Id }): ReactNode {
  const query = useRecord(quoteCollection, copyOf);
  if (!copyOf) return <QuoteEditor />;
  return (
    <Loaded query={query} screenTitle={TITLE}>
      {(source) => <QuoteEditor source={source} />}
    </Loaded>
  );
}
