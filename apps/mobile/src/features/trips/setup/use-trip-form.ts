import { startTransition, useEffect, useEffectEvent, useState } from 'react';
import { Keyboard } from 'react-native';
import { useData } from '../../../data';
import type { ScreenProps } from '../../../navigation/routes';
import { haptics, toast } from '../../../ui';
import { entryOf, readDraft, type Draft, type Problems } from './draft';
import { entryForDevice, resolveEntry } from './places';
import { useDraft } from './use-draft';

/** Booked times belong to one destination, and would otherwise shape the next trip unnoticed. */
const unbooked = { arrivalTime: '', departureTime: '' };

/** Lets the screen draw and answer touches between two pieces of work. */
const pause = () => new Promise((resume) => setTimeout(resume));

export function useTripForm({ route, navigation }: ScreenProps<'TripSetup'>, onProblems: (found: Problems) => void) {
  const { api, answers } = useData();
  const { draft, today, change: store } = useDraft();
  const [problems, setProblems] = useState<Problems>({});
  const [locationNote, setLocationNote] = useState<string>();
  const [busy, setBusy] = useState<'locating' | 'building'>();

  function change(changes: Partial<Draft>) {
    const goingElsewhere = changes.destination && draft.destination.place;
    store(goingElsewhere ? { ...changes, ...unbooked } : changes);
    setProblems((all) => Object.fromEntries(Object.entries(all).filter(([field]) => !(field in changes))));
    if (changes.origin) setLocationNote(undefined);
  }

  const offer = route.params?.prefill;
  const takeOffer = useEffectEvent(({ origin, destination, days }: NonNullable<typeof offer>) =>
    store({
      destination: entryOf(destination),
      ...(origin && { origin: entryOf(origin) }),
      ...(days && { days: String(days) }),
      ...unbooked,
    }),
  );
  useEffect(() => {
    if (offer) takeOffer(offer);
  }, [offer]);

  async function locate() {
    setBusy('locating');
    const { entry, problem } = await entryForDevice(api);
    setBusy(undefined);
    if (entry) change({ origin: entry });
    else setLocationNote(problem);
  }

  async function start() {
    await pause();
    const [from, to] = await Promise.all([
      resolveEntry(api, draft.origin, 'Enter where you start'),
      resolveEntry(api, draft.destination, 'Enter where you are going'),
    ]);
    const places = { origin: from.entry ?? draft.origin, destination: to.entry ?? draft.destination };
    if (!draft.origin.place || !draft.destination.place) store(places);
    const { request, problems: others } = readDraft({ ...draft, ...places });
    const found = { ...others, origin: from.problem, destination: to.problem };
    if (!request) {
      setProblems(found);
      haptics.error();
      return onProblems(found);
    }
    const started = await answers.start({ kind: 'trip', trip: request });
    await pause();
    if (started.ok) navigation.navigate('TripPlan', { id: started.value });
    else toast(started.failure.message, { tone: 'error' });
  }

  function build() {
    Keyboard.dismiss();
    setBusy('building');
    void start().finally(() => startTransition(() => setBusy(undefined)));
  }

  // A count is wrong as soon as it is typed. The other fields are judged on "Build plan", when they are finished.
  const { days, travelers } = readDraft(draft).problems;
  return {
    draft,
    today,
    change,
    problems: { ...problems, days, travelers },
    blocked: Boolean(days ?? travelers),
    locationNote,
    busy,
    locate,
    build,
  };
}
