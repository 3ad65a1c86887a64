import { toWorld, type TripDay } from '@visual-ai-answer/contract';
import { useId } from 'react';
import Svg, { Circle, Defs, Ellipse, G, LinearGradient, Path, Rect, Stop } from 'react-native-svg';
import { mapOfDay, sightsOf } from './route';

const CREAM = '#FFF1D6';
/** Clear of the title, which stands at the bottom left. */
const stage = { x: 240, y: 39, width: 164, height: 36 };
const grounds = [
  ['#0D4A4B', '#23907F'],
  ['#6B2F26', '#CF7F45'],
  ['#23345C', '#4F86A8'],
  ['#2C4526', '#7C9A4E'],
  ['#432A55', '#A5688C'],
] as const;
const contours = [34, 58, 84, 112, 144, 180, 220, 264];

type Spot = { x: number; y: number };

/** Fits the day's sights to the stage, stretching a narrow route so that its stops stand apart. */
function spotsOf(day: TripDay): Spot[] {
  const points = sightsOf(day).length > 1 ? sightsOf(day).map(({ place }) => place) : mapOfDay(day).markers;
  const world = points.map(toWorld);
  const place = (axis: 'x' | 'y', spot: Spot, room: number) => {
    const values = world.map((each) => each[axis]);
    const [least, most] = [Math.min(...values), Math.max(...values)];
    return stage[axis] + (most > least ? ((spot[axis] - least) / (most - least) - 0.5) * room : 0);
  };
  return world.map((spot) => ({ x: place('x', spot, stage.width), y: place('y', spot, stage.height) }));
}

function curveThrough(spots: Spot[]): string {
  return spots
    .map(({ x, y }, index) => {
      const from = spots[index - 1];
      if (!from) return `M${x} ${y}`;
      return `Q${(from.x + x) / 2 + (y - from.y) / 5} ${(from.y + y) / 2 - (x - from.x) / 5} ${x} ${y}`;
    })
    .join('');
}

const journey: Spot[] = [
  { x: 130, y: 54 },
  { x: 320, y: 42 },
];

/** The header of a day without a photo: its route over contour lines, in a colour of its own. */
export function RouteArt({ day }: { day: TripDay }) {
  const id = useId();
  const [dark, light] = grounds[day.index % grounds.length] ?? grounds[0];
  const spots = day.kind === 'travel' ? journey : spotsOf(day);
  return (
    <Svg width="100%" height="100%" viewBox="0 0 350 150" preserveAspectRatio="xMaxYMin slice">
      <Defs>
        <LinearGradient id={id} x1="0" y1="1" x2="1" y2="0">
          <Stop offset="0" stopColor={dark} />
          <Stop offset="1" stopColor={light} />
        </LinearGradient>
      </Defs>
      <Rect width={350} height={150} fill={`url(#${id})`} />
      {contours.map((reach, index) => (
        <Ellipse
          key={reach}
          cx={stage.x - index * 3}
          cy={stage.y}
          rx={reach}
          ry={reach * 0.68}
          transform={`rotate(${day.index * 37 + index * 5 - 30} ${stage.x} ${stage.y})`}
          fill={CREAM}
          fillOpacity={0.018}
          stroke={CREAM}
          strokeOpacity={0.13}
        />
      ))}
      <Path
        d={curveThrough(spots)}
        fill="none"
        stroke={CREAM}
        strokeWidth={2.2}
        strokeDasharray="0.1 5.5"
        strokeLinecap="round"
      />
      {spots.map(({ x, y }, index) => (
        <G key={index}>
          <Circle cx={x} cy={y} r={10} fill={CREAM} opacity={0.2} />
          <Circle
            cx={x}
            cy={y}
            r={4.5}
            fill={index === 0 ? dark : CREAM}
            stroke={CREAM}
            strokeWidth={index === 0 ? 2 : 0}
          />
        </G>
      ))}
    </Svg>
  );
}
