import { hash } from 'node:crypto';
import { readFile, stat } from 'node:fs/promises';
import path from 'node:path';
import {
  MAX_TABLE_TEXT_LENGTH,
  parseEcsv,
  parseWindProfile,
  solveTrajectory,
  type TrajectoryResult,
} from '@nightdome/astronomy';
import {
  EMPTY_FIREBALL_SOLUTION,
  type Fireball,
  formatTimestamp,
  type UnsolvedReason,
} from '@nightdome/contracts';

const REASON_DESCRIPTIONS: Record<UnsolvedReason, string> = {
  singleCamera: 'fewer than 2 files contain a track',
  notCalibrated: 'the files contain no directions',
  poorGeometry: 'the cameras are too close together, or in one plane with the path',
  inconsistentTracks: 'no 2 files agree on one meteor; check their times and coordinates',
};

async function parseFile<Content>(
  file: string,
  parseText: (text: string) => Content,
): Promise<Content> {
  try {
    const { size } = await stat(file);
    if (size > MAX_TABLE_TEXT_LENGTH) {
      throw new Error(`the size is ${size} bytes; the limit is ${MAX_TABLE_TEXT_LENGTH}`);
    }
    return parseText(await readFile(file, 'utf8'));
  } catch (error) {
    throw new Error(`${file}: ${(error as Error).message}`, { cause: error });
  }
}

function convertResultToFireball({
  timeMs,
  members,
  solution,
  reason,
}: TrajectoryResult): Fireball {
  const cameraIds = [...new Set(members.map(({ observation }) => observation.stationId))];
  return {
    id: hash('sha256', JSON.stringify([timeMs, cameraIds.toSorted()])).slice(0, 20),
    at: formatTimestamp(timeMs),
    status: solution ? 'solved' : 'insufficient',
    reason,
    cameraIds,
    contributors: members.map(
      ({ observation: { stationId, site }, residualDeg, clockOffsetS }) => ({
        camera: { id: stationId, name: stationId, slug: null, lat: site.lat, lon: site.lon },
        imageUrl: null,
        eventId: null,
        residualDeg,
        clockOffsetS,
      }),
    ),
    ...(solution ?? EMPTY_FIREBALL_SOLUTION),
  };
}

/** Valid files that determine no path give a Fireball with the status `insufficient`. */
export async function solveFireballFiles(
  files: string[],
  { windProfileFile }: { windProfileFile?: string },
): Promise<Fireball> {
  const observations = await Promise.all(
    [...new Set(files)].map((file) =>
      parseFile(file, (text) => ({ ...parseEcsv(text, path.parse(file).name), file })),
    ),
  );
  const windProfile = windProfileFile ? await parseFile(windProfileFile, parseWindProfile) : null;
  const result = solveTrajectory(observations, windProfile);

  if (result.reason) console.error(`No solution: ${REASON_DESCRIPTIONS[result.reason]}`);
  for (const { file } of observations) {
    if (result.members.some(({ observation }) => observation.file === file)) continue;
    console.error(`Omitted ${file}: its time or track does not agree with the other files`);
  }
  return convertResultToFireball(result);
}
