import { useId } from 'react';
import Svg, { Circle, Defs, G, LinearGradient, Path, Rect, Stop } from 'react-native-svg';

const CREAM = '#FFF1D6';
const walls = ['#F7DDB4', '#E8956B', '#FBEBD0', '#EDB56F', '#D9785C'];

/** Left, top and width of each house, from the hilltop down to the quay. */
const houses = [
  [326, 42, 15],
  [340, 36, 14],
  [280, 58, 13],
  [312, 58, 16],
  [334, 60, 17],
  [258, 72, 14],
  [271, 75, 15],
  [294, 70, 14],
  [318, 78, 15],
  [238, 86, 14],
  [253, 90, 16],
  [283, 89, 17],
  [302, 93, 13],
  [335, 86, 16],
] as const;

function Town() {
  return (
    <G>
      <Path d="M204 112C228 96 250 76 282 64S330 42 350 40V128H204Z" fill="#12403F" />
      <Path d="M295 66V41H319V66Z" fill="#FBEBD0" />
      <Path d="M296 41a11 12 0 0 1 22 0ZM306 30V23h2v7Z" fill="#0B6E66" />
      <Path d="M284 62V34h8V62Z" fill="#F7DDB4" />
      <Path d="M283 34l5-10 5 10Z" fill="#B4513C" />
      <Path
        d="M286.5 42v-3a1.5 1.5 0 0 1 3 0v3ZM300 52v-5a2 2 0 0 1 4 0v5ZM310 52v-5a2 2 0 0 1 4 0v5Z"
        fill="#5B3A33"
      />
      {houses.map(([x, y, width], index) => (
        <G key={index}>
          <Rect x={x} y={y} width={width} height={18} fill={walls[index % walls.length]} />
          <Path d={`M${x - 1} ${y}l3-4h${width - 4}l3 4Z`} fill="#B4513C" />
          <Path d={`M${x + 3} ${y + 4}h2.4v4h-2.4ZM${x + width - 5.4} ${y + 4}h2.4v4h-2.4Z`} fill="#5B3A33" />
        </G>
      ))}
      <Path d="M275 72c-4-6-2-14 0-20 2 6 4 14 0 20ZM231 104c-4-6-2-14 0-20 2 6 4 14 0 20Z" fill="#0C3231" />
      <Path d="M196 114c22-12 40-10 62-9s50 6 92-3v26H190Z" fill="#0C3231" />
    </G>
  );
}

/** A hill town above the sea at sunset, with a flight on its way there. */
export function CoastArt() {
  const [sky, sea] = [useId(), useId()];
  return (
    <Svg width="100%" height="100%" viewBox="0 0 350 128" preserveAspectRatio="xMinYMid slice">
      <Defs>
        <LinearGradient id={sky} x1="0" y1="0" x2="0" y2="1">
          <Stop offset="0" stopColor="#14535C" />
          <Stop offset="0.55" stopColor="#6F9A8B" />
          <Stop offset="1" stopColor="#FBC27C" />
        </LinearGradient>
        <LinearGradient id={sea} x1="0" y1="0" x2="0" y2="1">
          <Stop offset="0" stopColor="#23807A" />
          <Stop offset="1" stopColor="#0D4A4B" />
        </LinearGradient>
      </Defs>
      <Rect width={350} height={72} fill={`url(#${sky})`} />
      <Circle cx={204} cy={62} r={27} fill={CREAM} opacity={0.18} />
      <Circle cx={204} cy={62} r={16} fill={CREAM} />
      <Path d="M0 52l24-11 20 9 26-16 32 22 18-6 50 22H0ZM222 72l30-17 40 17Z" fill="#3F7975" />
      <Path d="M0 60l34-7 36 11 24-4 42 12H0Z" fill="#22605F" />
      <Rect y={71} width={350} height={57} fill={`url(#${sea})`} />
      <Path
        d="M188 75h32M194 80h22M190 85h12m5 0h9M198 91h13"
        stroke="#FFD9A0"
        strokeWidth={1.6}
        strokeLinecap="round"
      />
      <Town />
      <Path
        d="M22 30C70 6 150 4 214 19"
        fill="none"
        stroke={CREAM}
        strokeWidth={1.5}
        strokeDasharray="0.1 5"
        strokeLinecap="round"
      />
      <Circle cx={22} cy={30} r={2.6} fill={CREAM} />
      <Path
        transform="translate(228 22.5) rotate(15)"
        d="M9 0C9-1 7-1.4 6-1.4H2L-3-8h-2l2.6 6.6H-6L-8-4h-1.4L-8.4 0l-1 4H-8l2-2.6h3.6L-5 8h2l5-6.6h4C7 1.4 9 1 9 0Z"
        fill={CREAM}
      />
    </Svg>
  );
}
