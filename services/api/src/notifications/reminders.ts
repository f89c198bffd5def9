import type { Services } from '../services';

export const sendReminders: (
  services: Services,
  programId: string,
) => Promise<void> = async () => {};
