import { plainInline, withoutCitations, type ListCard, type PartOf } from '@visual-ai-answer/contract';
import { use, useState } from 'react';
import { View } from 'react-native';
import { Card, makeStyles, radius, space, Text, useTextScale } from '../../ui';
import { BlockContext } from '../context';
import { Gallery } from '../photos/Gallery';
import { useColumnWidth } from '../photos/Photos';
import { Picture } from '../photos/Picture';
import { CardWords } from './CardWords';

const GAP = 10;
/** Cards narrower than this, or with more words, read better as rows. */
const TILE = { leastWidth: 160, mostAbreast: 3, longestText: 110, photoShare: 0.75 };
const THUMBNAIL = { width: 92, height: 92 };

const nameOf = ({ name }: ListCard) => plainInline(withoutCitations(name));

/** Photos lead when most cards have one. */
function suitsTiles(cards: ListCard[]): boolean {
  const isBrief = cards.every(({ text }) => withoutCitations(text).length <= TILE.longestText);
  return isBrief && cards.length > 1 && 2 * cards.filter(({ photo }) => photo).length > cards.length;
}

/** A list of things, all in view: photo-led tiles, or rows with whatever photos there are. */
export function Cards({ cards }: PartOf<'cards'>) {
  const styles = useStyles();
  const { growing = false } = use(BlockContext);
  const [opened, setOpened] = useState<number>();
  const room = useColumnWidth();
  const abreast = Math.min(TILE.mostAbreast, Math.floor((room + GAP) / (TILE.leastWidth * useTextScale() + GAP)));
  const width = Math.floor((room + GAP) / abreast - GAP);
  const height = width * TILE.photoShare;
  const photos = cards.flatMap((card) => (card.photo ? { photo: card.photo, title: nameOf(card) } : []));
  const isTiled = abreast > 1 && suitsTiles(cards);

  const items = cards.map((card, index) => {
    const { photo } = card;
    const words = { card, growing: growing && index === cards.length - 1 };
    const picture = photo && {
      photo,
      name: nameOf(card),
      onPress: () => setOpened(photos.findIndex((each) => each.photo === photo)),
    };
    // Where one tile would stand alone, it is the first, and takes the whole width.
    const own = index === 0 && cards.length % abreast === 1 ? room : width;
    return isTiled && (picture || own === width) ? (
      <Card key={index} role="listitem" padded={false} style={[styles.tile, { flexBasis: own }]}>
        {picture ? (
          <Picture {...picture} width={own} height={own === width ? height : 1.3 * height} style={styles.leading} />
        ) : (
          <View aria-hidden style={[styles.initial, { height }]}>
            <Text variant="display" color="accent">
              {[...nameOf(card)][0]}
            </Text>
          </View>
        )}
        <CardWords {...words} isNarrow={own === width} />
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
      <View role="list" style={styles.cards}>
        {items}
      </View>
      <Gallery photos={photos} index={opened} onChange={setOpened} />
    </>
  );
}

const useStyles = makeStyles((colors) => ({
  cards: { flexDirection: 'row', flexWrap: 'wrap', gap: GAP },
  tile: { flexGrow: 1, borderRadius: radius.md },
  leading: { borderRadius: 0 },
  initial: { alignItems: 'center', justifyContent: 'center', backgroundColor: colors.tint },
  row: { width: '100%', flexDirection: 'row', borderRadius: radius.md },
  thumbnail: {
    width: THUMBNAIL.width,
    alignSelf: 'flex-start',
    margin: space.md,
    marginStart: 0,
    borderRadius: radius.sm,
  },
}));
