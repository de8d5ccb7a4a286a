import { join } from 'node:path';
import { Id } from '@vtc/core/identifiers/id';
import { VatReturns } from '@vtc/core/platform/connection';
import { z } from 'zod';
import { afnorPlatform } from '../../src/adapters/platform/afnor-platform';
import { writeAs } from '../../src/database/write-path';
import { connectPlatform } from '../../src/features/platform/connection';
import { BuyerStatus } from '../../test/stand-ins/platform/buyer-status';
import { startStandInPlatform } from '../../test/stand-ins/platform/stand-in-platform';
import { controlForm } from '../dev-page';
import type { DevEnvironment, DevService } from '../dev-service';

const Connection = z.object({ driverId: Id, vatReturns: VatReturns.default('quarterly') });
const Answer = BuyerStatus.extend({ driverId: Id.optional() });
const Health = z.object({ health: z.enum(['up', 'down', 'rejecting']) });

const PAGE_SECTION = `<h2>Approved platform</h2>
<p><a href="/dev/platform/flows">What it has received</a>. The server reads statuses hourly, or when jobs are run below.</p>
${controlForm('/dev/platform/statuses', 'Answer an invoice', { number: 'F-2027-0001', status: 'refused', reasonCode: 'TX_TVA_ERR' })}
<p>Statuses: ${BuyerStatus.shape.status.options.join(', ')}.</p>
${controlForm('/dev/platform/health', 'Set to up, down or rejecting', { health: 'down' })}`;

export async function platformService({
  storageDir,
}: DevEnvironment): Promise<DevService<'platform'>> {
  const standIn = await startStandInPlatform(join(storageDir, 'stand-in-platform'));

  return {
    ports: { platform: afnorPlatform(standIn.options) },
    mountControls({ http, context }) {
      standIn.behaviour.now = () => context.clock.now();
      http.get('/dev/platform/flows', standIn.received);
      http.post('/dev/platform/connections', async ({ body }, reply) => {
        const { driverId, vatReturns } = Connection.parse(body);
        const access = await writeAs(context, { driverId }, (write) =>
          connectPlatform(write, vatReturns, context),
        );
        return access.isOk() ? access.value : reply.status(404).send(access.error);
      });
      http.post('/dev/platform/statuses', async ({ body }, reply) => {
        const { driverId, ...status } = Answer.parse(body);
        const invoice = (await standIn.received()).findLast(
          (flow) =>
            flow.name === `${status.number}.pdf` && flow.driverId === (driverId ?? flow.driverId),
        );
        if (!invoice) return reply.status(404).send({ error: 'No such invoice was received.' });
        await standIn.answerInvoice(invoice.driverId, status);
        return status;
      });
      http.post('/dev/platform/health', ({ body }) => {
        const { health } = Health.parse(body);
        standIn.service.outage = health === 'down' ? 'gateway' : null;
        standIn.behaviour.checks = health === 'rejecting' ? 'failing' : 'done';
        return { health };
      });
    },
    pageSection: () => PAGE_SECTION,
    close: standIn.service.close,
  };
}
