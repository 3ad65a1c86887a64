import { FORMULA_UNITS_PER_EM, formulaKey, readableFormula, type Formula, type Tex } from '@visual-ai-answer/contract';
import { use } from 'react';
import { Platform, StyleSheet, useWindowDimensions, View, type ViewStyle } from 'react-native';
import Svg, { Path, Text as Label } from 'react-native-svg';
import { column, space, Text, useColors, useTextScale } from '../../ui';
import { BlockContext } from '../context';
import { Sideways } from './Sideways';

/** The maths font looks as large as the text around it at this size. */
const EM = 18.5;
/** A formula on its own line shrinks this far to fit, and then scrolls. */
const LEAST_SHARE = 0.75;

function useFormula(tex: Tex) {
  const formula = use(BlockContext).formulas?.[formulaKey(tex)];
  const room = Math.min(useWindowDimensions().width, column.maxWidth) - 2 * space.gutter;
  return { formula, room, scale: (EM * useTextScale()) / FORMULA_UNITS_PER_EM, words: readableFormula(tex.tex) };
}

function Drawing({
  formula,
  scale,
  words,
  style,
}: {
  formula: Formula;
  scale: number;
  words: string;
  style?: ViewStyle;
}) {
  const { ink } = useColors();
  const { width, ascent, descent, path, labels } = formula;
  return (
    <View accessible role="img" aria-label={words} style={style}>
      <Svg
        width={width * scale}
        height={(ascent + descent) * scale}
        viewBox={`0 ${-ascent} ${width} ${ascent + descent}`}
      >
        <Path d={path} fill={ink} stroke={ink} strokeWidth={4} />
        {labels.map(({ text, x, y, size }, index) => (
          <Label key={index} x={x} y={y} fontSize={size} fontFamily="serif" fill={ink}>
            {text}
          </Label>
        ))}
      </Svg>
    </View>
  );
}

/** Within a `Text`, on its baseline. It cannot wrap, so it shrinks to the narrowest place that it may stand in. */
export function InlineFormula(tex: Tex) {
  const { formula, room, scale, words } = useFormula(tex);
  if (!formula) return words;
  const fitted = Math.min(scale, (room - 3.5 * space.gutter) / formula.width);
  const drop = formula.descent * fitted;
  const lowered =
    Platform.OS === 'web' ? ({ verticalAlign: -drop } as ViewStyle) : { transform: [{ translateY: drop }] };
  return <Drawing formula={formula} scale={fitted} words={words} style={lowered} />;
}

export function DisplayFormula(tex: Tex) {
  const { formula, room, scale, words } = useFormula(tex);
  if (!formula) return <Text style={styles.unset}>{words}</Text>;
  const fitted = Math.max(scale * LEAST_SHARE, Math.min(scale, room / formula.width));
  return (
    <Sideways contentContainerStyle={styles.display}>
      <Drawing formula={formula} scale={fitted} words={words} />
    </Sideways>
  );
}

const styles = StyleSheet.create({
  display: { justifyContent: 'center', paddingVertical: 6 },
  unset: { textAlign: 'center', paddingVertical: 6 },
});
