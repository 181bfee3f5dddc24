// Replaces the install script of @mapnik/mapnik, which fails in a path that contains a space and
// creates absolute links. Like that script, it points the Node binding at the Mapnik library.
import { existsSync, rmSync, symlinkSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import process from 'node:process';
import { fileURLToPath } from 'node:url';

const SETTINGS_SOURCE = `const path = require('node:path');
exports.paths = { input_plugins: path.join(__dirname, 'lib/mapnik/input') };
exports.env = {
  ICU_DATA: path.join(__dirname, '../../share/icu'),
  GDAL_DATA: path.join(__dirname, '../../share/gdal'),
  PROJ_LIB: path.join(__dirname, '../../share/proj'),
};
`;

const platform = `${process.platform}-${process.arch}`;
const packageDirectory = path.dirname(fileURLToPath(import.meta.resolve('@mapnik/mapnik')));
const bindingDirectory = path.join(packageDirectory, 'prebuilds', platform);
const libraryDirectory = path.join(packageDirectory, '..', `core-${platform}`, 'lib');

if (existsSync(libraryDirectory)) {
  const linkPath = path.join(bindingDirectory, 'lib');
  rmSync(linkPath, { force: true, recursive: true });
  symlinkSync(path.relative(bindingDirectory, libraryDirectory), linkPath);
  writeFileSync(path.join(bindingDirectory, 'mapnik_settings.js'), SETTINGS_SOURCE);
} else {
  process.emitWarning(`Mapnik has no build for ${platform}: tile requests will answer 503.`);
}
