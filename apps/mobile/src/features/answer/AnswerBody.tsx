import { attachmentIdsOf, hasContent, type Answer, type Source } from '@visual-ai-answer/contract';
import { useEffect, useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { BlockList } from '../../blocks/BlockList';
import { EvidenceSheet } from '../../blocks/citations/EvidenceSheet';
import { space } from '../../ui';
import { BestPassages } from './sources/BestPassages';
import { SearchResults } from './sources/SearchResults';
import { SourceStrip } from './sources/SourceStrip';
import { LiveStep } from './steps/LiveStep';
import { isResearched, ResearchCard } from './steps/ResearchCard';

/** A quick model starts within this time of the sources' arrival, and passages would only flash by. */
const SLOW_MS = 550;

interface Props {
  answer: Answer;
  /** Notices, which stand over search results and under a written answer. */
  status: ReactNode;
  /** What stands at the end. */
  children: ReactNode;
}

type Opening = { onOpen: (source: Source) => void };

/** Whether `condition` has held for that long. */
function useLasting(condition: boolean, ms: number): boolean {
  const [lasted, setLasted] = useState(false);
  useEffect(() => {
    if (!condition) return;
    const timer = setTimeout(() => setLasted(true), ms);
    return () => clearTimeout(timer);
  }, [condition, ms]);
  return condition && lasted;
}

/** Cards stand over an answer that looked something up, unless they would push its words down or delay help. */
function useShowsCards({ request, sources, steps = [], blocks, attachments }: Answer, waiting: boolean): boolean {
  const found = sources.length > 0 && steps.length > 0;
  const [wasLate, setWasLate] = useState(false);
  const late = !waiting && (wasLate || !found);
  if (late !== wasLate) setWasLate(late);

  const isFirstQuestion = request.kind === 'ask' && !request.parentId;
  const expected =
    steps.length === 0
      ? isFirstQuestion
      : steps.some(({ tool, status }) => status === 'running' && ['search', 'read'].includes(tool));
  const isAboutFiles = attachments !== undefined || attachmentIdsOf(request).length > 0;
  return !late && !isAboutFiles && !blocks.some(({ type }) => type === 'help') && (found || (waiting && expected));
}

function Written({ answer, status, children, onOpen }: Props & Opening) {
  const { sources, blocks } = answer;
  const waiting = answer.status === 'streaming' && !blocks.some(hasContent);
  const isSlow = useLasting(waiting && sources.length > 0, SLOW_MS);
  const showsCards = useShowsCards(answer, waiting);
  return (
    <>
      {showsCards && <SourceStrip sources={sources} onOpen={onOpen} />}
      <View>
        {waiting && <LiveStep answer={answer} />}
        <BestPassages sources={sources} open={isSlow} onOpen={onOpen} />
        {!waiting && (
          <BlockList answer={answer}>
            {status}
            {children}
          </BlockList>
        )}
      </View>
    </>
  );
}

function Researched({ answer, status, children }: Props & Opening) {
  return (
    <>
      <ResearchCard answer={answer} />
      {(answer.status !== 'streaming' || answer.blocks.some(hasContent)) && (
        <BlockList answer={answer}>
          {status}
          {children}
        </BlockList>
      )}
    </>
  );
}

/** The picture and map are the best source's, so they follow it. */
function Found({ answer, status, children, onOpen }: Props & Opening) {
  const { sources, blocks } = answer;
  const above = blocks.some(hasContent) ? 1 : sources.length;
  return (
    <>
      {status}
      <SearchResults sources={sources.slice(0, above)} onOpen={onOpen} />
      <BlockList answer={answer}>
        <SearchResults sources={sources.slice(above)} onOpen={onOpen} />
        {children}
      </BlockList>
    </>
  );
}

function isSearchOnly({ notices, blocks, status }: Answer): boolean {
  const hasWords = blocks.some((block) => block.type === 'text' && hasContent(block));
  const givesHelp = blocks.some(({ type }) => type === 'help');
  return status !== 'streaming' && notices.some(({ code }) => code === 'no-model') && !hasWords && !givesHelp;
}

/** All that follows a question: its sources and the written answer, or with no model the search results. */
export function AnswerBody(props: Props) {
  const [sheet, setSheet] = useState<{ n: number; visible: boolean }>();
  const [open] = useState(() => (source: Source) => setSheet({ n: source.n, visible: true }));
  const source = props.answer.sources.find(({ n }) => n === sheet?.n);
  const Body = isSearchOnly(props.answer) ? Found : isResearched(props.answer) ? Researched : Written;
  return (
    <View style={styles.body}>
      <Body {...props} onOpen={open} />
      {sheet && source && (
        <EvidenceSheet
          visible={sheet.visible}
          evidence={{ source }}
          onClose={() => setSheet({ ...sheet, visible: false })}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({ body: { gap: space.md } });
