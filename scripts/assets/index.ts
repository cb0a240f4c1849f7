import { inAssets } from '../paths';
import { CATALOGUE } from './catalogue';
import { packDownloads } from './packDownloads';
import { runAssets } from './run';

runAssets(process.argv.slice(2), {
  root: inAssets(),
  catalogue: CATALOGUE,
  pauseMs: 2000,
  repack: packDownloads,
}).then(code => {
  process.exitCode = code;
});
