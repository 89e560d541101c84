import { statSync } from 'node:fs';
import { HOTSPOT_ENDPOINT, type SettingValues } from '@nightdome/contracts';
import { Argument, Command, Option } from 'commander';
import { formatLabelSvg, formatLabelText } from './commands/print-label.ts';
import { parseSettingChange, SETTING_NAMES } from './commands/set-setting.ts';
import { loadOrCreateIdentity } from './state/identity.ts';
import { SettingsStore } from './state/settings-store.ts';

const program = new Command('nightdome-agent')
  .description('Captures, analyzes and uploads the sky for a Nightdome server')
  .addOption(
    new Option('--state-directory <directory>', 'identity, settings and upload queue')
      .env('STATE_DIRECTORY')
      .default('/var/lib/nightdome-agent'),
  );

/** State files are private to their writer, so one written by root would lock the service out. */
function getStateDirectory(): string {
  const { stateDirectory } = program.opts<{ stateDirectory: string }>();
  const ownerId = statSync(stateDirectory, { throwIfNoEntry: false })?.uid;
  if (ownerId !== undefined && ownerId !== process.getuid?.()) {
    throw new Error(`Run this command as the owner of ${stateDirectory} (user id ${ownerId})`);
  }
  return stateDirectory;
}

function printSettings(): void {
  const { version, values } = new SettingsStore(getStateDirectory()).readSettings();
  console.log(JSON.stringify({ ...values, version }, null, 2));
}

program
  .command('run')
  .description('Run the camera until SIGTERM')
  .action(async () => {
    // Loaded on demand, because the image libraries would slow down the other commands.
    const { runAgent } = await import('./commands/run-agent.ts');
    await runAgent({
      stateDirectory: getStateDirectory(),
      hotspotEndpoint: HOTSPOT_ENDPOINT,
      workerUrl: new URL('worker.js', import.meta.url),
    });
    // Ends the worker thread and the process that holds the heater's GPIO line.
    process.exit();
  });

program
  .command('print-label')
  .description('Print the QR label that pairs this camera')
  .option('--svg', 'write an SVG image for a printer')
  .action(({ svg }: { svg?: boolean }) => {
    const label = loadOrCreateIdentity(getStateDirectory());
    console.log(svg ? formatLabelSvg(label) : formatLabelText(label));
  });

program.command('get-settings').description('Print the settings as JSON').action(printSettings);

program
  .command('set-setting')
  .description('Change one setting; a running agent reports it to the server')
  .addArgument(new Argument('<name>').choices(SETTING_NAMES))
  .argument('<value>')
  .action((name: keyof SettingValues, value: string) => {
    new SettingsStore(getStateDirectory()).applyLocalChange(parseSettingChange(name, value));
    printSettings();
  });

await program.parseAsync().catch((error: Error) => program.error(`error: ${error.message}`));
