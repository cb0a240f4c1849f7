import { CATALOGUE } from '../assets/catalogue';
import { inAssets } from '../paths';
import { packCoast, readSeas } from './coast';
import { packFonts } from './fonts';
import { writeManifest } from './manifest';
import { packMosques } from './mosques';
import { packPlaces } from './places';
import { packQuran } from './quran';

packFonts();
packQuran();
const { postcodeCountries } = packPlaces();
packCoast(inAssets(), readSeas());
packMosques(inAssets());
writeManifest(inAssets(), CATALOGUE, postcodeCountries);
