import { openServices, type Services } from '../services';
import { readSettings } from '../settings';

/** Opens the database for one job. It takes no lock, so the job can run beside a server. */
export async function withServices(
  job: (services: Services) => Promise<void>,
  settings = readSettings(process.env),
): Promise<void> {
  const services = await openServices(settings);
  try {
    await job(services);
  } finally {
    await services.db.destroy();
  }
}
