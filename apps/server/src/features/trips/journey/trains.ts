import { distanceKm, type Point } from '@visual-ai-answer/contract';
import type { Places } from '../../../engine/places/places.ts';
import type { Access } from '../../../engine/places/rail.ts';
import { oncePerPoint } from './by-point.ts';

export interface TrainJourney {
  minutes: number;
  /** For one traveller, where the price level is 1. */
  dollars: number;
  /** Where one changes trains. */
  via: string[];
  /** Part of it is on a line that the graph lacks, which may be a bus. */
  isPartlyGuessed: boolean;
}

const IN_TOWN_KM = 5;
const LONGEST_BRANCH_KM = 90;
const STATIONS_TRIED = 4;
const LEAST_PEOPLE_FOR_STATION = 15_000;
/** Nearly every town of that size has a station in these countries. */
const denseNetworks = new Set('AT BE CH CZ DE DK FR GB HU IT JP LU NL PL SE SK'.split(' '));
/** Elsewhere a branch is assumed only for a city, and in the Americas and Oceania never. */
const LEAST_PEOPLE_ELSEWHERE = 100_000;

/** A stopping train at 50 km/h as the crow flies, which few are slower than. */
const branchMinutes = (km: number) => 12 + km * 1.2;
const BRANCH_CHANGE_MINUTES = 15;

const accessTo = oncePerPoint((places, point): { ways: Access[]; isOnGraph: boolean } => {
  const around = places.stationsAround(point, LONGEST_BRANCH_KM).slice(0, STATIONS_TRIED);
  const [nearest] = around;
  if (!nearest) return { ways: [], isOnGraph: false };
  if (nearest.km <= IN_TOWN_KM) return { ways: [{ station: nearest.station, minutes: 0 }], isOnGraph: true };
  const town = places.townAt(point, 12);
  const own = town && around.find(({ station }) => distanceKm(station, town) <= IN_TOWN_KM);
  if (own) return { ways: [{ station: own.station, minutes: 0 }], isOnGraph: true };

  const least = town && denseNetworks.has(town.country) ? LEAST_PEOPLE_FOR_STATION : LEAST_PEOPLE_ELSEWHERE;
  const hasBranch =
    town && town.km <= IN_TOWN_KM && town.population >= least && /^(?:Europe|Asia)\//.test(town.timeZone);
  const landmass = places.landmassAt(point);
  const ways = (hasBranch ? around : [])
    .filter(({ station }) => places.landmassAt(station) === landmass)
    .map(({ station, km }) => ({ station, minutes: branchMinutes(km) + BRANCH_CHANGE_MINUTES }));
  return { ways, isOnGraph: false };
});

/** Faster trains cost more for each kilometre. */
const fareOf = (km: number, minutes: number) => 3 + km * (0.09 + ((km / minutes) * 60) / 900);

/** Station to station, over the graph of through trains; nothing where no train is likely to run. */
export function trainBetween(places: Places, from: Point, to: Point): TrainJourney | undefined {
  const [start, end] = [accessTo(places, from), accessTo(places, to)];
  if (start.ways.length === 0 || end.ways.length === 0) return undefined;
  const isPartlyGuessed = !(start.isOnGraph && end.isOnGraph);
  if (!isPartlyGuessed && start.ways[0]?.station === end.ways[0]?.station) return undefined;
  const trains = places.fastestTrains(start.ways, end.ways);

  const branchKm =
    isPartlyGuessed && distanceKm(from, to) <= LONGEST_BRANCH_KM ? places.overlandKm(from, to) : undefined;
  if (branchKm !== undefined && branchMinutes(branchKm) < (trains?.minutes ?? Infinity)) {
    const minutes = branchMinutes(branchKm);
    return { minutes, dollars: fareOf(branchKm, minutes), via: [], isPartlyGuessed };
  }
  if (!trains) return undefined;
  const { minutes, stations } = trains;
  const km = [...stations, to].reduce((sum, point, at) => sum + distanceKm(stations[at - 1] ?? from, point), 0);
  const via = stations.slice(Number(start.isOnGraph), stations.length - Number(end.isOnGraph)).map(({ name }) => name);
  return { minutes, dollars: fareOf(km, minutes), via, isPartlyGuessed };
}
