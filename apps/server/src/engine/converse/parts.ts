import type { Attachments } from '../attachments/attachments.ts';
import type { Composer } from '../compose/composer.ts';
import type { ExactParts } from '../exact/parts.ts';
import type { AnswerModel } from '../model/answer-model.ts';
import type { Encoder } from '../model/encoder/encoder.ts';
import type { Library } from '../retrieve/library/library.ts';
import type { Retrieval } from '../retrieve/retrieval.ts';
import type { ClaimChecker } from '../verify/types.ts';

export interface AskParts extends ExactParts {
  retrieval: Retrieval;
  attachments: Pick<Attachments, 'filesOf'>;
  library: Pick<Library, 'define'>;
  model: AnswerModel;
  encoder: Encoder;
  compose: Composer;
  claims: ClaimChecker;
}
