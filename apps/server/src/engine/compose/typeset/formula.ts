import { FORMULA_UNITS_PER_EM, type Formula, type Tex } from '@visual-ai-answer/contract';
import mathjax, { type MathNode } from 'mathjax';
import svgpath from 'svgpath';

/** MathJax draws 1,000 units to the em. */
const SCALE = FORMULA_UNITS_PER_EM / 1_000;
const RULE_WIDTH = 50;
const LARGEST_SIDE = 100 * FORMULA_UNITS_PER_EM;

// None that defines macros, loads code, or adds links or styles.
const packages = ['ams', 'boldsymbol', 'cancel', 'gensymb', 'mhchem', 'textmacros'];

const { tex2svg, startup } = await mathjax.init({
  loader: { load: ['input/tex-base', 'output/svg', ...packages.map((name) => `[tex]/${name}`)] },
  tex: {
    packages: ['base', ...packages],
    formatError(_: unknown, error: Error) {
      throw error;
    },
  },
  svg: { fontCache: 'none' },
});

const numberIn = (node: MathNode, name: string) => parseFloat(node.attributes[name] ?? '0');

function viewBoxOf(node: MathNode) {
  const [x = NaN, y = NaN, width = NaN, height = NaN] = String(node.attributes.viewBox).split(' ').map(Number);
  return { x, y, width, height };
}

function stroke(x1: number, y1: number, x2: number, y2: number): string {
  const half = RULE_WIDTH / 2 / (Math.hypot(x2 - x1, y2 - y1) || 1);
  const [dx, dy] = [(y1 - y2) * half, (x2 - x1) * half];
  return `M${x1 + dx} ${y1 + dy}L${x2 + dx} ${y2 + dy}L${x2 - dx} ${y2 - dy}L${x1 - dx} ${y1 - dy}Z`;
}

/** A long bar or bracket is a stretched piece, cut to a frame. Its sides are straight, so moving its points in cuts it. */
function cropped(path: string, frame: MathNode): string {
  const { x, y, width, height } = viewBoxOf(frame);
  const within = (value: number, from: number, size: number) => Math.min(Math.max(value, from), from + size);
  let inside = '';
  svgpath(path)
    .abs()
    .unshort()
    .iterate(([command, ...values]) => {
      const moved = values.map((value, at) =>
        command === 'V' || at % 2 ? within(value, y, height) : within(value, x, width),
      );
      inside += command + moved.join(' ');
    });
  return svgpath(inside)
    .translate(numberIn(frame, 'x') - x, numberIn(frame, 'y') - y)
    .toString();
}

function shapeOf(node: MathNode): string {
  const at = (name: string) => numberIn(node, name);
  if (node.kind === 'path') return node.attributes.d ?? '';
  if (node.kind === 'line') return stroke(at('x1'), at('y1'), at('x2'), at('y2'));
  if (node.kind === 'svg') return cropped(flattened(node, '', []), node);
  if (node.kind !== 'rect') throw new Error(`Cannot draw ${node.kind}`);
  const [left, top, right, bottom] = [at('x'), at('y'), at('x') + at('width'), at('y') + at('height')];
  if (node.attributes.fill !== 'none' && !node.attributes['data-frame']) {
    return `M${left} ${top}H${right}V${bottom}H${left}Z`;
  }
  return (
    [top, bottom].map((y) => stroke(left, y, right, y)).join('') +
    [left, right].map((x) => stroke(x, top, x, bottom)).join('')
  );
}

/** All that a node holds as one path. Text that has no outlines is added to `labels`. */
function flattened(parent: MathNode, outer: string, labels: Formula['labels']): string {
  const paths = parent.children.map((node) => {
    const transform = `${outer} ${node.attributes.transform ?? ''}`;
    if (node.kind === 'g') return flattened(node, transform, labels);
    if (node.kind !== 'text') return svgpath(shapeOf(node)).abs().transform(transform).toString();
    svgpath(`M0 0L0 ${numberIn(node, 'font-size')}`)
      .transform(transform)
      .round(0)
      .iterate((segment, _, x, y) => {
        if (segment[0] === 'L')
          labels.push({ text: startup.adaptor.textContent(node), x, y, size: Math.abs(segment[2] - y) });
      });
    return '';
  });
  return paths.join('');
}

/** Throws for TeX that cannot be set. */
export function drawFormula({ tex, display }: Tex): Formula {
  // What one formula declares would hold for everyone's after it.
  if (/\\(?:Declare|newcolumntype|label)/.test(tex)) throw new Error('Declarations are not allowed');
  // An equation's number would ask for the whole width of a page.
  const untagged = tex.replace(/\\tag\*?\{([^{}]*)\}/g, String.raw`\qquad\text{($1)}`);
  // Lines break only within an environment.
  const hasBareBreak = untagged.includes('\\\\') && !untagged.includes('\\begin');
  const [svg] = tex2svg(hasBareBreak ? `\\begin{gathered}${untagged}\\end{gathered}` : untagged, { display }).children;
  if (!svg) throw new Error('Nothing was drawn');
  const { y, width, height } = viewBoxOf(svg);
  if (!(width > 0 && Math.max(width, height) * SCALE < LARGEST_SIDE)) throw new Error('No size that can be shown');
  const labels: Formula['labels'] = [];
  const path = svgpath(flattened(svg, `scale(${SCALE})`, labels))
    .round(0)
    .rel()
    .toString();
  return {
    width: Math.ceil(width * SCALE),
    ascent: Math.ceil(-y * SCALE),
    descent: Math.ceil((height + y) * SCALE),
    path,
    labels,
  };
}
