import { openServices, type Services } from '../services';
import { readSettings } from '../settings';
import { refuseWrongDatabase } from './wrong-database';

/** Opens the database for one job. It takes no lock, so the job can run beside a server. */
export async function withServices<Result>(
  job: (services: Services) => Promise<Result>,
  settings = readSettings(process.env),
): Promise<Result> {
  const services = await openServices(settings);
  try {
    await refuseWrongDatabase(services);
    return await job(services);
  } finally {
    await services.db.destroy();
  }
}
