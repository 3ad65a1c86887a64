// @ts-check
// Inside node_modules, Node neither strips types nor links workspaces. These hooks do both for this package.
import { readFileSync } from 'node:fs';
import { registerHooks, stripTypeScriptTypes } from 'node:module';

const root = new URL('..', import.meta.url).href;
const parentURL = `${root}packages/contract/package.json`;

registerHooks({
  resolve: (specifier, context, next) =>
    next(specifier, specifier.startsWith('@visual-ai-answer/contract') ? { ...context, parentURL } : context),
  load(url, context, next) {
    if (!url.startsWith(root) || !url.endsWith('.ts')) return next(url, context);
    return { format: 'module', source: stripTypeScriptTypes(readFileSync(new URL(url), 'utf8')), shortCircuit: true };
  },
});
