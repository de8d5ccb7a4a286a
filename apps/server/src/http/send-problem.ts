import { STATUS_CODES } from 'node:http';
import { type Refusal, toProblem } from '@vtc/core/contract/problems';
import type { FastifyReply } from 'fastify';

export function sendProblem(reply: FastifyReply, refusal: Refusal): FastifyReply {
  const problem = toProblem(refusal);
  if (problem.code === 'too_many_requests') reply.header('retry-after', problem.retryAfterSeconds);
  if (problem.status === 401) reply.header('www-authenticate', 'Bearer');
  return reply
    .status(problem.status)
    .type('application/problem+json')
    .send({ type: 'about:blank', title: STATUS_CODES[problem.status], ...problem });
}
