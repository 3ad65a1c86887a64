import { useColors } from '../../ui';

export function useSeriesColor(): (index: number) => string {
  const { accent, amber, violet, muted } = useColors();
  return (index) => [accent, amber, violet][index % 4] ?? muted;
}

/** So that lines can be told apart without their colours. */
export const seriesDashes = [undefined, '7 5', '1 5', '9 5 1 5'];
