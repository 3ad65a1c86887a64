import { earlierIdeasOption, limits, skills, writeIdeas, type SkillInput } from '@visual-ai-answer/contract';
import Copy from 'lucide-react-native/icons/copy';
import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import Square from 'lucide-react-native/icons/square';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import { useRef, useState } from 'react';
import { Keyboard, StyleSheet, View } from 'react-native';
import { useAnswer, useConnection, useData, type RequestFailure } from '../../data';
import type { ScreenProps } from '../../navigation/routes';
import { useServerConfig } from '../../server-config';
import { Button, copy, haptics, Header, IconButton, Notice, Screen, space, Text, useReducedMotion } from '../../ui';
import type { ScrollHandle } from '../../ui';
import { useAskAgain } from '../answer/use-ask-again';
import { BookmarkButton } from '../saved/BookmarkButton';
import { ShareButton } from '../share/ShareButton';
import { Choices } from './Choices';
import { Result } from './Result';
import { iconOf } from './skill-icons';
import { TextCard } from './TextCard';
import { useResult } from './use-result';
import { useSkillForm, type SkillForm } from './use-skill-form';

const NO_MODEL = 'Writing skills need a language model, and this server has none yet.';

export function SkillScreen(props: ScreenProps<'Skill'>) {
  return <SkillPage key={props.route.params.skill} {...props} />;
}

function SkillPage({ route, navigation }: ScreenProps<'Skill'>) {
  const { skill: name, answerId } = route.params;
  const skill = skills[name];
  const { answers } = useData();
  const offline = useConnection() === 'offline';
  const lacksModel = useServerConfig()?.model.ready === false;
  const answer = useAnswer(answerId) ?? undefined;
  const request = answer?.request.kind === 'skill' ? answer.request : undefined;
  const { form, input, answered, hold, change } = useSkillForm(name, request);
  const result = useResult(answer);
  const [failure, setFailure] = useState<RequestFailure>();
  const show = (id: string) => navigation.setParams({ answerId: id });
  const again = useAskAgain(answerId ?? '', show);
  const sending = useRef(false);
  const scroll = useRef<ScrollHandle>(null);
  const revealResult = useRef(false);
  const animated = !useReducedMotion();

  async function start(wanted: SkillInput, retryOf?: string) {
    if (sending.current) return;
    sending.current = true;
    const started = await answers.start({ kind: 'skill', ...wanted, retryOf }).finally(() => (sending.current = false));
    setFailure(started.ok ? undefined : started.failure);
    if (!started.ok) return haptics.error();
    haptics.tap();
    Keyboard.dismiss();
    revealResult.current = !retryOf;
    hold();
    show(started.value);
  }

  function edit(changes: Partial<SkillForm>) {
    change(changes);
    setFailure(undefined);
  }

  const streaming = answer?.status === 'streaming';
  const earlier = writeIdeas(result.ideas);
  const canAskMore = answered && !streaming && earlier !== '' && earlier.length <= limits.skillChars;
  const problem = failure?.kind === 'offline' ? undefined : failure?.message;

  const footer = (
    <>
      <View style={styles.main}>
        {problem ? (
          <Text role="alert" variant="caption" color="danger">
            {problem}
          </Text>
        ) : null}
        {streaming ? (
          <Button variant="secondary" icon={Square} label="Stop" onPress={() => answers.stop(answer.id)} />
        ) : answered && result.text ? (
          <Button variant="secondary" icon={RotateCcw} label="Try again" busy={again.busy} onPress={again.refresh} />
        ) : (
          <Button
            icon={iconOf(name)}
            label={skill.label}
            onPress={() => void start(input, answered ? answerId : undefined)}
          />
        )}
      </View>
      {answer && result.text ? (
        <View style={styles.keep}>
          <IconButton
            variant={answered ? 'primary' : 'plain'}
            icon={Copy}
            label="Copy"
            onPress={() => void copy(result.forClipboard)}
          />
          <BookmarkButton answerId={answer.id} />
          <ShareButton answerId={answer.id} text={result.forClipboard} />
        </View>
      ) : null}
    </>
  );

  return (
    <Screen header={<Header />} footer={footer} scrollProps={{ ref: scroll }}>
      <View style={styles.title}>
        <Text heading={1} variant="title">
          {skill.label}
        </Text>
        <Text variant="callout" color="muted">
          {skill.purpose}
        </Text>
      </View>
      {offline && <Notice role="status" icon={WifiOff} message="You're offline. Your text is kept here." />}
      {!offline && lacksModel && !answer && <Notice tone="warning" message={NO_MODEL} />}
      <TextCard
        text={form.text}
        onChange={(text) => edit({ text })}
        placeholder={skill.placeholder}
        compact={Boolean(answerId) && form.text === (request ?? form).text}
      />
      <Choices skill={skill} form={form} onChange={edit} />
      {answer && request && (
        <Result
          answer={answer}
          request={request}
          result={result}
          onReplaced={show}
          onMore={
            canAskMore
              ? () => void start({ ...input, options: { [earlierIdeasOption]: earlier } }, answer.id)
              : undefined
          }
          onLayout={({ nativeEvent }) => {
            if (revealResult.current) scroll.current?.scrollTo({ y: nativeEvent.layout.y - space.sm, animated });
            revealResult.current = false;
          }}
        />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  title: { gap: 2 },
  main: { flex: 1, gap: 6 },
  keep: { flexDirection: 'row', marginBottom: 2, marginLeft: space.xs, marginRight: -space.xs },
});
