// The entry of the process that `startSecondServer` forks: production adapters, test web build.
import path from 'node:path';

import { parseConfig, serverConfigSchema } from '@vadrouille/backend/infrastructure/config';
import { createProductionDependencies } from '@vadrouille/backend/production-dependencies';
import { createServer } from '@vadrouille/backend/server';

const dependencies = await createProductionDependencies(parseConfig(serverConfigSchema));
const webDirectory = path.resolve(process.env.E2E_WEB_DIR);
const server = await createServer({ ...dependencies, webDirectory });
process.once('disconnect', () => void server.close().finally(() => process.exit()));
process.send(await server.listen({ host: '127.0.0.1', port: 0 }));
