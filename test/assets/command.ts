// The assets command with a test's folder and catalogue, in a process of its own.
import { existsSync } from 'node:fs';
import { layout } from '../../scripts/assets/layout';
import { runAssets, type Setup } from '../../scripts/assets/run';
import { writeManifest } from '../../scripts/pack/manifest';
import { packMosques } from '../../scripts/pack/mosques';

const [given, ...args] = process.argv.slice(2);
const { root, catalogue }: Setup = JSON.parse(given);

function repack() {
  packMosques(root);
  writeManifest(
    root,
    catalogue,
    catalogue.postcodes
      .map(({ country }) => country)
      .filter(country => existsSync(layout.postcodes(root, country))),
  );
}

runAssets(args, { root, catalogue, pauseMs: 1, repack }).then(code => {
  process.exitCode = code;
});
