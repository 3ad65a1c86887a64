import { readFileSync } from 'node:fs';
import { basename } from 'node:path';
import { parse } from 'yaml';
import { z } from 'zod';
import { cell } from '../../pack/cells.ts';
import { readCsv } from '../../pack/rows.ts';
import { frequencies, type RailNetwork } from '../rail.ts';
import {
  guideEntrySchema,
  guideFiles,
  guideTable,
  openSightsFile,
  railFiles,
  townEntrySchema,
  townFiles,
  type GuideEntry,
  type TownEntry,
} from './entry.ts';

const landmarkRow = z.object({
  name: cell.text,
  aliases: cell.text.optional(),
  kind: z.enum(['landmark', 'island', 'region']),
  country: cell.text,
  lat: cell.latitude,
  lon: cell.longitude,
  /** It lies in several countries, of which `country` is the first to be visited. */
  international: cell.flag.default(false),
});

const stationRow = z.object({
  name: cell.text,
  lat: cell.latitude,
  lon: cell.longitude,
  change: cell.count.optional(),
});
const railFile = z.partialRecord(z.enum(frequencies), z.array(z.string().regex(/^\D+(?: \d+ \D+)+$/)));

function read<Content>(file: string, schema: z.ZodType<Content>): Content {
  try {
    return schema.parse(parse(readFileSync(file, 'utf8')));
  } catch (cause) {
    const problem = cause instanceof z.ZodError ? z.prettifyError(cause) : (cause as Error).message;
    throw new Error(`guide/${basename(file)}: ${problem}`, { cause });
  }
}

/** Parses every file, which takes a second or two. The running server reads the copy in its gazetteer instead. */
export function readGuide(): GuideEntry[] {
  return guideFiles().map((file) => read(file, guideEntrySchema));
}

export function readTownEntries(): TownEntry[] {
  return townFiles().flatMap((file) => read(file, z.array(townEntrySchema)));
}

export async function readRailNetwork(): Promise<RailNetwork> {
  const stations = await Array.fromAsync(readCsv(guideTable('stations'), stationRow));
  const indexes = new Map(stations.map(({ name }, index) => [name, index]));

  function stopsOf(line: string) {
    let minutes = 0;
    return Array.from(`0 ${line}`.matchAll(/(\d+) (\D+)(?: |$)/g), ([, ride, name = '']) => {
      const station = indexes.get(name);
      if (station === undefined) throw new Error(`guide/tables/stations.csv has no row for ${name}`);
      return { station, minutes: (minutes += Number(ride)) };
    });
  }
  const lines = railFiles()
    .map((file) => read(file, railFile))
    .flatMap((part) =>
      frequencies.flatMap((frequency) => (part[frequency] ?? []).map((line) => ({ frequency, stops: stopsOf(line) }))),
    );
  return { stations, lines };
}

export const readOpenSights = () => read(openSightsFile, z.record(z.string(), z.string()));

export function readLandmarks() {
  return readCsv(guideTable('landmarks'), landmarkRow);
}
