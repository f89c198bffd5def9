import { readFile } from 'node:fs/promises';
import { createRequire } from 'node:module';
import { extname } from 'node:path';
import { pathToFileURL } from 'node:url';
import type { FastifyReply } from 'fastify';
import { z } from 'zod';
import { Problem } from '../http/problem';
import type { Routes } from '../http/routes';
import { Followers } from './followers';
import { findLink } from './live-links';
import { closedLinks, closedPage, matchPage } from './pages';
import { Reports, type LiveReport } from './reports';

const packageFile = (name: string, path: string): URL =>
  new URL(path, pathToFileURL(createRequire(import.meta.url).resolve(`${name}/package.json`)));

/** The npm package ships the folder live-page at this same path. */
const assets = {
  'page.css': new URL('live-page/page.css', import.meta.url),
  'page.js': new URL('live-page/page.js', import.meta.url),
  'wait.js': new URL('live-page/wait.js', import.meta.url),
  'socket.io.js': packageFile('socket.io-client', 'dist/socket.io.esm.min.js'),
  'display.woff2': packageFile(
    '@fontsource/barlow-condensed',
    'files/barlow-condensed-latin-700-italic.woff2',
  ),
  'text.woff2': packageFile('@fontsource/work-sans', 'files/work-sans-latin-400-normal.woff2'),
};

const assetTypes: Record<string, string> = {
  '.css': 'text/css; charset=utf-8',
  '.js': 'text/javascript; charset=utf-8',
  '.woff2': 'font/woff2',
};

const params = z.object({ slug: z.string().max(100) });
const nudgeSchema = z.object({ liveSlug: z.string() });

export const liveRoutes: Routes = (app, services, io) => {
  const reports = new Reports(services);
  const followers = new Followers(services, reports, io);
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
    return (link && (await reports.read(link))) ?? 'notFound';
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
    const type = assetTypes[extname(name)] ?? '';
    app.get(`/live/assets/${name}`, { schema: { hide: true } }, (_, reply) => {
      reply.type(type).header('cache-control', 'public, max-age=300');
      return readFile(file);
    });
  }
};
