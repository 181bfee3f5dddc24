import { Command } from 'commander';

import { runEntryPoint } from '../infrastructure/operator-error';
import { importCommand } from './import-command';

const program = new Command('vadrouille').description('Operator commands of Vadrouille');
program.addCommand(importCommand);

await runEntryPoint(() => program.parseAsync());
