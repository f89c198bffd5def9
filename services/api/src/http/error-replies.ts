import { Refusal } from '@gainline/shared/protocol/command';
import type { FastifyError, FastifyInstance } from 'fastify';
import { isDiskFull } from '../db/disk-full';
import type { Services } from '../services';
import { diskFull, Problem } from './problem';

function problemFrom(error: FastifyError): Problem | undefined {
  if (error instanceof Problem) return error;
  if (error instanceof Refusal) return new Problem(400, 'invalid', error.message);
  if (isDiskFull(error)) return diskFull();
  const [issue] = error.validation ?? [];
  if (issue) return new Problem(400, 'invalid', `${issue.instancePath.slice(1)}: ${issue.message}`);

  const status = error.statusCode ?? 500;
  if (status === 413)
    return new Problem(413, 'tooLarge', 'This is larger than the server accepts.');
  if (status === 429) return new Problem(429, 'tooFast', 'Too many requests. Wait a minute.');
  return status < 500 ? new Problem(status, 'invalid', error.message) : undefined;
}

const fault = new Problem(500, 'fault', 'The server had a fault. Try again in a moment.');

export function replyToErrors(app: FastifyInstance, services: Services): void {
  app.setErrorHandler<FastifyError>((error, _request, reply) => {
    const problem = problemFrom(error) ?? fault;
    if (problem === fault) services.reportFault(error);
    if (isDiskFull(error))
      services.reportFault(`The disk is full, so nothing can be saved: ${error.message}`);
    return reply.code(problem.statusCode).send({ code: problem.code, message: problem.message });
  });
}
