import { listLimits, obstaclesIn, type ListPreview } from '@gainline/shared/imports/list';
import { Problem } from '../http/problem';

/** Room for the largest file in base64, and for the choices made about it. */
export const UPLOAD_BYTES = 1.75 * listLimits.bytes;

/** Each tick in a preview reads the file again. */
export const uploadRateLimit = { max: 240 };

export function refuseObstacles(preview: ListPreview): void {
  const [obstacle] = obstaclesIn(preview);
  if (obstacle) throw new Problem(400, 'invalid', `Nothing was imported. ${obstacle}`);
}
