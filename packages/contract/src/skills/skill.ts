import type { Preferences } from '../preferences.ts';

export interface SkillOption {
  label: string;
  /** Each choice with what the model is told for it. The first is the default. */
  choices: Record<string, string>;
}

/** All that the app and the server know of a writing skill. */
export interface Skill {
  label: string;
  /** Its place in the row of chips. Without one it comes last. */
  position?: number;
  /** The line under the title. */
  purpose: string;
  placeholder: string;
  resultTitle: string;
  options?: Record<string, SkillOption>;
  /** It takes a `targetLang`. */
  translates?: boolean;
  /** It takes files and links as well as text. */
  reads?: boolean;
  /** What the model is told of "About me". */
  personal?: (keyof Preferences)[];
  /** Changes to a result that are offered with one tap. */
  refinements?: string[];
  /** How the result is shown. */
  view: 'plain' | 'markdown' | 'edits' | 'ideas';
  /** Who the model is, and the rules that hold for every request. */
  role: string;
  /** What to do with this text. `language` is the English name of the target language. */
  task: (language: string) => string;
  /** A worked example, which keeps small models to the task. */
  example?: { text: string; result: string };
  temperature: number;
  /**
   * The longest result in tokens. Or the result follows the text from start to end, so that a long text is taken in
   * parts: `line by line` must keep every line, and `freely` may join or drop some.
   */
  size: number | 'line by line' | 'freely';
}
