const fs = require('node:fs');
const path = require('node:path');

/** Metro cannot list files without bundling them, so the routes' names are written down for it. */
function writeRouteNames() {
  const names = fs
    .readdirSync(path.join(__dirname, '../src/app'), { recursive: true })
    .filter((file) => /\.tsx?$/.test(file))
    .map((file) => `./${file.replaceAll(path.sep, '/')}`);
  const file = path.join(__dirname, '../.expo/route-names.json');
  fs.mkdirSync(path.dirname(file), { recursive: true });
  fs.writeFileSync(file, JSON.stringify(names.sort()));
  return file;
}

module.exports = { writeRouteNames };
