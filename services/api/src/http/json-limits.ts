import { syncLimits } from '@gainline/shared/protocol/limits';
import { Problem } from './problem';
import type { App } from './routes';

/** The deepest real body, a training plan in a sync, is about a third of this. */
const MAX_DEPTH = 32;

/** A phone's largest batch has under a million. */
const MAX_VALUES = 1_500_000;

const MAX_KEYS = syncLimits.keysInObject;

const [QUOTE, BACKSLASH, COMMA, COLON] = Buffer.from('"\\,:');
const [OPEN_LIST, CLOSE_LIST, OPEN_OBJECT, CLOSE_OBJECT] = Buffer.from('[]{}');

/** Megabytes of brackets would cost seconds and gigabytes to parse, so they are counted first. */
function excessIn(json: Buffer): string | undefined {
  let [depth, values, inText] = [0, 0, false];
  const keysAtDepth = new Uint32Array(MAX_DEPTH + 1);
  for (let at = 0; at < json.length; at++) {
    const byte = json[at];
    if (inText) {
      if (byte === BACKSLASH) at++;
      else if (byte === QUOTE) inText = false;
    } else if (byte === QUOTE) inText = true;
    else if (byte === CLOSE_LIST || byte === CLOSE_OBJECT) keysAtDepth[depth--] = 0;
    else if (byte === COLON) {
      const keys = (keysAtDepth[depth] = (keysAtDepth[depth] ?? 0) + 1);
      if (keys > MAX_KEYS) return `Give an object at most ${MAX_KEYS} keys.`;
    } else if (byte === COMMA || byte === OPEN_LIST || byte === OPEN_OBJECT) {
      if (byte !== COMMA && ++depth > MAX_DEPTH) return `Nest at most ${MAX_DEPTH} levels deep.`;
      if (++values > MAX_VALUES) return `Send at most ${MAX_VALUES} values at once.`;
    }
  }
  return undefined;
}

/** Makes JSON of a bounded shape the only kind of body, unless a route adds its own. */
export function acceptOnlyJson(app: App): void {
  const parse = app.getDefaultJsonParser('error', 'error');
  // Plain text goes too, because a form on another site can post it without asking.
  app.removeAllContentTypeParsers();
  app.addContentTypeParser<Buffer>(
    'application/json',
    { parseAs: 'buffer' },
    (request, body, done) => {
      const excess = excessIn(body);
      if (excess) done(new Problem(413, 'tooLarge', excess));
      else void parse(request, body.toString(), done);
    },
  );
}
