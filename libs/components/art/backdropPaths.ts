import type { Background } from '../../common/constants/appearance';
import { starPath } from './starPath';

export const CANVAS = { width: 400, height: 860 };

/** Layers of one ink. Where they overlap they deepen, but never past the ink itself. */
export interface Layer {
  path: string;
  opacity: number;
  outlined?: boolean;
}

const times = (count: number, draw: (index: number) => string): string =>
  Array.from({ length: count }, (_, index) => draw(index)).join('');

const arch = (x: number, base: number, half: number, height: number): string =>
  `M${x - half} ${base}V${base - height + half * 1.4}` +
  `c0 ${-half * 0.7} ${half * 0.55} ${-half} ${half} ${-half * 1.4}` +
  `c${half * 0.45} ${half * 0.4} ${half} ${half * 0.7} ${half} ${
    half * 1.4
  }V${base}Z`;

const dune = (y: number, lean: number): string =>
  `M0 ${y}C110 ${y - 70 * lean} 190 ${y - 40 * lean} 250 ${y}` +
  `S350 ${y + 40 * lean} 400 ${y + 10 * lean}V860H0Z`;

const arcade = (half: number, height: number): string =>
  times(20, i =>
    arch(50 + (i % 4) * 100, 168 + Math.floor(i / 4) * 173, half, height),
  );

const lattice = (radius: number): string =>
  times(66, i => starPath((i % 6) * 80, 30 + Math.floor(i / 6) * 80, radius));

export const BACKDROP_LAYERS: Record<Background, () => Layer[]> = {
  lattice: () => [
    { path: lattice(40), opacity: 1, outlined: true },
    { path: lattice(22), opacity: 0.7 },
  ],
  dunes: () =>
    [70, 220, 380, 540, 700].map((y, index) => ({
      path: dune(y, index % 2 === 0 ? 1 : -1),
      opacity: 0.38,
    })),
  arches: () => [
    { path: arcade(44, 160), opacity: 1, outlined: true },
    { path: arcade(34, 144), opacity: 0.6 },
  ],
  stars: () => [
    { path: 'M330 20a52 52 0 1 0 46 76a42 42 0 1 1-46-76Z', opacity: 1 },
    {
      // Steps of the golden ratio scatter evenly, with no visible rows.
      path: times(72, i =>
        starPath(((i * 0.618034) % 1) * 400, i * 12, 3 + ((i * 7) % 5) * 2.5),
      ),
      opacity: 1,
    },
  ],
};
