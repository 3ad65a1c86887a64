import Clock from 'lucide-react-native/icons/clock';
import MapPin from 'lucide-react-native/icons/map-pin';
import Quote from 'lucide-react-native/icons/quote';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle, Defs, LinearGradient, Path, Rect, Stop } from 'react-native-svg';
import { Icon, makeStyles, radius, space, Text, useScheme, useTextRoom, type Glyph } from '../../ui';

const palettes = {
  light: { sky: ['#CFE6E2', '#FBE9CB'], sun: '#F0B15F', ridges: ['#9CC7BF', '#4E9C91', '#0B6E66', '#08463F'] },
  dark: { sky: ['#0F2126', '#2A5350'], sun: '#F1EFE9', ridges: ['#2C5F59', '#1F4A45', '#173733', '#0F2523'] },
} as const;

const ridges = [
  'M0 250 48 206 84 228 150 132 186 176 208 160 272 226 318 190 400 252V420H0Z',
  'M0 292 62 246 112 280 188 230 246 270 304 236 400 300V420H0Z',
  'M0 322C70 290 128 300 196 324S330 318 400 296V420H0Z',
  'M0 372C90 340 170 352 250 374S360 372 400 360V420H0Z',
];

function Tag({ icon, label }: { icon: Glyph; label: string }) {
  return (
    <View style={useStyles().tag}>
      <Icon icon={icon} size={15} color="accent" />
      <Text variant="control">{label}</Text>
    </View>
  );
}

/** A landscape with a walked route, under the three things that answers bring along. */
export function WelcomeArt() {
  const styles = useStyles();
  const palette = palettes[useScheme()];
  const roomForTags = useTextRoom().width >= 360;
  return (
    <View aria-hidden style={styles.frame}>
      <Svg
        width="100%"
        height="100%"
        viewBox="0 0 400 420"
        preserveAspectRatio="xMidYMid slice"
        style={StyleSheet.absoluteFill}
      >
        <Defs>
          <LinearGradient id="sky" x1="0" y1="0" x2="0" y2="0.65">
            <Stop offset="0" stopColor={palette.sky[0]} />
            <Stop offset="1" stopColor={palette.sky[1]} />
          </LinearGradient>
        </Defs>
        <Rect width="400" height="420" fill="url(#sky)" />
        <Circle cx="272" cy="140" r="62" fill={palette.sun} opacity={0.16} />
        <Circle cx="272" cy="140" r="38" fill={palette.sun} />
        {ridges.map((outline, index) => (
          <Path key={outline} d={outline} fill={palette.ridges[index]} />
        ))}
        <Path
          d="M262 338C196 322 250 282 196 262S140 216 150 160"
          fill="none"
          stroke="#FAF8F4"
          strokeWidth="3.5"
          strokeLinecap="round"
          strokeDasharray="0.1 9"
        />
        <Circle cx="262" cy="338" r="6" fill="#F0B15F" stroke="#FAF8F4" strokeWidth="2.5" />
      </Svg>
      {roomForTags && (
        <>
          <Tag icon={MapPin} label="Maps" />
          <Tag icon={Clock} label="Timelines" />
          <Tag icon={Quote} label="Sources" />
        </>
      )}
    </View>
  );
}

const useStyles = makeStyles((colors) => ({
  frame: {
    flexGrow: 1,
    minHeight: 200,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignContent: 'flex-end',
    gap: 6,
    borderRadius: radius.xl,
    overflow: 'hidden',
  },
  tag: {
    left: 14,
    bottom: 14,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 5,
    paddingHorizontal: 10,
    paddingVertical: space.xs + 2,
    borderRadius: radius.lg,
    backgroundColor: colors.card,
  },
}));
