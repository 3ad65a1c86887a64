import { dirname, join, relative, resolve, sep } from 'node:path';
import type { Rule } from 'eslint';

const source = join(import.meta.dirname, '../../apps/server/src');

/** From the top. A part may import only those below it, and one feature never imports another. */
const layers = [
  'wiring',
  'features',
  'engine/answers',
  'engine/converse',
  'engine/attachments',
  'engine/exact',
  'engine/help',
  'engine/compose',
  'engine/verify',
  'engine/retrieve',
  'engine/model',
  'engine/places',
  'engine/media',
  'engine/wikimedia',
  'engine/feeds',
  'engine/pack',
  'engine',
  'base',
];

function placeOf(file: string): { part: string; depth: number } {
  const [top = 'wiring', folder] = relative(source, dirname(file)).split(sep).filter(Boolean);
  const part = folder && top !== 'base' ? `${top}/${folder}` : top;
  return { part, depth: layers.indexOf(top === 'features' ? top : part) };
}

export const importsRunDown: Rule.RuleModule = {
  create(context) {
    const own = placeOf(context.filename);
    function check(node: Rule.Node & { value?: unknown }): void {
      if (typeof node.value !== 'string' || !node.value.startsWith('.')) return;
      const other = placeOf(resolve(dirname(context.filename), node.value));
      if (other.part === own.part || (own.depth >= 0 && other.depth > own.depth)) return;
      context.report({ node, message: `Imports run down only: ${own.part} may not import ${other.part}.` });
    }
    return {
      ':matches(ImportDeclaration, ImportExpression, ExportAllDeclaration, ExportNamedDeclaration, TSImportType) > Literal':
        check,
    };
  },
};
