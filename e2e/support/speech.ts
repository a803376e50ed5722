import type { Page } from '@playwright/test';

export type Spoken = { text: string; lang: string; rate: number };

export type VoiceOptions = {
  /** How long each line takes to say. */
  lineMs?: number;
  /** Holds the voices back until `deliverVoices`. */
  late?: boolean;
  /** The tags whose voices report an error in place of speaking. */
  failing?: string[];
};

type StandIn = { heard: (Spoken & { voice: string })[]; waiting(): string[]; deliver(): void };
declare const speechStandIn: StandIn;

/** Gives the page a stand-in speech engine with a voice for each tag, named like "Voice 1 en-GB". Call it before `goto`. */
export async function installVoices(page: Page, tags: string[], options: VoiceOptions = {}): Promise<void> {
  await page.addInitScript(
    ({ tags, lineMs = 50, late = false, failing = [] }) => {
      const voices = tags.map((lang, index) => {
        const name = `Voice ${index + 1} ${lang}`;
        return { name, voiceURI: name, lang, localService: true, default: index === 0 };
      });
      class Utterance extends EventTarget {
        lang = '';
        rate = 1;
        voice: (typeof voices)[number] | null = null;
        constructor(public text = '') {
          super();
        }
      }
      const fire = (target: EventTarget, type: string, details = {}) => {
        const event = Object.assign(new Event(type), details);
        target.dispatchEvent(event);
        Reflect.get(target, `on${type}`)?.(event);
      };

      const heard: StandIn['heard'] = [];
      let queue: Utterance[] = [];
      let timer: ReturnType<typeof setTimeout>;
      const startNext = () => {
        const [line] = queue;
        if (!line) return;
        const voice = line.voice ?? voices[0];
        const fails = !voice || failing.includes(voice.lang);
        if (!fails) {
          heard.push({ text: line.text, lang: voice.lang, rate: line.rate, voice: voice.name });
          queueMicrotask(() => fire(line, 'start'));
        }
        timer = setTimeout(
          () => {
            queue.shift();
            startNext();
            fire(line, fails ? 'error' : 'end', fails ? { error: 'synthesis-failed' } : {});
          },
          fails ? 0 : lineMs,
        );
      };

      const engine = Object.assign(new EventTarget(), {
        getVoices: () => (late ? [] : [...voices]),
        speak(line: Utterance) {
          if (queue.push(line) === 1) startNext();
        },
        cancel() {
          clearTimeout(timer);
          for (const line of queue) setTimeout(() => fire(line, 'error', { error: 'interrupted' }));
          queue = [];
        },
      });
      const standIn: StandIn = {
        heard,
        waiting: () => queue.map((line) => line.text),
        deliver() {
          late = false;
          fire(engine, 'voiceschanged');
        },
      };
      Object.defineProperty(window, 'speechSynthesis', { value: engine });
      Object.assign(window, { SpeechSynthesisUtterance: Utterance, speechStandIn: standIn });
    },
    { tags, ...options },
  );
}

/** Every line that has begun since the page loaded, with the language of the voice that said it. */
export function spoken(page: Page): Promise<Spoken[]> {
  return page.evaluate(() => speechStandIn.heard.map(({ text, lang, rate }) => ({ text, lang, rate })));
}

export function lastVoice(page: Page): Promise<string | undefined> {
  return page.evaluate(() => speechStandIn.heard.at(-1)?.voice);
}

/** The line being said, and those queued behind it. */
export function stillToSay(page: Page): Promise<string[]> {
  return page.evaluate(() => speechStandIn.waiting());
}

export function deliverVoices(page: Page): Promise<void> {
  return page.evaluate(() => speechStandIn.deliver());
}
