import type { Catalogue } from './catalogue';
import { checkRelease } from './check';
import { publisherSource } from './download';
import { mosqueJob } from './mosqueJob';
import { type Options, parseOptions, USAGE } from './options';
import { postcodeJob } from './postcodeJob';
import { recitationJob, voiceJob } from './recordingJobs';
import { reasonOf, say } from './report';
import { folderSource, type Job, NotInFolder, type Source } from './source';

export interface Setup {
  /** The assets folder. */
  root: string;
  catalogue: Catalogue;
  /** The shortest wait before a request is repeated. */
  pauseMs: number;
  repack(): void;
}

const jobsFor = ({ root, catalogue }: Setup, { countries }: Options): Job[] =>
  countries?.map(country =>
    mosqueJob(root, country, catalogue.overpassUrl),
  ) ?? [
    ...catalogue.voices.map(voice => voiceJob(root, voice)),
    ...catalogue.recitations.map(recitation => recitationJob(root, recitation)),
    ...catalogue.postcodes.map(({ country, url }) =>
      postcodeJob(root, country, url),
    ),
  ];

/** One at a time, as the publishers ask. Resolves to the labels of those that failed. */
async function runJobs(jobs: Job[], source: Source): Promise<string[]> {
  const failed: string[] = [];
  for (const [at, { label, run }] of jobs.entries()) {
    say(`[${at + 1}/${jobs.length}] ${label}`);
    try {
      say(`  ${await run(source)}`);
    } catch (error) {
      if (error instanceof NotInFolder) {
        say(`  skipped: ${error.message}`);
      } else {
        say(`  failed: ${reasonOf(error)}`);
        failed.push(label);
      }
    }
  }
  return failed;
}

/** Resolves to the exit code. */
export async function runAssets(args: string[], setup: Setup): Promise<number> {
  let options: Options;
  try {
    options = parseOptions(args);
  } catch (error) {
    console.error(`${reasonOf(error)}\n\n${USAGE}`);
    return 2;
  }
  if (options.check) {
    return checkRelease(setup.root, setup.catalogue) ? 0 : 1;
  }

  const failed = await runJobs(
    jobsFor(setup, options),
    options.folder === undefined
      ? publisherSource(setup.pauseMs)
      : folderSource(options.folder),
  );
  say('Packing');
  setup.repack();
  if (failed.length === 0) {
    return 0;
  }
  console.error(
    `Failed: ${failed.join(', ')}. Another run tries only what is missing.`,
  );
  return options.keepGoing ? 0 : 1;
}
