import { packDownloads } from '../assets/packDownloads';
import { inAssets } from '../paths';
import { packCoast, readSeas } from './coast';
import { packCountries } from './countries';
import { packFonts } from './fonts';
import { packLicences } from './licences';
import { packQuran } from './quran';

packFonts();
packQuran();
packCountries();
packLicences();
packCoast(inAssets(), readSeas());
packDownloads();
