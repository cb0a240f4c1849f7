import { packDownloads } from '../assets/packDownloads';
import { inAssets } from '../paths';
import { packCoast, readSeas } from './coast';
import { packFonts } from './fonts';
import { packQuran } from './quran';

packFonts();
packQuran();
packCoast(inAssets(), readSeas());
packDownloads();
