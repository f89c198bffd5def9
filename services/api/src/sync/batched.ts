import { setImmediate } from 'node:timers/promises';

interface Waiter<Item, Result> {
  item: Item;
  resolve(result: Result): void;
  reject(error: unknown): void;
}

/** Gives a function whose calls run one batch at a time: all that arrive during one make the next. */
export function batched<Item, Result>(
  run: (items: Item[]) => Promise<Result[]>,
): (item: Item) => Promise<Result> {
  const queue: Waiter<Item, Result>[] = [];
  let running = false;

  const drain = async (): Promise<void> => {
    running = true;
    while (queue.length > 0) {
      // SQLite holds the thread during a turn, so what arrived meanwhile is still in the sockets.
      await setImmediate();
      const turn = queue.splice(0);
      await run(turn.map(({ item }) => item)).then(
        (results) => results.forEach((result, index) => turn[index]?.resolve(result)),
        (error) => turn.forEach(({ reject }) => reject(error)),
      );
    }
    running = false;
  };

  return (item) =>
    new Promise((resolve, reject) => {
      queue.push({ item, resolve, reject });
      if (!running) void drain();
    });
}
