import { createHash } from 'node:crypto';
import { existsSync, mkdirSync, readdirSync, renameSync, rmSync, statSync } from 'node:fs';
import { join } from 'node:path';
import type { LlamaContextSequence, Token } from 'node-llama-cpp';

/** A skill's file is 10 to 40 MB, and that of the answers' instructions with their tools about 250. */
const MOST_BYTES = 1e9;

/**
 * Keeps the model's reading of each system prompt on disk, so that it is read once and not again after every other
 * kind of prompt or a restart. It and its examples are fixed texts: nothing of a user's is written.
 */
export function savedPrompts(folder: string, modelPath: string, sequence: LlamaContextSequence) {
  const { size, mtimeMs } = statSync(modelPath);
  const origin = [modelPath, size, mtimeMs, sequence.model.llama.llamaCppRelease.release, sequence.model.llama.gpu];
  const fileOf = (tokens: Token[]) =>
    join(
      folder,
      createHash('sha256')
        .update(JSON.stringify([origin, tokens]))
        .digest('hex'),
    );

  function dropOldest(): void {
    const files = readdirSync(folder).map((name) => join(folder, name));
    files.sort((a, b) => statSync(b).mtimeMs - statSync(a).mtimeMs);
    let bytes = 0;
    for (const file of files) if ((bytes += statSync(file).size) > MOST_BYTES) rmSync(file);
  }

  return {
    /** Puts the saved reading of these tokens, if there is one, in place of what the model holds. */
    async restore(tokens: Token[]): Promise<void> {
      const file = fileOf(tokens);
      if (!existsSync(file)) return;
      await sequence.clearHistory();
      await sequence.loadStateFromFile(file, { acceptRisk: true }).catch(() => rmSync(file, { force: true }));
    },

    /** Saves what the model holds. On a full disk the prompt is simply read again next time. */
    async save(): Promise<void> {
      const file = fileOf(sequence.contextTokens);
      const draft = `${file}.${process.pid}`;
      try {
        mkdirSync(folder, { recursive: true });
        await sequence.saveStateToFile(draft);
        renameSync(draft, file);
        dropOldest();
      } catch {
        rmSync(draft, { force: true });
      }
    },
  };
}
