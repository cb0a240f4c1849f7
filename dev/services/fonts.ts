import latinExtended from '@fontsource-variable/inter/files/inter-latin-ext-wght-normal.woff2?url';
import latin from '@fontsource-variable/inter/files/inter-latin-wght-normal.woff2?url';
import icons from '@react-native-vector-icons/material-design-icons/fonts/MaterialDesignIcons.ttf?url';
import { FACES } from '../../libs/common/constants/appearance';

/** A name in react-native-web's system font stack. Inter answers to it, to look like a phone. */
const SYSTEM = 'BlinkMacSystemFont';

const face = (family: string, url: string, weight: string = '400'): FontFace =>
  new FontFace(family, `url(${url})`, { weight });

const faces = [
  face(SYSTEM, latinExtended, '100 900'),
  face(SYSTEM, latin, '100 900'),
  face('MaterialDesignIcons', icons),
  ...Object.values(FACES).map(name => face(name, `/fonts/${name}.ttf`)),
];
faces.forEach(each => document.fonts.add(each));

export async function isFontLoaded(name: string): Promise<boolean> {
  const loading = faces.find(({ family }) => family === name)?.load();
  return Boolean(await loading?.catch(() => undefined));
}
