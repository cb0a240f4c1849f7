import { inAssets } from '../paths';
import { CATALOGUE } from './catalogue';
import { runAssets } from './run';

runAssets(process.argv.slice(2), {
  root: inAssets(),
  catalogue: CATALOGUE,
  pauseMs: 2000,
  repack: (): Promise<unknown> => import('../pack/index'),
}).then(code => {
  process.exitCode = code;
});
