import { randomBytes } from 'node:crypto';
import { hasContent, type Answer } from '@visual-ai-answer/contract';
import { Refusal } from '../../base/http/refusal.ts';
import type { AnswerParts } from '../../engine/answers/answers.ts';
import { linkRows, type Link } from '../../engine/answers/share-links.ts';
import { notFound } from '../../engine/answers/admission.ts';
import { lockUser } from '../../engine/answers/changes.ts';

export function createLinks({ platform: { db, now }, answers }: AnswerParts) {
  return {
    /** An answer has one link, until that is withdrawn. */
    create(userId: string, answerId: string): Promise<Link & { title: string }> {
      return db.transaction().execute(async (trx) => {
        await lockUser(trx, userId);
        const answer = await answers.find(userId, answerId, trx);
        if (!answer) throw notFound();
        if (answer.unverified) {
          throw new Refusal(
            400,
            'unverified',
            'The server no longer has the original of this answer. Share it as text, or ask again to get a link.',
          );
        }
        if (!answer.trip && !answer.blocks.some(hasContent)) {
          throw new Refusal(400, 'empty', 'There is nothing in this answer to share yet.');
        }
        const id = randomBytes(16).toString('base64url');
        await trx
          .insertInto('shares')
          .values({ id, user_id: userId, answer_id: answerId, created_at: now().toISOString() })
          .onConflict((conflict) => conflict.columns(['user_id', 'answer_id']).doNothing())
          .execute();
        const link = await linkRows(trx, userId).where('answer_id', '=', answerId).executeTakeFirstOrThrow();
        return { ...link, title: answer.title };
      });
    },

    async list(userId: string): Promise<(Link & { title: string })[]> {
      const links = [];
      for (const link of await linkRows(db, userId).execute()) {
        const answer = await answers.find(userId, link.answerId);
        if (answer) links.push({ ...link, title: answer.title });
      }
      return links;
    },

    async withdraw(userId: string, id: string): Promise<void> {
      const owned = db.deleteFrom('shares').where('user_id', '=', userId).where('id', '=', id);
      if ((await owned.executeTakeFirst()).numDeletedRows === 0n) {
        throw new Refusal(404, 'not_found', 'There is no such link.');
      }
    },

    async open(id: string): Promise<Answer | undefined> {
      const link = await db.selectFrom('shares').selectAll().where('id', '=', id).executeTakeFirst();
      const answer = link && (await answers.find(link.user_id, link.answer_id));
      return answer?.unverified ? undefined : answer;
    },
  };
}

/** The id at the start of `written`. A link that is pasted into a sentence often takes the punctuation after it along. */
export function linkIdIn(written: string): string | undefined {
  return /^[\w-]{22}(?![a-z\d])/i.exec(written)?.[0];
}
