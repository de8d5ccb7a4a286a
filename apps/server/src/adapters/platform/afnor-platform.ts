import type { ApprovedPlatform, Organization } from '../../ports/approved-platform';
import { TIMEOUT_IN_JOB_MS } from '../http';
import { findAddress } from './afnor-directory';
import { acknowledgementOf, eventsAfter, findFlow, postFlow } from './afnor-flows';
import { afnorService } from './afnor-service';
import { authorizedCalls, type ClientCredentials } from './authorized-calls';

export interface AfnorOptions
  extends ClientCredentials,
    Pick<ApprovedPlatform, 'name' | 'registration'> {
  /** The base addresses of the two APIs, up to `/v1` and without it. */
  flowUrl: string;
  directoryUrl: string;
  /** What drivers are enrolled under at the platform. The standard leaves it open. */
  organizationId: keyof Organization;
  timeoutMs?: number;
}

/** Any approved platform that offers the AFNOR XP Z12-013 APIs, version 1.3. */
export function afnorPlatform(options: AfnorOptions): ApprovedPlatform {
  const { name, registration, timeoutMs = TIMEOUT_IN_JOB_MS } = options;
  const send = authorizedCalls(options);

  return {
    name,
    registration,
    actingFor(organization) {
      const caller = { send, organizationId: organization[options.organizationId], timeoutMs };
      const flows = afnorService(options.flowUrl, caller);
      const directory = afnorService(options.directoryUrl, caller);
      return {
        findAddress: (siret) => findAddress(directory, siret),
        postFlow: (flow) => postFlow(flows, flow),
        findFlow: (trackingId) => findFlow(flows, trackingId),
        acknowledgementOf: (flowId) => acknowledgementOf(flows, flowId),
        eventsAfter: (moment) => eventsAfter(flows, moment),
      };
    },
  };
}
