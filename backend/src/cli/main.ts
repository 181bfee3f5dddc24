import { Command } from 'commander';

import { runEntryPoint } from '../infrastructure/operator-error';
import { climateCommand } from './climate-command';
import { downloadCommand } from './download-command';
import { forecastCommand } from './forecast-command';
import { importCommand } from './import-command';
import { moderatorCommand } from './moderator-command';

const program = new Command('vadrouille').description('Operator commands of Vadrouille');
program.addCommand(downloadCommand);
program.addCommand(importCommand);
program.addCommand(forecastCommand);
program.addCommand(climateCommand);
program.addCommand(moderatorCommand);

await runEntryPoint(() => program.parseAsync());
