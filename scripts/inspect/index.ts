import { createInterface } from 'node:readline';
import { inspectNames } from './names';
import { inspectPlaces } from './places';
import { inspectTimes } from './times';

type Verb = (input: unknown) => unknown;

const VERBS = new Map<string, Verb>([
  ['times', inspectTimes],
  ['places', inspectPlaces],
  ['names', inspectNames],
]);

async function answer(verb: Verb, line: string): Promise<unknown> {
  try {
    // A null field is one left out.
    return await verb(JSON.parse(line, (_, value) => value ?? undefined));
  } catch (error) {
    return { error: (error as Error).message };
  }
}

async function answerEachLine(verb: Verb): Promise<void> {
  for await (const line of createInterface({ input: process.stdin })) {
    if (line.trim() !== '') {
      console.log(JSON.stringify(await answer(verb, line.trim())));
    }
  }
}

const verb = VERBS.get(process.argv[2]);
if (verb) {
  answerEachLine(verb);
} else {
  console.error(`Usage: npm run -s inspect -- ${[...VERBS.keys()].join('|')}`);
  console.error(
    'It reads one JSON object a line, and prints one line of JSON for each.',
  );
  process.exitCode = 2;
}
