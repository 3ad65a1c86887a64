import { settled, type Answer } from '@visual-ai-answer/contract';

export function snapshotOf(answer: Answer): string {
  return JSON.stringify(settled(answer));
}

export function readSnapshot(snapshot: string): Answer {
  return JSON.parse(snapshot) as Answer;
}
