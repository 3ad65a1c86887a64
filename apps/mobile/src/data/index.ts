export type { AnswerInput } from './answers/answers.ts';
export type { LocalAnswer, Setback } from './answers/open-answers.ts';
export type { RequestFailure, Result } from './api/failure.ts';
export { consentKey } from './consent.ts';
export { DataProvider } from './DataProvider';
export type { PickedFile } from './environment.ts';
export {
  useAnswer,
  useCanKeep,
  useCurrentId,
  useIsSaved,
  usePictureUrl,
  useStreamingId,
  useThread,
} from './hooks/answers.ts';
export { useData } from './hooks/context.ts';
export { useEntries } from './hooks/entries.ts';
export { useResource } from './hooks/resource.ts';
export { useConnection, useSession, useSyncOnFocus, useSyncState, useUser } from './hooks/session.ts';
export { useAppearance, useStoredValue, type Appearance } from './hooks/values.ts';
export type { Entry } from './store/list-tables.ts';
export { filesKeyOf, type DraftFile, type DraftKey, type Transfer } from './uploads.ts';
