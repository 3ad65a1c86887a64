import { attachmentOf } from '@visual-ai-answer/contract';
import { Image } from 'expo-image';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { useRef, useState, type ComponentRef, type ReactNode } from 'react';
import { ScrollView, View, type LayoutChangeEvent } from 'react-native';
import type { RequestFailure } from '../../data';
import { directionOf, IconButton, makeStyles, Notice, radius, Sheet, space, Text } from '../../ui';
import type { Evidence } from '../citations/context';
import { MarkedWords } from '../citations/MarkedWords';
import { isPicture } from './labels';
import { isMarked, markedLines } from './marked-page';
import { TextBars } from './TextBars';
import { usePage } from './use-page';

/** What stays in view above the marked line. */
const LEAD_IN = 72;

function Unloaded({ failure, onRetry }: { failure: RequestFailure; onRetry: () => void }) {
  if (failure.kind === 'refused' && failure.status === 404) return <Notice message="This file has been deleted." />;
  return <Notice message={failure.message} action={{ label: 'Try again', onPress: onRetry }} />;
}

function Pager({ page, pages, onTurn }: { page: number; pages: number; onTurn: (page: number) => void }) {
  return (
    <View style={useStyles().pager}>
      <IconButton icon={ChevronLeft} label="Previous page" disabled={page <= 1} onPress={() => onTurn(page - 1)} />
      <Text role="status" variant="control" color="muted">
        {pages > 0 ? `Page ${page} of ${pages}` : `Page ${page}`}
      </Text>
      <IconButton icon={ChevronRight} label="Next page" disabled={page === pages} onPress={() => onTurn(page + 1)} />
    </View>
  );
}

/** The cited passage is on the device, so it shows until the page has loaded, and offline. */
function Pages({ evidence, checks }: Pick<Props, 'evidence' | 'checks'>) {
  const { source } = evidence;
  const styles = useStyles();
  const scroller = useRef<ComponentRef<typeof ScrollView>>(null);
  const [page, setPage] = useState(source.page ?? 1);
  const [pages, setPages] = useState(0);
  const { result, retry } = usePage(attachmentOf(source)?.id ?? '', page);
  const loaded = result?.ok ? result.value : undefined;
  if (loaded && loaded.pages !== pages) setPages(loaded.pages);

  const isCited = page === (source.page ?? 1);
  const lines = markedLines(isCited ? evidence : { source: { ...source, passage: '' } }, loaded?.text);
  const firstMarked = isPicture(source) ? -1 : lines.findIndex(isMarked);
  const showMarked = ({ nativeEvent: { layout } }: LayoutChangeEvent) =>
    scroller.current?.scrollTo({ y: Math.max(0, layout.y - LEAD_IN), animated: false });
  const direction = directionOf(loaded?.text ?? source.passage);

  return (
    <>
      <ScrollView key={`${page} ${Boolean(loaded)}`} ref={scroller} tabIndex={0}>
        <View {...direction} style={[direction.style, styles.page]}>
          {isPicture(source) && result?.ok !== false && (
            <Image
              accessibilityLabel={source.title}
              source={loaded?.picture}
              cachePolicy="none"
              contentFit="contain"
              style={styles.picture}
            />
          )}
          {isPicture(source) && lines.length > 0 && (
            <Text variant="caption" color="muted">
              Text read from the photo. It may have errors.
            </Text>
          )}
          {lines.map((line, at) => (
            <MarkedWords key={at} selectable stretches={line} onLayout={at === firstMarked ? showMarked : undefined} />
          ))}
          {!result && lines.length === 0 && <TextBars widths={['100%', '100%', '60%']} />}
          {loaded && lines.length === 0 && !loaded.picture && <Notice message="No text was read on this page." />}
        </View>
      </ScrollView>
      <View style={styles.foot}>
        {result?.ok === false && <Unloaded failure={result.failure} onRetry={retry} />}
        {isCited && checks}
        {pages !== 1 && !isPicture(source) && <Pager page={page} pages={pages} onTurn={setPage} />}
      </View>
    </>
  );
}

interface Props {
  visible: boolean;
  evidence: Evidence;
  /** What was compared with the cited page. */
  checks?: ReactNode;
  onClose: () => void;
}

/** An attachment, open at a source's page with the supporting words marked. */
export function PageSheet({ visible, evidence, checks, onClose }: Props) {
  const { url, page, title } = evidence.source;
  const header = (
    <Text heading={2} variant="heading" numberOfLines={2}>
      {title}
    </Text>
  );
  return (
    <Sheet visible={visible} onClose={onClose} title={title} header={header} scroll={false}>
      <Pages key={`${url} ${page}`} evidence={evidence} checks={checks} />
    </Sheet>
  );
}

const useStyles = makeStyles((colors) => ({
  page: { gap: space.sm, paddingHorizontal: space.gutter, paddingBottom: space.lg },
  picture: { width: '100%', aspectRatio: 1, maxHeight: 420, borderRadius: radius.md, backgroundColor: colors.skeleton },
  foot: {
    gap: space.sm,
    paddingHorizontal: space.gutter,
    paddingVertical: space.md,
    borderTopWidth: 1,
    borderColor: colors.line,
  },
  pager: { flexDirection: 'row', alignItems: 'center', justifyContent: 'space-between', marginHorizontal: -space.md },
}));
