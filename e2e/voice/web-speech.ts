import type { Page } from '@playwright/test';

interface Recognition extends EventTarget {
  lang: string;
  interimResults: boolean;
}

interface Speech {
  listening?: Recognition;
  queue: SpeechSynthesisUtterance[];
  said: { text: string; lang: string }[];
  hear: (transcript: string, isFinal: boolean) => void;
  end: (error?: string) => void;
}
declare const speech: Speech;

/** Runs in the page. Events come in the order of the Web Speech API, and never in the task that caused them. */
function install(): void {
  const fire = (target: EventTarget, type: string, fields = {}) =>
    setTimeout(() => target.dispatchEvent(Object.assign(new Event(type), fields)));
  let guess = '';

  const state: Speech = {
    queue: [],
    said: [],
    hear(transcript, isFinal) {
      guess = isFinal ? '' : transcript;
      if (!state.listening || !(isFinal || state.listening.interimResults)) return;
      const result = Object.assign([{ transcript, confidence: 0.9 }], { isFinal });
      fire(state.listening, 'result', { resultIndex: 0, results: [result] });
    },
    end(error) {
      if (!state.listening) return;
      fire(state.listening, 'audioend');
      if (error) fire(state.listening, 'error', { error, message: '' });
      fire(state.listening, 'end');
      state.listening = undefined;
      guess = '';
    },
  };

  class SpeechRecognition extends EventTarget {
    lang = '';
    interimResults = false;
    start() {
      state.listening = this;
      fire(this, 'start');
      fire(this, 'audiostart');
    }
    stop() {
      if (guess) state.hear(guess, true);
      state.end();
    }
    abort() {
      state.end('aborted');
    }
  }
  Object.assign(window, { speech: state, SpeechRecognition, webkitSpeechRecognition: SpeechRecognition });

  speechSynthesis.speak = (utterance) => {
    state.queue.push(utterance);
    state.said.push({ text: utterance.text, lang: utterance.lang });
    fire(utterance, 'start');
  };
  speechSynthesis.cancel = () => {
    for (const utterance of state.queue.splice(0)) fire(utterance, 'error', { error: 'interrupted' });
  };
}

/** Gives the page a recogniser and a voice that the test plays, since Chromium's own need a microphone and Google. */
export async function scriptSpeech(page: Page) {
  await page.addInitScript(install);
  const listening = () => page.waitForFunction(() => speech.listening?.lang);
  return {
    language: async () => (await listening()).jsonValue(),
    /** All the words so far, as the recogniser's guess. */
    say: (words: string) => listening().then(() => page.evaluate((text) => speech.hear(text, false), words)),
    fail: (error: string) => listening().then(() => page.evaluate((code) => speech.end(code), error)),
    said: () => page.evaluate(() => speech.said),
    async finishUtterance() {
      await page.waitForFunction(() => speech.queue.shift()?.dispatchEvent(new Event('end')));
    },
  };
}
