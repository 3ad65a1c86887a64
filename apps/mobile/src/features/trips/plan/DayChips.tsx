import type { TripDay } from '@visual-ai-answer/contract';
import MapIcon from 'lucide-react-native/icons/map';
import { useEffect, useRef, type ComponentRef } from 'react';
import type { ScrollView } from 'react-native';
import { Chip, ChipRow, haptics, useReducedMotion } from '../../../ui';
import { formatDay } from '../wording';

/** A day's index, or the whole trip's map. */
export type Page = number | 'map';

/** Leaves the chip before the chosen one in view. */
const LEAD_PX = 110;

export function DayChips({ days, page, onPick }: { days: TripDay[]; page: Page; onPick: (page: Page) => void }) {
  const row = useRef<ComponentRef<typeof ScrollView>>(null);
  const offsets = useRef(new Map<Page, number>());
  const still = useReducedMotion();
  useEffect(() => {
    row.current?.scrollTo({ x: Math.max(0, (offsets.current.get(page) ?? 0) - LEAD_PX), animated: !still });
  }, [page, still]);

  const chips = days.map(({ index, date }) => ({
    to: index as Page,
    label: formatDay(date, 'EEE d'),
    icon: undefined,
  }));
  const map = { to: 'map' as Page, label: 'Map', icon: MapIcon };
  return (
    // After more than three days, Map would be out of sight.
    <ChipRow ref={row}>
      {(days.length > 3 ? [map, ...chips] : [...chips, map]).map(({ to, ...chip }) => (
        <Chip
          key={to}
          {...chip}
          selected={to === page}
          onLayout={({ nativeEvent }) => offsets.current.set(to, nativeEvent.layout.x)}
          onPress={() => {
            haptics.select();
            onPick(to);
          }}
        />
      ))}
    </ChipRow>
  );
}
