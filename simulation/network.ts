import type { SyncReply, SyncRequest } from '@gainline/shared/protocol/sync';
import type { Transport } from '@gainline/sync/ports';
import type { Server } from './server';
import type { World } from './world';

interface Caller {
  name: string;
  token: string;
  hasSignal: boolean;
}

function summaryOf(body: Partial<SyncReply>): string {
  const verdicts = body.verdicts?.map(({ id, status }) => `${id.slice(-4)} ${status}`) ?? [];
  const rows = Object.entries(body.rows ?? {}).map(([table, list]) => `${list.length} ${table}`);
  return `[${verdicts.join(', ')}] ${body.fresh ? 'afresh ' : ''}${rows.join(', ')}`;
}

/** Carries one device's messages as JSON. It drops, repeats, delays and so reorders them. */
export function transportFor(world: World, server: Server, caller: Caller): Transport {
  const { dice } = world;
  const { name } = caller;
  const travel = (what: string): Promise<void> =>
    world.sleep(
      world.strikes(0.04, `${name}'s ${what} is delayed`)
        ? dice.between(3000, 45_000)
        : dice.between(20, 400),
    );
  const lose = async (): Promise<never> => {
    // Some losses are heard of at once, and others only at the sender's deadline.
    await world.sleep(dice.chance(0.85) ? 100 : 60_000);
    throw new Error('No reply');
  };

  const deliver = async (token: string, json: string): ReturnType<Transport> => {
    if (!server.isUp) throw new Error('Connection refused');
    const { status, text } = await server.answer(token, json);
    const body = JSON.parse(text);
    world.log(`server answers ${name}: ${status} ${summaryOf(body)}`);
    return { status, body };
  };

  return async (request: SyncRequest) => {
    const { token, hasSignal } = caller;
    if (!hasSignal) throw new Error('No signal');
    // The club is too small to fill a page of the usual size.
    const small = world.stormy && dice.chance(0.1);
    const json = JSON.stringify(small ? { ...request, pageSize: dice.between(2, 12) } : request);

    if (world.strikes(0.06, `${name}'s request is lost`)) return lose();
    if (world.strikes(0.02, `a captive portal answers ${name}`)) return { status: 200, body: {} };
    if (world.strikes(0.05, `${name}'s request is repeated`)) {
      world.clock.after(dice.between(0, 40_000), () => void deliver(token, json).catch(() => {}));
    }
    await travel('request');
    const { rollbacks } = server;
    const answer = await deliver(token, json);
    if (world.strikes(0.1, `${name}'s reply is lost`)) return lose();
    await travel('reply');
    // What phones hold is noted at a rollback, so no earlier reply may change it afterwards.
    return rollbacks === server.rollbacks ? answer : lose();
  };
}
