import compress from '@fastify/compress';
import cookie from '@fastify/cookie';
import helmet from '@fastify/helmet';
import rateLimit from '@fastify/rate-limit';
import swagger from '@fastify/swagger';
import { PROTOCOL_VERSION } from '@gainline/shared/protocol/sync';
import Fastify from 'fastify';
import {
  jsonSchemaTransform,
  serializerCompiler,
  validatorCompiler,
  type ZodTypeProvider,
} from 'fastify-type-provider-zod';
import { guardRoutes } from '../accounts/guards';
import { accountRoutes } from '../accounts/routes';
import { adminRoutes } from '../admin/routes';
import { fixtureRoutes } from '../fixtures/routes';
import { liveRoutes } from '../live/routes';
import { pathwayRoutes } from '../pathway/routes';
import type { Services } from '../services';
import { syncRoutes } from '../sync/routes';
import { replyToErrors } from './error-replies';
import { serveHealth } from './health';
import { acceptOnlyJson } from './json-limits';
import type { App } from './routes';
import { closeGracefully } from './shutdown';
import { attachSockets } from './sockets';
import { serveWebVersion } from './web-version';

/** Routes that take more say so themselves. */
const BODY_BYTES = 256 * 1024;

/** For each signed-in person, or else each address: a touchline of families may share one. */
const REQUESTS_PER_MINUTE = 6000;

const topics = [accountRoutes, syncRoutes, liveRoutes, pathwayRoutes, fixtureRoutes, adminRoutes];

/** The API, the web version and the live page. It needs no port until `listen` is called. */
export async function createServer(services: Services, webFolder?: string): Promise<App> {
  const { proxyHops, publicUrl } = services.settings;
  const app = Fastify({
    bodyLimit: BODY_BYTES,
    requestTimeout: 120_000,
    trustProxy: (_address, hop) => hop < proxyHops,
  }).withTypeProvider<ZodTypeProvider>();
  app.setValidatorCompiler(validatorCompiler);
  app.setSerializerCompiler(serializerCompiler);
  acceptOnlyJson(app);
  closeGracefully(app);
  replyToErrors(app, services);

  await app.register(helmet, {
    hsts: publicUrl.startsWith('https:') && { includeSubDomains: false },
    contentSecurityPolicy: { directives: { upgradeInsecureRequests: null } },
  });
  await app.register(cookie);
  guardRoutes(app, services);
  await app.register(rateLimit, {
    max: REQUESTS_PER_MINUTE,
    timeWindow: 60_000,
    keyGenerator: ({ signIn, ip }) => signIn?.subjectId ?? ip,
  });
  await app.register(compress, { encodings: ['gzip'], requestEncodings: ['gzip'] });
  await app.register(swagger, {
    openapi: { info: { title: 'Gainline', version: String(PROTOCOL_VERSION) } },
    transform: jsonSchemaTransform,
  });

  app.addHook('onRequest', async ({ url }, reply) => {
    if (url.startsWith('/api/')) reply.header('cache-control', 'no-store');
  });
  serveHealth(app, services);
  app.get('/api/openapi.json', { config: { access: 'anyone' } }, () => app.swagger());

  const io = attachSockets(app, services);
  for (const addRoutes of topics) await addRoutes(app, services, io);
  await serveWebVersion(app, webFolder);
  return app;
}
