import { readFile } from 'node:fs/promises';
import { createRequire } from 'node:module';
import { pathToFileURL } from 'node:url';
import type { FastifyReply } from 'fastify';
import { z } from 'zod';
import { Problem } from '../http/problem';
import type { Routes } from '../http/routes';
import { Followers } from './followers';
import { findLink, readReport, type LiveReport } from './live-links';
import { closedLinks, closedPage, matchPage } from './pages';

const clientPackage = createRequire(import.meta.url).resolve('socket.io-client/package.json');

/** The npm package ships the folder live-page at this same path. */
const assets = {
  'page.css': new URL('live-page/page.css', import.meta.url),
  'page.js': new URL('live-page/page.js', import.meta.url),
  'socket.io.js': new URL('dist/socket.io.esm.min.js', pathToFileURL(clientPackage)),
};

const params = z.object({ slug: z.string() });
const nudgeSchema = z.object({ liveSlug: z.string() });

export const liveRoutes: Routes = (app, services, io) => {
  const followers = new Followers(services, io);
  services.commitListeners.add((commit) => followers.hear(commit));

  io.on('connection', (socket) => {
    socket.on('matchAction', (nudge: unknown) => {
      findLink(services, nudgeSchema.safeParse(nudge).data?.liveSlug).then((link) => {
        const isTheirs = link && link.programId === socket.data.coach.programId;
        if (isTheirs) followers.publish(link.programId, [link.matchId]);
      }, services.reportFault);
    });
  });

  async function lookUp(
    slug: string,
    reply: FastifyReply,
  ): Promise<LiveReport | keyof typeof closedLinks> {
    reply.headers({ 'x-robots-tag': 'noindex, nofollow', 'cache-control': 'no-store' });
    const link = await findLink(services, slug);
    return (link && (await readReport(services, link))) ?? 'notFound';
  }

  app.get('/live/:slug', { schema: { hide: true, params } }, async (request, reply) => {
    const report = await lookUp(request.params.slug, reply);
    reply.type('text/html; charset=utf-8');
    if (typeof report === 'object') return matchPage(report);
    reply.code(closedLinks[report].status);
    return closedPage(report);
  });

  app.get(
    '/api/live/:slug',
    {
      config: { access: 'anyone' },
      schema: { summary: 'A match as its live page shows it', params },
    },
    async (request, reply) => {
      const report = await lookUp(request.params.slug, reply);
      if (typeof report === 'object') return report;
      throw new Problem(closedLinks[report].status, report, `${closedLinks[report].title}.`);
    },
  );

  for (const [name, file] of Object.entries(assets)) {
    const type = name.endsWith('.css') ? 'text/css' : 'text/javascript';
    app.get(`/live/assets/${name}`, { schema: { hide: true } }, (_, reply) => {
      reply.type(`${type}; charset=utf-8`).header('cache-control', 'public, max-age=300');
      return readFile(file);
    });
  }
};
