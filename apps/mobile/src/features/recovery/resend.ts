import type { Route } from '@vtc/core/contract/route';
import { routes } from '@vtc/core/contract/routes';
import type { BookingOrder } from '@vtc/core/orders/order';
import { isCancelled, type OrderStep, statusOnceBooked } from '@vtc/core/orders/order-life';
import type { RecordKind, RecordOf } from '@vtc/core/sync/records';
import { sortBy } from 'es-toolkit/array/sortBy';
import { pick } from 'es-toolkit/object/pick';
import { isEqual } from 'es-toolkit/predicate/isEqual';
import { changedFields } from '../../forms/changed-fields';
import { commandName, type Resend, type Write } from '../../sync/command';

type RouteWithFields = Route & { body: { shape: object } };
type Resender<Kind extends RecordKind> = (
  mine: RecordOf<Kind>,
  theirs: RecordOf<Kind> | null,
) => Write[];

const write = (route: Route, request: Write['request']): Write => ({
  command: commandName({ route }),
  request,
});

const bodyFor = ({ body }: RouteWithFields, record: object): object =>
  pick(record, Object.keys(body.shape) as never[]);

function createOrChange(
  create: Route,
  change: RouteWithFields,
  mine: { id: string },
  theirs: object | null,
): Write[] {
  if (!theirs) return [write(create, { body: mine })];
  const body = changedFields(theirs, bodyFor(change, mine));
  return Object.keys(body).length > 0 ? [write(change, { params: { id: mine.id }, body })] : [];
}

/** A ride whose invoice was lost comes back as done; one whose handover was lost, as booked. */
function stepsTo(mine: BookingOrder, theirs: BookingOrder | null): OrderStep[] {
  if (mine.status === 'draft' || theirs?.status === 'invoiced') return [];
  const steps: OrderStep[] =
    theirs?.status === 'draft' ? [{ type: 'confirm', bookedAt: mine.bookedAt }] : [];
  if (isCancelled(mine)) return [...steps, { type: 'cancel', fee: mine.cancellationFee }];

  const isDone = mine.status === 'done' || mine.status === 'invoiced';
  if (theirs?.status === 'cancelled' || (theirs?.status === 'done' && !isDone))
    steps.push({ type: 'restore' });
  return isDone && statusOnceBooked(mine) !== 'done' ? [...steps, { type: 'complete' }] : steps;
}

/** In the order in which they depend on each other. */
const RESENDERS: { [Kind in RecordKind]?: Resender<Kind> } = {
  profile: (mine, theirs) => [
    ...createOrChange(routes.saveProfile, routes.changeProfile, mine, theirs),
    ...(isEqual(mine.vatRegimes, theirs?.vatRegimes) ? [] : mine.vatRegimes).map((body) =>
      write(routes.changeVatRegime, { body }),
    ),
  ],
  client: (mine, theirs) => createOrChange(routes.createClient, routes.changeClient, mine, theirs),
  order(mine, theirs) {
    const fields = { ...mine, draft: mine.status === 'draft' };
    const steps = stepsTo(mine, theirs).map((body) =>
      write(routes.advanceOrder, { params: { id: mine.id }, body }),
    );
    return [...createOrChange(routes.createOrder, routes.changeOrder, fields, theirs), ...steps];
  },
  flatFare: (mine, theirs) =>
    createOrChange(routes.createFlatFare, routes.changeFlatFare, mine, theirs),
  taxSettings: ({ id, ...body }) => [write(routes.changeTaxSettings, { params: { id }, body })],
  outsideTakings: ({ id, ...body }) => [write(routes.saveOutsideTakings, { params: { id }, body })],
};

const KINDS = Object.keys(RESENDERS);

export const resend: Resend = (pairs) => {
  const held = pairs.flatMap(({ mine, theirs }) =>
    mine.record ? { ...mine, record: mine.record, theirs } : [],
  );
  // Orders go again in the order in which they first arrived, so they get their numbers back.
  const inOrder = sortBy(held, [
    ({ kind }) => KINDS.indexOf(kind),
    ({ record }) => ('receivedAt' in record ? record.receivedAt : ''),
  ]);
  const writes = inOrder.flatMap(
    ({ kind, record, theirs }) =>
      (RESENDERS[kind] as Resender<RecordKind> | undefined)?.(record, theirs) ?? [],
  );
  // Last, as a client is kept out of sight, rather than erased, only once their rides are back.
  const deletions = held
    .filter(({ kind, record }) => kind === 'client' && 'deletedAt' in record && record.deletedAt)
    .map(({ id }) => write(routes.deleteClient, { params: { id } }));
  return {
    writes: [...writes, ...deletions],
    lost: held.filter(({ kind, theirs }) => !theirs && !KINDS.includes(kind)),
  };
};
