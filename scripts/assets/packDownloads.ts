import { writeManifest } from '../pack/manifest';
import { packMosques } from '../pack/mosques';
import { packPlaces } from '../pack/places';
import { inAssets } from '../paths';
import { CATALOGUE } from './catalogue';

/** Packs everything that a download can change. */
export function packDownloads(): void {
  const { postcodeCountries } = packPlaces();
  packMosques(inAssets());
  writeManifest(inAssets(), CATALOGUE, postcodeCountries);
}
