/** An error that the caller is told about. The message is fit to show to a coach. */
export class Problem extends Error {
  constructor(
    readonly statusCode: number,
    readonly code: string,
    message: string,
  ) {
    super(message);
  }
}

export const signedOut = (): Problem => new Problem(401, 'signedOut', 'Sign in again to carry on.');

export const notFound = (what = 'This'): Problem =>
  new Problem(404, 'notFound', `${what} was not found.`);

export const diskFull = (): Problem =>
  new Problem(503, 'diskFull', "The server's disk is full. Tell whoever runs your club's server.");
