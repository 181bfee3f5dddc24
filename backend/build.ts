import { rm } from 'node:fs/promises';

import { build } from 'esbuild';

import packageManifest from './package.json' with { type: 'json' };

const OUTPUT_DIRECTORY = 'dist';

await rm(OUTPUT_DIRECTORY, { recursive: true, force: true });
await build({
  entryPoints: {
    main: 'src/main.ts',
    worker: 'src/worker.ts',
    cli: 'src/cli/main.ts',
    'tile-renderer': 'src/modules/tiles/renderer/main.ts',
    'routing-engine': 'src/modules/routing/engine/main.ts',
    'prepare-network': 'src/importers/routing/prepare-network.main.ts',
    'image-classifier.worker': 'src/infrastructure/images/image-classifier.worker.js',
  },
  outdir: OUTPUT_DIRECTORY,
  bundle: true,
  splitting: true,
  platform: 'node',
  format: 'esm',
  target: 'node20',
  sourcemap: true,
  // Workspaces export TypeScript source, so they are bundled. Packages load from node_modules.
  external: Object.keys(packageManifest.dependencies).filter(
    (packageName) => !packageName.startsWith('@vadrouille/'),
  ),
  logLevel: 'info',
});
