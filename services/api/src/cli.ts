import path from 'node:path';
import { type CoordinateAxis, dateSchema, parseCoordinate, siteSchema } from '@nightdome/contracts';
import { InvalidArgumentError, program } from 'commander';

/** npm runs scripts in the project's root and passes the user's directory as INIT_CWD. */
function resolvePath(text: string): string {
  return path.resolve(process.env.INIT_CWD ?? '', text);
}

function createCoordinateParser(axis: CoordinateAxis): (text: string) => number {
  return (text) => {
    const result = parseCoordinate(text, axis);
    if (result.isValid) return result.degrees;
    const range = axis === 'lat' ? '-90 to 90, or with N or S' : '-180 to 180, or with E or W';
    throw new InvalidArgumentError(`Expected degrees from ${range} (${result.failure}).`);
  };
}

function parseElevation(text: string): number {
  // A comma before three digits may be a thousands separator, so it is not read as a decimal mark.
  const match = /^\s*([+-]?\d+(?:\.\d+|,\d{1,2})?)\s*m?\s*$/.exec(text);
  const result = siteSchema.shape.elevationM.safeParse(Number(match?.[1].replace(',', '.')));
  if (result.success) return result.data;
  throw new InvalidArgumentError('Expected metres from -500 to 9000, with no thousands separator.');
}

function parseDate(text: string): string {
  if (dateSchema.safeParse(text).success) return text;
  throw new InvalidArgumentError('Expected a calendar date as YYYY-MM-DD.');
}

function parseTimeZone(timeZone: string): string {
  return new Intl.DateTimeFormat('en', { timeZone }).resolvedOptions().timeZone;
}

async function printResult(result: Promise<unknown>): Promise<void> {
  console.log(JSON.stringify(await result, null, process.stdout.isTTY ? 2 : undefined));
}

// Each command is imported on demand, because start-up time dominates the short ones.
program
  .name('nightdome')
  .description('Prints JSON on standard output and progress on standard error');

program
  .command('analyze-images')
  .description("Calibrate, measure and detect events in one camera's frames")
  .argument('<manifest.json>', 'the site and the list of files', resolvePath)
  .action(async (manifestFile) => {
    const { analyzeImages } = await import('./commands/analyze-images.ts');
    await printResult(analyzeImages(manifestFile));
  });

program
  .command('build-night-products')
  .description('Write keogram.jpg, startrails.jpg and timelapse.mp4')
  .argument('<directory>', 'the frames of one night', resolvePath)
  .requiredOption('--output-directory <directory>', 'where the products go', resolvePath)
  .option('--lat <deg>', 'latitude of the camera', createCoordinateParser('lat'))
  .option('--lon <deg>', 'longitude of the camera', createCoordinateParser('lon'))
  .action(async (directory, options) => {
    const { buildNightProducts } = await import('./commands/build-night-products.ts');
    await printResult(buildNightProducts(directory, options));
  });

program
  .command('predict-passes')
  .description('List the satellite passes above 10° in one night')
  .requiredOption('--elements-file <file>', 'OMM (CSV or JSON) or TLE', resolvePath)
  .requiredOption('--lat <deg>', 'latitude of the observer', createCoordinateParser('lat'))
  .requiredOption('--lon <deg>', 'longitude of the observer', createCoordinateParser('lon'))
  .requiredOption('--elevation-m <m>', 'height above sea level', parseElevation)
  .requiredOption('--date <YYYY-MM-DD>', 'local date of the evening', parseDate)
  .action(async (options) => {
    const { predictPasses } = await import('./commands/predict-passes.ts');
    await printResult(predictPasses(options));
  });

program
  .command('solve-fireball')
  .description('Triangulate a fireball from Global Fireball Exchange files')
  .argument('<file.ecsv...>', 'one file for each camera')
  .option('--wind-profile-file <file.csv>', 'wind by height, for the fall area', resolvePath)
  .action(async (files: string[], options) => {
    const { solveFireballFiles } = await import('./commands/solve-fireball.ts');
    await printResult(solveFireballFiles(files.map(resolvePath), options));
  });

program
  .command('import-images')
  .description('Add an Allsky or indi-allsky archive to a camera in DATA_DIRECTORY')
  .argument('<directory>', 'the archive, which is left untouched', resolvePath)
  .requiredOption('--camera-id <id>', 'the camera that receives the frames')
  .option('--time-zone <zone>', "of the file names, where it is not the camera's", parseTimeZone)
  .action(async (directory, options) => {
    const { importImages } = await import('./commands/import-images.ts');
    await printResult(importImages(directory, options));
  });

program
  .command('create-backup')
  .description('Copy DATA_DIRECTORY consistently, also while the server runs')
  .argument('<directory>', 'a new or empty directory', resolvePath)
  .action(async (directory) => {
    const { createBackup } = await import('./commands/create-backup.ts');
    await printResult(createBackup(directory));
  });

try {
  await program.parseAsync();
} catch (error) {
  program.error(`error: ${(error as Error).message}`);
}
