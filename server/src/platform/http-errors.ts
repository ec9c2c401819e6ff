import { ERROR_STATUS, type Problem } from '@second-take/contract';
import type { FastifyError, FastifyReply, FastifyRequest } from 'fastify';
import { OUR_FAULT, Refusal } from './errors';

function toProblem(error: FastifyError | Refusal): Problem {
  if (error instanceof Refusal) return error.problem;
  const [fault] = error.validation ?? [];
  if (fault) {
    const field = /^\/([^/]+)/.exec(fault.instancePath)?.[1];
    return {
      code: 'invalid',
      message: field && fault.message ? fault.message : 'Send a JSON object with this request’s fields.',
      field,
    };
  }
  if (error.statusCode === 413) return { code: 'too_large', message: 'That request is too large.' };
  if (error.statusCode && error.statusCode < 500)
    return { code: 'invalid', message: 'We couldn’t read that request. Check its address, type and body.' };
  return OUR_FAULT;
}

export function answerError(
  error: FastifyError | Refusal,
  request: FastifyRequest,
  reply: FastifyReply,
): void {
  const problem = toProblem(error);
  if (problem === OUR_FAULT) request.log.error({ err: error }, 'request failed');
  if (problem.retryAfterSec) reply.header('retry-after', problem.retryAfterSec);
  reply.code(ERROR_STATUS[problem.code]).header('cache-control', 'no-store').send({ error: problem });
}
