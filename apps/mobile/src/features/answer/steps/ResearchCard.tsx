import { hasContent, isDeep, researchStepId, type Answer, type Step } from '@visual-ai-answer/contract';
import Telescope from 'lucide-react-native/icons/telescope';
import Zap from 'lucide-react-native/icons/zap';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useData } from '../../../data';
import { Card, Chip, Divider, Icon, space, Text, toast, Touchable, useNow } from '../../../ui';
import { BusyDot } from './BusyDot';
import { StepList } from './StepList';
import { counted } from './wording';

/** More rows than these would push the verdict off the first screen. */
const ROWS_OVER_REPORT = 4;

/** A deep question is not researched when there is no model, and nothing stands above help. */
export function isResearched({ request, status, steps = [], blocks }: Answer): boolean {
  if (blocks.some(({ type }) => type === 'help')) return false;
  const isStarting = isDeep(request) && status === 'streaming' && steps.length === 0 && !blocks.some(hasContent);
  return isStarting || steps.some(({ id }) => id === researchStepId);
}

function Duration({ ms }: { ms: number }) {
  const seconds = Math.max(0, Math.ceil(ms / 1000));
  return (
    <Text variant="caption" weight="medium" color="muted" style={styles.duration}>
      {seconds < 60 ? `${seconds} s` : `${Math.floor(seconds / 60)} min ${seconds % 60} s`}
    </Text>
  );
}

function Stopwatch({ since }: { since: string }) {
  return <Duration ms={useNow(1_000) - Date.parse(since)} />;
}

function activityOf(parts: Step[]): string {
  if (parts.some(({ status }) => status === 'running')) return 'Reading';
  return parts.length > 1 ? 'Thinking' : 'Planning';
}

function Progress({ answer, parts }: { answer: Answer; parts: Step[] }) {
  const { answers } = useData();
  const [hurried, setHurried] = useState(false);
  const isWriting = hurried || answer.stage === 'writing';
  const activity = isWriting ? 'Writing the report' : activityOf(parts);

  async function answerNow() {
    setHurried(true);
    const reply = await answers.hurry(answer.id);
    if (reply.ok) return;
    setHurried(false);
    toast(reply.failure.message, { tone: 'error' });
  }

  return (
    <View>
      <View style={[styles.row, styles.progress]}>
        <View role="progressbar" aria-label={activity} accessible style={[styles.row, styles.grows]}>
          <View style={styles.mark}>
            <BusyDot />
          </View>
          <Text variant="control" weight="regular" color="muted" style={styles.grows}>
            {activity}
          </Text>
        </View>
        {!isWriting && <Chip icon={Zap} label="Answer now" onPress={answerNow} />}
      </View>
      {parts.length > 0 && <Divider />}
    </View>
  );
}

/** The plan as it is carried out. Answer now stands above the rows, so that new ones never move it from under a thumb. */
export function ResearchCard({ answer }: { answer: Answer }) {
  const [unfolded, setUnfolded] = useState(false);
  const { steps = [], status, blocks, createdAt } = answer;
  const ms = steps.find(({ id }) => id === researchStepId)?.ms;
  const parts = steps.filter(({ id }) => id !== researchStepId);
  const isUnderWay = status === 'streaming' && !blocks.some(hasContent);
  const folds = !isUnderWay && parts.length > ROWS_OVER_REPORT + 1;
  return (
    <Card role="group" aria-label="Research" style={styles.card}>
      <View style={styles.row}>
        <Icon icon={Telescope} size={16} color="accent" />
        <Text variant="control" weight="semibold" style={styles.grows}>
          Deep research
        </Text>
        {ms === undefined ? status === 'streaming' && <Stopwatch since={createdAt} /> : <Duration ms={ms} />}
      </View>
      {isUnderWay && <Progress answer={answer} parts={parts} />}
      {parts.length > 0 && (
        <StepList steps={folds && !unfolded ? parts.slice(0, ROWS_OVER_REPORT) : parts} withVerbs={false} />
      )}
      {folds && (
        <Touchable aria-expanded={unfolded} onPress={() => setUnfolded(!unfolded)} style={styles.more}>
          <Text variant="caption" weight="medium" color="accent">
            {unfolded ? 'Show fewer' : counted(parts.length - ROWS_OVER_REPORT, 'more step')}
          </Text>
        </Touchable>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: space.sm },
  row: { flexDirection: 'row', alignItems: 'center', gap: space.sm },
  grows: { flexGrow: 1, flexShrink: 1 },
  mark: { width: 16, alignItems: 'center' },
  duration: { flexShrink: 0, fontVariant: ['tabular-nums'] },
  progress: { flexWrap: 'wrap', minHeight: 44, marginBottom: space.xs },
  more: { justifyContent: 'center', marginVertical: -space.md, paddingLeft: 16 + space.sm },
});
