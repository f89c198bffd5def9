import { isDeepStrictEqual } from 'node:util';
import { programOf } from '@gainline/shared/people/program';
import { publicationSchema, publishedSchema } from '@gainline/shared/standard/publication';
import { standardId, standardOf } from '@gainline/shared/standard/standard';
import { notFound, Problem } from '../http/problem';
import type { Routes } from '../http/routes';
import { config, writeAsAdmin } from './admin-write';

/** Room for the largest valid Standard in any script. */
const STANDARD_BYTES = 1024 * 1024;

export const standardRoutes: Routes = (app, services) => {
  app.post(
    '/api/admin/standard',
    {
      config,
      bodyLimit: STANDARD_BYTES,
      schema: {
        summary: 'Publish the next version of the Standard',
        body: publicationSchema,
        response: { 200: publishedSchema },
      },
    },
    (request) =>
      writeAsAdmin(services, request, async (tx) => {
        const { basedOn, pillars } = request.body;
        const program = await tx.read(programOf);
        const current =
          program && (await tx.read((rows) => standardOf(rows, program.standardVersion)));
        if (!program || !current) throw notFound('The Standard');

        // A resend, after the first reply was lost.
        if (isDeepStrictEqual(current.pillars, pillars)) return { version: current.version };
        if (basedOn !== current.version) {
          const message = `Another admin published version ${current.version} while you were editing.`;
          throw new Problem(409, 'outOfDate', message);
        }
        if (pillars.some(({ key }, index) => key !== current.pillars[index]?.key)) {
          const message = 'A pillar keeps its key and place, so that progress can be compared.';
          throw new Problem(400, 'invalid', message);
        }

        // After a restore, phones can bring back versions that are later than the current one.
        const taken = await tx.read((rows) => rows.all('standards').map((each) => each.version));
        let version = current.version + 1;
        while (taken.includes(version)) version++;

        const row = { id: standardId(version), version, pillars, publishedAt: tx.now };
        tx.put({ table: 'standards', row });
        tx.put({ table: 'programs', row: { ...program, standardVersion: version } });
        return { version };
      }),
  );
};
