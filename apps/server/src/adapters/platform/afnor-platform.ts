import type { ApprovedPlatform } from '../../ports/approved-platform';
import { TIMEOUT_IN_JOB_MS } from '../http';
import { asOAuthClient, type ClientCredentials } from '../tokens/oauth';
import { findAddress } from './afnor-directory';
import { acknowledgementOf, eventsAfter, findFlow, postFlow } from './afnor-flows';
import { afnorService } from './afnor-service';

export interface AfnorOptions
  extends ClientCredentials,
    Pick<ApprovedPlatform, 'name' | 'registration'> {
  /** The base addresses of the two APIs, up to `/v1` and without it. */
  flowUrl: string;
  directoryUrl: string;
  timeoutMs?: number;
}

/** Any approved platform that offers the AFNOR XP Z12-013 APIs, version 1.3. */
export function afnorPlatform(options: AfnorOptions): ApprovedPlatform {
  const { name, registration, timeoutMs = TIMEOUT_IN_JOB_MS } = options;
  const send = asOAuthClient(options, timeoutMs);

  return {
    name,
    registration,
    actingFor(driverId) {
      // Never the SIREN: any account can type another company's into its profile.
      const caller = { send, organizationId: driverId };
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
