import { attachmentOf, type Answer, type Source } from '@visual-ai-answer/contract';
import BookOpen from 'lucide-react-native/icons/book-open';
import FileText from 'lucide-react-native/icons/file-text';
import ImageIcon from 'lucide-react-native/icons/image';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { citationLabel, isPicture } from '../../../blocks/attachments/labels';
import { PageSheet } from '../../../blocks/attachments/PageSheet';
import { dateAndLicence } from '../../../blocks/citations/wording';
import { openPage } from '../../../platform/browser';
import { Chip, Divider, NumberBadge, Sheet, space, Text, Touchable } from '../../../ui';
import { counted } from '../steps/wording';
import { BlockedSiteNotice, BlockSiteButton } from './BlockSite';
import { citedIn } from './cited';
import { Excerpt } from './Excerpt';

interface Props {
  answer: Answer;
  /** Given where a source's site can be blocked. */
  onAnswerAgain?: () => void;
}

function SourceRow({ source, onAnswerAgain }: { source: Source } & Pick<Props, 'onAnswerAgain'>) {
  const [showsPage, setShowsPage] = useState<boolean>();
  const isOwn = attachmentOf(source) !== undefined;
  return (
    <View role="listitem">
      <Divider />
      <View style={styles.row}>
        <Touchable
          role={isOwn ? 'button' : 'link'}
          onPress={() => (isOwn ? setShowsPage(true) : openPage(source.url))}
          style={styles.link}
        >
          <NumberBadge number={citationLabel(source)} />
          <View style={styles.words}>
            <Text variant="label">{source.title}</Text>
            {!isOwn && (
              <Text variant="caption" color="muted">
                {source.publisher} · {dateAndLicence(source)}
              </Text>
            )}
            <Excerpt source={source} lines={2} variant="control" weight="regular" />
          </View>
        </Touchable>
        {onAnswerAgain && <BlockSiteButton source={source} compact />}
      </View>
      {onAnswerAgain && <BlockedSiteNotice source={source} onAnswerAgain={onAnswerAgain} />}
      {showsPage !== undefined && (
        <PageSheet visible={showsPage} evidence={{ source }} onClose={() => setShowsPage(false)} />
      )}
    </View>
  );
}

/** The user's files come first, page by page, and then the web by number. */
function byPlace(a: Source, b: Source): number {
  if (a.page && b.page) return a.title.localeCompare(b.title) || a.page - b.page;
  return Number(!a.page) - Number(!b.page) || a.n - b.n;
}

/** An answer that rests on attachments alone counts them, not their pages. */
function chipOf(sources: Source[]) {
  if (!sources.every(attachmentOf)) return { icon: BookOpen, label: counted(sources.length, 'source') };
  const [icon, noun] = sources.every(isPicture) ? [ImageIcon, 'photo'] : [FileText, 'file'];
  return { icon, label: counted(new Set(sources.map(({ url }) => url)).size, noun) };
}

function SourceGroups({ answer: { blocks, sources }, onAnswerAgain }: Props) {
  const numbers = citedIn(blocks);
  const inOrder = [...sources].sort(byPlace);
  const groups = [
    { title: 'Cited in the answer', listed: inOrder.filter(({ n }) => numbers.has(n)) },
    { title: 'Also found', listed: inOrder.filter(({ n }) => !numbers.has(n)) },
  ].filter(({ listed }) => listed.length > 0);
  return groups.map(({ title, listed }) => (
    <View key={title} style={styles.group}>
      {groups.length > 1 && (
        <Text heading={3} variant="control" weight="semibold" color="muted">
          {title}
        </Text>
      )}
      <View role="list">
        {listed.map((source) => (
          <SourceRow key={source.n} source={source} onAnswerAgain={onAnswerAgain} />
        ))}
      </View>
    </View>
  ));
}

/** The header's chip, and the drawer that it opens. */
export function SourcesButton({ answer, onAnswerAgain }: Props) {
  const [open, setOpen] = useState(false);
  function answerAgain() {
    setOpen(false);
    onAnswerAgain?.();
  }
  if (answer.sources.length === 0) return null;
  return (
    <>
      <Chip {...chipOf(answer.sources)} onPress={() => setOpen(true)} />
      <Sheet visible={open} onClose={() => setOpen(false)} title="Sources">
        <SourceGroups answer={answer} onAnswerAgain={onAnswerAgain && answerAgain} />
      </Sheet>
    </>
  );
}

const styles = StyleSheet.create({
  group: { gap: space.sm },
  row: { flexDirection: 'row', alignItems: 'flex-start', marginRight: -space.md, paddingTop: 3 },
  link: { flex: 1, flexDirection: 'row', alignItems: 'flex-start', gap: space.md, paddingTop: 11, paddingBottom: 14 },
  words: { flex: 1, gap: 3, paddingRight: space.md },
});
