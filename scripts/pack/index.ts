import { CATALOGUE } from '../assets/catalogue';
import { inAssets } from '../paths';
import { packFonts } from './fonts';
import { writeManifest } from './manifest';
import { packPlaces } from './places';
import { packQuran } from './quran';

packFonts();
packQuran();
const { postcodeCountries } = packPlaces();
writeManifest(inAssets(), CATALOGUE, postcodeCountries);
