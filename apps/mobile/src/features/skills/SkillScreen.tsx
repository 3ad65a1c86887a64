import { skills } from '@visual-ai-answer/contract';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import { useRef } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useAnswer, useConnection, useThread } from '../../data';
import type { ScreenProps } from '../../navigation/routes';
import { useServerConfig } from '../../server-config';
import { Header, Notice, Screen, space, Text, useReducedMotion, type ScrollHandle } from '../../ui';
import { Attached } from '../attachments/shown/Attached';
import { BookmarkButton } from '../saved/BookmarkButton';
import { ShareButton } from '../share/ShareButton';
import { Choices } from './Choices';
import { EditorButtons } from './Editor';
import { Result } from './Result';
import { SkillFooter } from './SkillFooter';
import { TextCard } from './TextCard';
import { useHandEdit } from './use-hand-edit';
import { useResult } from './use-result';
import { useRunning } from './use-running';
import { useSkillForm } from './use-skill-form';

const NO_MODEL = 'Writing skills need a language model, and this server has none yet.';

export function SkillScreen(props: ScreenProps<'Skill'>) {
  return <SkillPage key={props.route.params.skill} {...props} />;
}

/** History opens a thread by its latest turn, which may be a question about the piece of writing. */
function usePiece(id: string | undefined) {
  const opened = useAnswer(id);
  const [firstId] = useThread(opened?.request.kind === 'ask' ? opened.id : '');
  const piece = useAnswer(firstId || undefined);
  return [opened, piece].find((turn) => turn?.request.kind === 'skill') ?? undefined;
}

function SkillPage({ route, navigation }: ScreenProps<'Skill'>) {
  const { skill: name, answerId } = route.params;
  const skill = skills[name];
  const offline = useConnection() === 'offline';
  const lacksModel = useServerConfig()?.model.ready === false;
  const scroll = useRef<ScrollHandle>(null);
  const revealResult = useRef(false);
  const { height } = useWindowDimensions();
  const animated = !useReducedMotion();

  function show(id: string, reveal = false) {
    revealResult.current = reveal;
    navigation.setParams({ answerId: id });
  }

  const answer = usePiece(answerId);
  const request = answer?.request.kind === 'skill' ? answer.request : undefined;
  const fields = useSkillForm(name, request);
  const result = useResult(answer);
  const edit = useHandEdit(answer?.id ?? '', result);
  const running = useRunning({ answer, result, fields, onStarted: show });
  const { form, answered } = fields;

  const header = (
    <Header>
      {answer && result.text ? (
        <>
          <BookmarkButton answerId={answer.id} />
          <ShareButton answerId={answer.id} text={result.plainWords()} />
        </>
      ) : null}
    </Header>
  );
  const footer =
    edit.text === undefined ? (
      <SkillFooter skill={name} {...{ answer, answered, result, running }} />
    ) : (
      <EditorButtons edit={edit} canRefine={answer?.status === 'complete'} />
    );

  return (
    <Screen
      header={header}
      footer={footer}
      scrollProps={{ ref: scroll, onScrollBeginDrag: () => (revealResult.current = false) }}
    >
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
      {answer && form.attachments && fields.files.items.length === 0 && <Attached answer={answer} />}
      <TextCard skill={skill} fields={fields} compact={Boolean(answerId) && form.text === (request ?? form).text} />
      <Choices skill={skill} form={form} onChange={fields.change} />
      {answer && request && (
        <Result
          {...{ answer, request, result, edit, running }}
          onReplaced={show}
          onLayout={({ nativeEvent }) => {
            if (revealResult.current) scroll.current?.scrollTo({ y: nativeEvent.layout.y - space.sm, animated });
            // A short page cannot scroll that far yet, so it follows the growing result until that fills the screen.
            if (answer.status !== 'streaming' || nativeEvent.layout.height > height) revealResult.current = false;
          }}
        />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({ title: { gap: 2 } });
