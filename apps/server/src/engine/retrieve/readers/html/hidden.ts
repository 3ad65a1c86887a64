export type Attributes = Partial<Record<string, string>>;

const hidingClass = /(?:^|\s)(?:hidden|hide|d-none|invisible|sr-only|visually-?hidden|screen-reader-text)(?:\s|$)/i;
/** As in "hidden md:block" and "d-none d-lg-flex". */
const shownOnWiderScreens = /(?:^|\s)(?:\w+:|d-\w\w-)(?:block|flex|grid|inline|table)/;
const hidingStyle =
  /;(?:display:none|visibility:hidden|color:transparent|(?:left|top|text-indent):-\d{4,}\w+|font-size:(?:0[a-z%]*|1px)|clip:rect\([01px,]+\));/;

/** Whether CSS declarations keep an element's text from a person who reads the page. */
export function hides(declarations: string): boolean {
  const style = `;${declarations.toLowerCase().replace(/\s|!important/g, '')};`;
  const colour = /;color:([^;]+)/.exec(style)?.[1];
  return (
    hidingStyle.test(style) ||
    // With a movement, it is about to fade in.
    (style.includes(';opacity:0;') && !/transform|transition|animation/.test(style)) ||
    (style.includes(';overflow:hidden;') && /;(?:height|width):[01](?:px)?;/.test(style)) ||
    (colour !== undefined && colour !== 'inherit' && colour === /;background(?:-color)?:([^;]+)/.exec(style)?.[1])
  );
}

export function isHidden({ hidden, style, class: classes = '', 'aria-hidden': ariaHidden }: Attributes): boolean {
  if ((hidden !== undefined && hidden !== 'until-found') || ariaHidden === 'true') return true;
  return (style !== undefined && hides(style)) || (hidingClass.test(classes) && !shownOnWiderScreens.test(classes));
}

/** The bare `.class` and `#id` selectors that a style sheet hides on every screen and never shows. */
export function hidingSelectors(sheet: string): Set<string> {
  const [hidden, shown] = [new Set<string>(), new Set<string>()];
  const open: string[] = [];
  for (const [, text = '', brace] of sheet.replace(/\/\*[^]*?(?:\*\/|$)/g, '').matchAll(/([^{}]*)([{}]|$)/g)) {
    if (brace === '{') {
      open.push(text);
      continue;
    }
    const selectors = open.pop()?.split(',') ?? [];
    if (hides(text)) {
      if (open.length === 0) for (const selector of selectors) hidden.add(selector.trim());
    } else if (/display|visibility|opacity/.test(text)) {
      for (const name of selectors.flatMap((selector) => selector.match(/[.#][\w-]+/g) ?? [])) shown.add(name);
    }
  }
  return hidden.difference(shown);
}
