import { startTransition, useEffect, useEffectEvent, useState } from 'react';
import { Keyboard } from 'react-native';
import { useData } from '../../../data';
import type { ScreenProps } from '../../../navigation/routes';
import { haptics, toast } from '../../../ui';
import { draftOf, readDraft, type Draft, type Problems } from './draft';
import { entryForDevice, nearOf, resolveEntry } from './places';
import { useDraft } from './use-draft';
import { useLikes } from './use-likes';

/** Lets the screen draw and answer touches between two pieces of work. */
const pause = () => new Promise((resume) => setTimeout(resume));

export function useTripForm({ route, navigation }: ScreenProps<'TripSetup'>, showPlaces: () => void) {
  const { api, answers } = useData();
  const { draft, today, change: store } = useDraft();
  const [problems, setProblems] = useState<Problems>({});
  const [locationNote, setLocationNote] = useState<string>();
  const [busy, setBusy] = useState<'locating' | 'building'>();

  function change(changes: Partial<Draft>) {
    store(changes);
    setProblems((all) =>
      Object.fromEntries(Object.entries(all).filter(([path]) => !(path.replace(/\..*/, '') in changes))),
    );
    if (changes.origin) setLocationNote(undefined);
  }

  const likes = useLikes((read) => {
    store(read);
    if (Object.keys(read).length > 0) toast('Your likes are filled in from About me');
  });
  const offer = route.params?.prefill;
  const takeOffer = useEffectEvent((offered: NonNullable<typeof offer>) => store(draftOf({ ...likes, ...offered })));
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
    const [from, ...to] = await Promise.all([
      resolveEntry(api, draft.origin, 'Enter where you start'),
      ...draft.stays.map(({ entry }) => resolveEntry(api, entry, 'Enter where you are going', nearOf(draft))),
    ]);
    const origin = from.entry ?? draft.origin;
    const stays = draft.stays.map((stay, index) => ({ ...stay, entry: to[index]?.entry ?? stay.entry }));
    if (!draft.origin.place || draft.stays.some(({ entry }) => !entry.place))
      store({ stays, ...(!draft.origin.isHome && { origin }) });
    const { request, problems: others } = readDraft({ ...draft, origin, stays });
    if (!request) {
      const ofPlaces = {
        origin: from.problem,
        ...Object.fromEntries(to.map(({ problem }, index) => [`stays.${index}.place`, problem])),
      };
      setProblems({ ...others, ...ofPlaces });
      haptics.error();
      // Any other field may be out of sight, so its problem is said too.
      if (Object.values(ofPlaces).some(Boolean)) showPlaces();
      else toast(Object.values(others)[0] ?? 'Check the form', { tone: 'error' });
      return;
    }
    const started = await answers.start({ kind: 'trip', trip: request });
    await pause();
    if (!started.ok) return toast(started.failure.message, { tone: 'error' });
    // The plan holds them now, and "Change trip" brings them back.
    if (draft.choices) store({ choices: undefined });
    navigation.navigate('TripPlan', { id: started.value });
  }

  function build() {
    Keyboard.dismiss();
    setBusy('building');
    void start().finally(() => startTransition(() => setBusy(undefined)));
  }

  // A count is wrong as soon as it is typed. The other fields are judged on "Build plan", when they are finished.
  const { days, travelers } = readDraft(draft).problems;
  const shown: Problems = { ...problems, days, travelers };
  return {
    draft,
    today,
    change,
    problems: shown,
    blocked: Boolean(days ?? travelers),
    locationNote,
    busy,
    locate,
    build,
  };
}
