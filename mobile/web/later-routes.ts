export const laterRoutes = require.context('../src/app', true, /\.tsx?$/, 'sync');
