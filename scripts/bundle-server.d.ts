export function bundleServer(outfile: string): Promise<string[]>;
