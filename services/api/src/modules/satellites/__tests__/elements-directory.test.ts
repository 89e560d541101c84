import { rmSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import Papa from 'papaparse';
import { expect, it, onTestFinished } from 'vitest';
import { generateCatalog } from '../../../../../../dev/orbits/index.ts';
import { createTemporaryDirectory, TEST_TIME_MS } from '../../../__tests__/test-server.ts';
import { ElementsDirectory } from '../elements-directory.ts';

const OLD_EPOCH_MS = TEST_TIME_MS - 86_400_000;
const formatCsv = (epochMs, rowCount = 20) =>
  Papa.unparse(generateCatalog(epochMs).elementSets.slice(0, rowCount));

function createLoadedDirectory() {
  const directory = createTemporaryDirectory();
  onTestFinished(() => rmSync(directory, { recursive: true, force: true }));
  const file = path.join(directory, 'active.csv');
  const openDirectory = () => new ElementsDirectory(directory, path.join(directory, 'backup'));
  const elements = openDirectory();
  writeFileSync(file, formatCsv(OLD_EPOCH_MS));
  expect(elements.reloadChangedFiles()).toEqual([]);
  return { directory, file, elements, openDirectory };
}

const listEpochsMs = ({ satellites }) => satellites.map(({ orbit }) => orbit.epochMs);

it.each([
  ['an error page', '<html><body>Forbidden</body></html>', /starts with "<html>/],
  ['an empty file', '', /No OMM CSV/],
  ['a file cut inside a row', formatCsv(TEST_TIME_MS).slice(0, -60), /Line 21: expected 10 fields/],
  ['a file cut after a row', formatCsv(TEST_TIME_MS, 8), /after 8 of its previous 20 objects/],
])(
  'keeps the previous elements when %s replaces them, also after a restart',
  (_kind, text, cause) => {
    const { file, elements, openDirectory } = createLoadedDirectory();
    writeFileSync(file, text);
    for (const instance of [elements, openDirectory()]) {
      expect(instance.reloadChangedFiles()).toEqual([
        { file, cause: expect.stringMatching(cause) },
      ]);
      expect(instance.reloadChangedFiles()).toEqual([]);
      expect(listEpochsMs(instance)).toEqual(Array(20).fill(OLD_EPOCH_MS));
    }

    writeFileSync(file, formatCsv(TEST_TIME_MS));
    expect(elements.reloadChangedFiles()).toEqual([]);
    expect(listEpochsMs(elements)).toEqual(Array(20).fill(TEST_TIME_MS));
  },
);

it('ignores a download in progress, and drops the objects of a deleted file', () => {
  const { file, elements } = createLoadedDirectory();
  const { satellites } = elements;
  writeFileSync(`${file}.part`, 'OBJECT_NA');
  expect(elements.reloadChangedFiles()).toEqual([]);
  expect(elements.satellites).toBe(satellites);

  rmSync(file);
  elements.reloadChangedFiles();
  expect(elements.satellites).toEqual([]);
});

it('reports an unreadable directory once and keeps its elements', () => {
  const { directory, elements } = createLoadedDirectory();
  rmSync(directory, { recursive: true });
  expect(elements.reloadChangedFiles()).toEqual([
    { file: directory, cause: expect.stringContaining('ENOENT') },
  ]);
  expect(elements.reloadChangedFiles()).toEqual([]);
  expect(elements.satellites).toHaveLength(20);
});
