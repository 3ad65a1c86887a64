import { plainInline, withoutCitations, type ListCard, type PartOf } from '@visual-ai-answer/contract';
import { use, useState } from 'react';
import { View } from 'react-native';
import { Card, makeStyles, radius, Skeleton, space, Text, useTextScale } from '../../ui';
import { BlockContext } from '../context';
import { Sideways } from '../markdown/Sideways';
import { Gallery } from '../photos/Gallery';
import { useColumnWidth } from '../photos/Photos';
import { Picture } from '../photos/Picture';
import { CardWords } from './CardWords';

const CARD = { width: 236, photoHeight: 156, mostOfColumn: 0.85 };
const THUMBNAIL = { width: 88, height: 88 };
/** More words than this, or more cards, read better down the page than across it. */
const STRIP = { longestText: 200, mostCards: 12 };

const nameOf = ({ name }: ListCard) => plainInline(withoutCitations(name));

/** Photos lead when most cards have one, and are expected to while the list is written. */
function suitsStrip(cards: ListCard[], growing: boolean): boolean {
  if (cards.length > STRIP.mostCards || cards.some(({ text }) => text.length > STRIP.longestText)) return false;
  return growing || (cards.length > 1 && 2 * cards.filter(({ photo }) => photo).length > cards.length);
}

/** A list of things: a strip of photo-led cards, or rows with whatever photos there are. */
export function Cards({ cards }: PartOf<'cards'>) {
  const styles = useStyles();
  const { growing = false } = use(BlockContext);
  const [opened, setOpened] = useState<number>();
  const width = Math.min(CARD.width * useTextScale(), CARD.mostOfColumn * useColumnWidth());
  const photos = cards.flatMap((card) => (card.photo ? { photo: card.photo, title: nameOf(card) } : []));
  const isStrip = suitsStrip(cards, growing);

  const items = cards.map((card, index) => {
    const { photo } = card;
    const words = { card, growing: growing && index === cards.length - 1 };
    const picture = photo && {
      photo,
      name: nameOf(card),
      onPress: () => setOpened(photos.findIndex((each) => each.photo === photo)),
    };
    return isStrip ? (
      <Card key={index} role="listitem" padded={false} style={{ width }}>
        {picture ? (
          <Picture {...picture} width={width} height={CARD.photoHeight} style={styles.leading} />
        ) : growing ? (
          <Skeleton height={CARD.photoHeight} radius={0} />
        ) : (
          <View aria-hidden style={styles.initial}>
            <Text variant="display" color="accent">
              {[...nameOf(card)][0]}
            </Text>
          </View>
        )}
        <CardWords {...words} />
      </Card>
    ) : (
      <Card key={index} role="listitem" padded={false} style={styles.row}>
        <CardWords {...words} credit={photo?.credit} />
        {picture && <Picture {...picture} {...THUMBNAIL} isThumbnail style={styles.thumbnail} />}
      </Card>
    );
  });

  return (
    <>
      {isStrip ? (
        <Sideways showsHorizontalScrollIndicator={false} style={styles.toEdges}>
          <View role="list" style={styles.strip}>
            {items}
          </View>
        </Sideways>
      ) : (
        <View role="list" style={styles.rows}>
          {items}
        </View>
      )}
      <Gallery photos={photos} index={opened} onChange={setOpened} />
    </>
  );
}

const useStyles = makeStyles((colors) => ({
  toEdges: { flexGrow: 0, marginHorizontal: -space.gutter },
  strip: { flexDirection: 'row', gap: 10, paddingHorizontal: space.gutter },
  leading: { borderRadius: 0 },
  initial: { height: CARD.photoHeight, alignItems: 'center', justifyContent: 'center', backgroundColor: colors.tint },
  rows: { gap: space.sm },
  row: { flexDirection: 'row', borderRadius: radius.md },
  thumbnail: {
    width: THUMBNAIL.width,
    alignSelf: 'flex-start',
    margin: space.md,
    marginStart: 0,
    borderRadius: radius.sm,
  },
}));
