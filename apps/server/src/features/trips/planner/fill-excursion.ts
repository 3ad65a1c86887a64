import type { Sight } from '../destination/types.ts';
import type { Frame, Setting } from './frame.ts';
import { visitMinutes } from './opening.ts';
import { fitsDay } from './schedule.ts';
import { worthOf } from './worth.ts';

/** The best of an excursion's own sights that fit the day. With fewer than two, the excursion is one long visit. */
export function fillExcursion(excursion: Sight, frame: Frame, eatenAt: string[], setting: Setting): Sight[] {
  const { request } = setting;
  const { rhythm } = frame;
  // Having come so far, even a relaxed party stays for most of the usual time.
  let minutesLeft = Math.min(excursion.minutes, (excursion.minutes + rhythm.sightMinutes) / 2);
  const chosen: Sight[] = [];
  for (const sight of (excursion.parts ?? []).toSorted((a, b) => worthOf(b, request) - worthOf(a, request))) {
    const minutes = visitMinutes(sight, rhythm);
    if (chosen.length === rhythm.mostSights || worthOf(sight, request) === 0) break;
    if ((minutes > minutesLeft && !sight.wanted) || !fitsDay([...chosen, sight], frame, eatenAt, setting)) continue;
    chosen.push(sight);
    minutesLeft -= minutes;
  }
  return chosen.length > 1 || chosen[0]?.wanted ? chosen : [excursion];
}
