import { openServices, type Services } from '../services';
import { readSettings } from '../settings';

/** For commands that do one job on the database. They can run beside a server. */
export async function withServices(job: (services: Services) => Promise<void>): Promise<void> {
  const services = await openServices(readSettings(process.env));
  try {
    await job(services);
  } finally {
    await services.db.destroy();
  }
}
