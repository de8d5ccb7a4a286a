import { routes } from '@vtc/core/contract/routes';
import { err, ok } from 'neverthrow';
import { writeAs } from '../../database/write-path';
import { onRead, onWrite } from '../../http/handlers';
import type { Feature } from '../feature';
import { acceptHandover, refuseHandover, withdrawHandover } from './answer-handover';
import { withBothSides } from './both-sides';
import { expireHandovers } from './expire-handovers';
import { handOver } from './hand-over';
import { relayJob } from './relay-order-change';
import { handoverRecords } from './tables';

export const handoverFeature: Feature = {
  handlers: [
    onRead(routes.handOver, ({ caller }, { body }, context) =>
      writeAs(context, { ...caller, otherDriverId: body.partnerId }, (sender, partner) =>
        handOver(sender, partner, body),
      ),
    ),
    onRead(routes.acceptHandover, ({ caller }, { params: { id } }, context) =>
      withBothSides(context, caller, { id, side: 'partner' }, acceptHandover),
    ),
    onRead(routes.refuseHandover, ({ caller }, { params: { id } }, context) =>
      withBothSides(context, caller, { id, side: 'partner' }, refuseHandover),
    ),
    onRead(routes.withdrawHandover, ({ caller }, { params: { id } }, context) =>
      withBothSides(context, caller, { id, side: 'sender' }, withdrawHandover),
    ),
    onWrite(routes.acknowledgeHandover, async (write, { params: { id } }) => {
      if (!(await handoverRecords.find(write, id))) return err({ code: 'handover_not_found' });
      return ok(await handoverRecords.update(write, id, { needsAttention: false }));
    }),
  ],
  jobs: [relayJob],
  sweeps: [expireHandovers],
  feeds: { handover: handoverRecords },
};
