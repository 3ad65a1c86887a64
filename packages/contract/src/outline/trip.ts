import type { Answer } from '../answer.ts';
import type { TripRequest } from '../trips/index.ts';
import type { Part } from './part.ts';

export function tripOutline(request: TripRequest, _answer: Answer): { title: string; parts: Part[]; notes: string[] } {
  return { title: request.destination.name, parts: [], notes: [] };
}
