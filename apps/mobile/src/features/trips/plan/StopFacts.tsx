import { weekdays, type Source, type Stop } from '@visual-ai-answer/contract';
import BookOpen from 'lucide-react-native/icons/book-open';
import Clock from 'lucide-react-native/icons/clock';
import DoorOpen from 'lucide-react-native/icons/door-open';
import Wallet from 'lucide-react-native/icons/wallet';
import { StyleSheet, View } from 'react-native';
import { Icon, space, Text } from '../../../ui';
import { capitalized, dotted } from '../wording';
import { hoursInWords, localTimes, zonesInWords } from './stop-words';
import type { Prices } from './use-prices';

export function StopFacts({ stop, prices, sources }: { stop: Stop; prices: Prices; sources: Source[] }) {
  const local = stop.cost?.local;
  const credits = sources
    .filter(({ n }) => stop.sourceRefs?.includes(n))
    .map(({ publisher, title }) => `${publisher}: ${title}`);
  const closed = weekdays.filter((day) => stop.sight?.closedOn.includes(day)).map(capitalized);
  const resumes = stop.sight?.resumes;
  const times = resumes ? `${localTimes(stop)} and ${resumes.start}–${resumes.end}` : localTimes(stop);
  const facts = [
    { icon: Clock, words: dotted(times, zonesInWords(stop) ?? 'local time') },
    { icon: DoorOpen, words: dotted(hoursInWords(stop), closed.length > 0 && `Closed ${closed.join(', ')}`) },
    {
      icon: Wallet,
      words: dotted(
        stop.priceBase !== 0 && prices.tag(stop.priceBase),
        local && prices.exactly(local.amount, local.currency),
        stop.cost?.basis,
      ),
    },
    { icon: BookOpen, words: dotted(...credits) },
  ].filter(({ words }) => words);
  return (
    <View style={styles.facts}>
      {stop.note ? <Text>{stop.note}</Text> : null}
      {facts.map(({ icon, words }) => (
        <View key={words} style={styles.fact}>
          <Icon icon={icon} size={18} color="accent" />
          <Text variant="callout" color="muted" style={styles.words}>
            {words}
          </Text>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  facts: { gap: 10 },
  fact: { flexDirection: 'row', alignItems: 'center', gap: space.md },
  words: { flex: 1 },
});
