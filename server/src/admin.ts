import { z } from 'zod';
import { realAdapters } from './adapters/real-adapters';
import { OPERATOR_COMMANDS, runOperatorCommand } from './features/moderation';
import { Refusal } from './platform/errors';
import { openContext } from './platform/open-context';
import { readSettings, SettingsError } from './platform/settings';

const Command = z.enum(Object.keys(OPERATOR_COMMANDS) as (keyof typeof OPERATOR_COMMANDS)[]);

try {
  const { data: given } = z.tuple([Command, z.string()]).safeParse(process.argv.slice(2));
  if (!given) throw new Refusal('invalid', `Usage: npm run admin -- ${Command.options.join('|')} EMAIL`);
  const settings = readSettings(process.env);
  const { ctx, close } = await openContext(settings, realAdapters(settings));
  console.log(await runOperatorCommand(ctx, ...given).finally(close));
} catch (error) {
  console.error(error instanceof Refusal || error instanceof SettingsError ? error.message : error);
  process.exitCode = 1;
}
