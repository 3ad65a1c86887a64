// TeX as plain characters, for speech and for wherever a formula has not been typeset.

const pairs = (list: string) => new Map(list.split(/\s+/).map((pair) => [pair.slice(0, -1), pair.slice(-1)]));

const symbols = pairs(`alphaα betaβ gammaγ deltaδ epsilonε varepsilonε etaη thetaθ lambdaλ muμ nuν piπ rhoρ sigmaσ
  tauτ phiφ psiψ omegaω DeltaΔ SigmaΣ OmegaΩ times× cdot· div÷ pm± approx≈ neq≠ ne≠ leq≤ le≤ geq≥ ge≥ propto∝ infty∞
  to→ rightarrow→ Rightarrow⇒ sum∑ int∫ partial∂ nabla∇ hbarħ dots… ldots… cdots… circ°`);
const scripts = {
  '^': pairs('0⁰ 1¹ 2² 3³ 4⁴ 5⁵ 6⁶ 7⁷ 8⁸ 9⁹ +⁺ -⁻ iⁱ nⁿ tᵗ xˣ °°'),
  _: pairs('0₀ 1₁ 2₂ 3₃ 4₄ 5₅ 6₆ 7₇ 8₈ 9₉ iᵢ nₙ'),
};
const DEEPEST_NESTING = 4;

const grouped = (term: string) => (/^(?:[\d.]+|\\[a-zA-Z]+|.[²³]?)$/.test(term) ? term : `(${term})`);

function scripted(sign: keyof typeof scripts, term: string): string {
  const letters = Array.from(term, (letter) => scripts[sign].get(letter));
  if (letters.every(Boolean)) return letters.join('');
  return letters.length > 1 ? `${sign}(${term})` : sign + term;
}

/** Works out the groups that hold no other group. */
function innermost(tex: string): string {
  return tex
    .replace(/\\(?:text|textbf|mathrm|mathbf|boxed)\{([^{}]*)\}/g, '$1')
    .replace(/([_^])(?:\{([^{}]*)\}|([^\s\\{(]))/g, (_, sign: '^' | '_', many = '', one = '') =>
      scripted(sign, many + one),
    )
    .replace(/\\sqrt\{([^{}]*)\}/g, (_, term: string) => `√${grouped(term)} `)
    .replace(
      /\\[dt]?frac\{([^{}]*)\}\{([^{}]*)\}/g,
      (_, over: string, under: string) => ` ${grouped(over)}/${grouped(under)} `,
    );
}

/** A formula with a command that is not known here stays as it was written, so that nothing is misread. */
export function readableFormula(tex: string): string {
  let text = tex
    .replace(/\\(?:left|right)\b/g, '')
    .replace(/\\(?:[,;! ]|quad\b)/g, ' ')
    .replace(/\\(%|(?:sin|cos|tan|log|ln|exp|lim)(?![a-z]))/g, '$1')
    .replace(/\\([a-zA-Z]+)/g, (command, name: string) => symbols.get(name) ?? command);
  for (let depth = 0; depth < DEEPEST_NESTING; depth++) text = innermost(text);
  return (text.includes('\\') ? tex : text.replace(/\s+/g, ' ').replace(/(?<=\() | (?=\))/g, '')).trim();
}
