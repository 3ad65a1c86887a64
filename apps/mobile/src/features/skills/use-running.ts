import {
  earlierIdeasOption,
  isRefinement,
  limits,
  readIdeas,
  writeIdeas,
  type SkillInput,
} from '@visual-ai-answer/contract';
import { useEffect, useRef, useState } from 'react';
import { Keyboard } from 'react-native';
import { useData, type AnswerInput, type LocalAnswer, type RequestFailure, type Result } from '../../data';
import { haptics, toast } from '../../ui';
import { useAskAgain } from '../answer/use-ask-again';
import type { SkillResult } from './use-result';
import type { SkillFields } from './use-skill-form';

export type Running = ReturnType<typeof useRunning>;

interface Options {
  answer: LocalAnswer | undefined;
  result: SkillResult;
  fields: SkillFields;
  /** `reveal` asks for the result to be scrolled into view. */
  onStarted: (id: string, reveal?: boolean) => void;
}

/** The ways in which the screen sets the model to work. */
export function useRunning({ answer, result, fields, onStarted }: Options) {
  const { answers, sync } = useData();
  const [isStarting, setStarting] = useState(false);
  const [refusal, setRefusal] = useState<{ text: string; failure?: RequestFailure }>();
  const again = useAskAgain(answer?.id ?? '', (id) => {
    result.showChanges(false);
    onStarted(id);
  });

  // The server moves a bookmark to the refined text.
  const isRefined = answer?.status === 'complete' && isRefinement(answer.request);
  useEffect(() => {
    if (isRefined) void sync.run();
  }, [sync, isRefined]);

  const pending = useRef(false);
  async function start(begin: () => Promise<Result<string>>, reveal: boolean): Promise<RequestFailure | undefined> {
    if (pending.current) return undefined;
    pending.current = true;
    setStarting(true);
    const started = await begin().finally(() => {
      pending.current = false;
      setStarting(false);
    });
    haptics[started.ok ? 'tap' : 'error']();
    if (!started.ok) return started.failure;
    Keyboard.dismiss();
    onStarted(started.value, reveal);
    return undefined;
  }

  async function beginAnew(): Promise<Result<string>> {
    const uploaded = await fields.files.ids();
    if (!uploaded.ok) return uploaded;
    const attachments = uploaded.value ?? fields.input.attachments;
    const retryOf = fields.answered ? answer?.id : undefined;
    const started = await answers.start({ kind: 'skill', ...fields.input, attachments, retryOf });
    if (started.ok) fields.hold(attachments);
    result.showChanges(false);
    return started;
  }

  /** The result's own request again with this added, as its next version. */
  function goOn(addition: Pick<SkillInput, 'options' | 'refine'>) {
    if (answer?.request.kind !== 'skill') return Promise.resolve(undefined);
    const input: AnswerInput = { ...answer.request, refine: undefined, ...addition, retryOf: answer.id, refresh: true };
    result.showChanges(addition.refine !== undefined);
    return start(() => answers.start(input), addition.refine !== undefined);
  }

  const refine = (instruction: string) =>
    goOn({ refine: { draft: result.text, instruction, passage: result.passage } });
  const tell = (failure?: RequestFailure) => failure && toast(failure.message, { tone: 'error' });

  const hasIdeas = result.view === 'ideas' && result.isLatest && fields.answered && answer?.status !== 'streaming';
  const ideas = hasIdeas ? writeIdeas(readIdeas(result.text)) : '';
  const failure = refusal?.text === fields.form.text ? refusal.failure : undefined;

  return {
    again,
    /** Files are still being read. */
    isWaiting: isStarting && fields.files.items.length > 0,
    problem: failure?.kind === 'offline' ? undefined : failure?.message,
    run: () => void start(beginAnew, true).then((failed) => setRefusal({ text: fields.form.text, failure: failed })),
    stop: () => answer && answers.stop(answer.id),
    refine,
    refineAtOnce: (instruction: string) => void refine(instruction).then(tell),
    more:
      ideas && ideas.length <= limits.skillChars
        ? () => void goOn({ options: { [earlierIdeasOption]: ideas } }).then(tell)
        : undefined,
  };
}
