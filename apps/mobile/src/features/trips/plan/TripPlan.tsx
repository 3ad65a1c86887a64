import RouteOff from 'lucide-react-native/icons/route-off';
import SearchX from 'lucide-react-native/icons/search-x';
import { useDeferredValue, useEffect, useRef } from 'react';
import { useAnswer, useThread, type LocalAnswer } from '../../../data';
import type { ScreenProps } from '../../../navigation/routes';
import { announce, EmptyState, haptics, Header, Screen } from '../../../ui';
import { AnswerStatus } from '../../answer/AnswerStatus';
import { draftOf } from '../setup/draft';
import { useDraft } from '../setup/use-draft';
import { Building } from './Building';
import { Itinerary } from './Itinerary';

/** Why this very trip cannot be planned, which asking again would not change. */
function objectionOf({ failure, problem }: LocalAnswer): string | undefined {
  if (problem) return problem.kind === 'refused' && problem.status === 400 ? problem.message : undefined;
  return failure?.code === 'failed' ? failure.message : undefined;
}

function useAnnouncedPlan(answer?: LocalAnswer | null): void {
  const stage = answer?.days ? 'ready' : answer?.status;
  const before = useRef(stage);
  useEffect(() => {
    if (before.current === 'streaming' && stage === 'ready') {
      announce('Your plan is ready');
      haptics.success();
    }
    before.current = stage;
  }, [stage]);
}

export function TripPlan({ route, navigation }: ScreenProps<'TripPlan'>) {
  // History opens a thread at its latest turn, which may be a question about the plan.
  const [id = route.params.id] = useThread(route.params.id);
  // Deferred from the start, so that React draws the screen in slices and not within the tap that opens it.
  const latest = useDeferredValue<ReturnType<typeof useAnswer> | false>(useAnswer(id), false);
  const answer = latest === false ? undefined : latest;
  useAnnouncedPlan(answer);
  const { change } = useDraft();
  const header = <Header title="Trip plan" />;

  if (answer?.request.kind !== 'trip') {
    return (
      <Screen header={header}>
        {answer === null && (
          <EmptyState
            icon={SearchX}
            title="This trip is gone"
            message="It is no longer in your History or Saved."
            action={{ label: 'Plan a trip', onPress: () => navigation.popTo('TripSetup') }}
          />
        )}
      </Screen>
    );
  }

  const { trip, days, status, stage } = answer;
  const request = answer.request.trip;
  const onReplaced = (newId: string) => navigation.setParams({ id: newId });
  const onChangeTrip = () => {
    change(draftOf(request));
    navigation.popTo('TripSetup');
  };
  if (trip && days) return <Itinerary key={answer.id} {...{ answer, trip, days, onReplaced, onChangeTrip }} />;

  const objection = objectionOf(answer);
  const action = { label: 'Change trip', onPress: onChangeTrip };
  return (
    <Screen header={header}>
      {status === 'streaming' ? (
        <Building request={request} stage={stage} />
      ) : objection ? (
        <EmptyState icon={RouteOff} title="This trip can’t be planned" message={objection} action={action} />
      ) : (
        <>
          <AnswerStatus answer={answer} onReplaced={onReplaced} />
          <EmptyState icon={RouteOff} title="No plan yet" message="What you entered is kept." action={action} />
        </>
      )}
    </Screen>
  );
}
