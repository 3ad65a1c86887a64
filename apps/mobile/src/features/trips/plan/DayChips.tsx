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

interface ChipProps {
  to: Page;
  label: string;
  selected: boolean;
  onPick: (page: Page) => void;
  onPlaced: (page: Page, offset: number) => void;
}

function PageChip({ to, label, selected, onPick, onPlaced }: ChipProps) {
  return (
    <Chip
      label={label}
      icon={label === 'Map' ? MapIcon : undefined}
      selected={selected}
      onLayout={({ nativeEvent }) => onPlaced(to, nativeEvent.layout.x)}
      onPress={() => {
        haptics.select();
        onPick(to);
      }}
    />
  );
}

interface Props {
  days: TripDay[];
  isTour: boolean;
  page: Page;
  onPick: (page: Page) => void;
}

export function DayChips({ days, isTour, page, onPick }: Props) {
  const row = useRef<ComponentRef<typeof ScrollView>>(null);
  const offsets = useRef(new Map<Page, number>());
  const still = useReducedMotion();
  useEffect(() => {
    const offset = offsets.current.get(page);
    if (offset !== undefined) row.current?.scrollTo({ x: Math.max(0, offset - LEAD_PX), animated: !still });
  }, [page, still]);

  const onPlaced = (to: Page, offset: number) => offsets.current.set(to, offset);
  const dayPages = days.map(({ index }) => index);
  // After more than three days, Map would be out of sight.
  const pages: Page[] = isTour || days.length > 3 ? ['map', ...dayPages] : [...dayPages, 'map'];
  return (
    <ChipRow ref={row}>
      {pages.map((to) => (
        <PageChip
          key={to}
          to={to}
          label={to !== 'map' ? formatDay(days[to]?.date ?? '', 'EEE d') : isTour ? 'Route' : 'Map'}
          selected={to === page}
          onPick={onPick}
          onPlaced={onPlaced}
        />
      ))}
    </ChipRow>
  );
}
