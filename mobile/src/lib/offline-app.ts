/** A phone holds the whole app already. Only the web twin has work to do. */
export function keepAppOffline(): void {}
