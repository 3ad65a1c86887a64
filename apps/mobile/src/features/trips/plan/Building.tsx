import { counted, partyInWords, tripName, tripStages, type TripRequest } from '@visual-ai-answer/contract';
import Check from 'lucide-react-native/icons/check';
import { useEffect, useState } from 'react';
import { Animated, Easing, Platform, StyleSheet, View } from 'react-native';
import { Icon, makeStyles, radius, space, Text, usePulse, useReducedMotion } from '../../../ui';
import { capitalized, dotted, formatDay } from '../wording';

const DOTS = 21;
const [WIDTH, HEIGHT] = [216, 84];
const LAP_MS = 1_800;

/** A winding road with a stop at every fifth dot. */
const trail = Array.from({ length: DOTS }, (_, index) => {
  const along = index / (DOTS - 1);
  return {
    left: along * WIDTH,
    top: (HEIGHT / 2) * (1 + Math.sin(along * 2 * Math.PI) * -0.6 + (0.5 - along) * 0.8),
    stop: index % 5 === 0,
  };
});

/** Each stop with the dots that lead to it. They light up together, as every animated view costs work on the web. */
const stretches = [0, 5, 10, 15, 20].map((last) => ({
  along: last / (DOTS - 1),
  dots: trail.slice(Math.max(0, last - 4), last + 1),
}));

/** The route lights up from stop to stop. For someone who asks for less motion it is simply lit. */
function Trail() {
  const styles = useStyles();
  const still = useReducedMotion();
  const [lap] = useState(() => new Animated.Value(0));
  useEffect(() => {
    if (still) return;
    const timing = { toValue: 1, duration: LAP_MS, easing: Easing.linear, useNativeDriver: Platform.OS !== 'web' };
    const loop = Animated.loop(Animated.timing(lap, timing));
    loop.start();
    return () => loop.stop();
  }, [lap, still]);
  const glow = (along: number) =>
    lap.interpolate({ inputRange: [0, along * 0.7, along * 0.7 + 0.15, 0.9, 1], outputRange: [0.2, 0.2, 1, 1, 0.2] });
  return (
    <View aria-hidden style={styles.ground}>
      <View testID="trail" style={styles.trail}>
        {stretches.map(({ along, dots }) => (
          <Animated.View key={along} style={[StyleSheet.absoluteFill, { opacity: still ? 1 : glow(along) }]}>
            {dots.map(({ left, top, stop }) => (
              <View key={left} style={[styles.dot, stop && styles.stop, { left, top }]} />
            ))}
          </Animated.View>
        ))}
      </View>
    </View>
  );
}

export function Building({ request, stage }: { request: TripRequest; stage?: string }) {
  const styles = useStyles();
  const pulse = usePulse();
  const current = Math.max(
    0,
    tripStages.findIndex((name) => name === stage),
  );
  return (
    <View style={styles.building}>
      <Trail />
      <View style={styles.words}>
        <Text variant="title" style={styles.centred}>
          Planning {tripName(request)}
        </Text>
        <Text variant="callout" color="muted" style={styles.centred}>
          {dotted(`${counted(request.days, 'day')} from ${formatDay(request.startDate)}`, partyInWords(request))}
        </Text>
      </View>
      <View
        accessible
        role="progressbar"
        aria-label="Building your plan"
        aria-valuetext={tripStages[current]}
        style={styles.stages}
      >
        {tripStages.map((name, index) => (
          <View key={name} style={styles.stage}>
            <View style={[styles.mark, index <= current && styles.reached, index < current && styles.done]}>
              {index < current && <Icon icon={Check} size={14} color="onAccent" />}
              {index === current && <Animated.View style={[styles.core, { opacity: pulse }]} />}
            </View>
            <Text weight={index === current ? 'semibold' : undefined} color={index > current ? 'muted' : 'ink'}>
              {capitalized(name)}
            </Text>
          </View>
        ))}
      </View>
    </View>
  );
}

const useStyles = makeStyles((colors) => ({
  building: { flexGrow: 1, justifyContent: 'center', gap: space.xl, paddingBottom: 56 },
  ground: { alignItems: 'center', paddingVertical: 44, borderRadius: radius.lg, backgroundColor: colors.tint },
  trail: { width: WIDTH, height: HEIGHT },
  dot: {
    position: 'absolute',
    width: 4,
    height: 4,
    margin: -2,
    borderRadius: radius.pill,
    backgroundColor: colors.accent,
  },
  stop: { width: 18, height: 18, margin: -9, borderWidth: 5, borderColor: colors.accent, backgroundColor: colors.card },
  words: { gap: space.xs },
  centred: { textAlign: 'center' },
  stages: { alignSelf: 'center', gap: space.md },
  stage: { flexDirection: 'row', alignItems: 'center', gap: space.md },
  mark: {
    width: 22,
    height: 22,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.pill,
    borderWidth: 1.5,
    borderColor: colors.border,
  },
  reached: { borderColor: colors.accent },
  done: { backgroundColor: colors.accent },
  core: { width: 10, height: 10, borderRadius: radius.pill, backgroundColor: colors.accent },
}));
