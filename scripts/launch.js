// Runs the gainline command from a checkout, after installing and building whatever is stale.
const servesTheWebVersion = ['serve', 'demo'].includes(process.argv[2]);
await import(servesTheWebVersion ? './build.js' : './install.js');

const { register } = await import('tsx/esm/api');
register();
await import('../services/api/src/cli/main.ts');
