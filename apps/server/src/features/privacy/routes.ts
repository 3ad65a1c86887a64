import { privacyNotice } from '@visual-ai-answer/contract';
import { contentOfType } from '../../base/http/replies.ts';
import type { App } from '../../base/http/app.ts';
import type { Platform } from '../../base/platform.ts';
import { thirdParties } from '../../base/settings/third-parties.ts';
import { page, pageHeaders } from '../../base/http/page-frame.ts';
import { html } from '../../base/http/html.ts';

const deletion = html`<h1>Delete your account</h1>
  <p>You can delete your Visual Ai Answer account in this browser. You do not need the app.</p>
  <ol class="steps">
    <li><a href="/app/settings">Open Settings</a>, and sign in with the account’s email address or phone number.</li>
    <li>Choose Delete account.</li>
    <li>Type DELETE to confirm.</li>
  </ol>
  <h2>What is deleted</h2>
  <p>
    Your address, history, saved answers, trips, shared links and reports are erased from the server at once, and from
    each device when it next connects. This cannot be undone. Backups that the operator made earlier last until the
    operator discards them.
  </p>
  <p><a href="/privacy">Privacy</a></p>`;

/** The two public pages that the app stores ask for. */
export function privacyRoutes(app: App, { platform: { config } }: { platform: Platform }): void {
  const notice = privacyNotice({
    thirdParties: thirdParties(config),
    operatorContact: config.OPERATOR_CONTACT ?? null,
  });
  const privacy = html`<h1>Privacy</h1>
    ${notice.map(
      ({ title, paragraphs }) =>
        html`<h2>${title}</h2>
          ${paragraphs.map((text) => html`<p>${text}</p>`)}`,
    )}
    <p><a href="/delete-account">Delete your account</a></p>`;

  for (const [path, title, main] of [
    ['/privacy', 'Privacy', privacy],
    ['/delete-account', 'Delete your account', deletion],
  ] as const) {
    app.get(
      path,
      { config: { public: true }, schema: { summary: `The page “${title}”`, replies: contentOfType('text/html') } },
      (_request, reply) => reply.headers(pageHeaders).send(page(`${title} · Visual Ai Answer`, html``, main)),
    );
  }
}
