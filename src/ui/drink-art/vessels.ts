import type { Art } from '../../domain/drinks/drink-schema';

/** All coordinates are in a square view box of this size. Vessels are centred on `CENTER_X`. */
export const VIEW_BOX_SIZE = 100;
export const CENTER_X = 50;

/** Height over width of a horizontal circle, as seen from slightly above. */
export const PERSPECTIVE = 0.26;

export interface Vessel {
  /** The silhouette, which also clips the layers. It is left open where `rim` closes it. */
  body: string;
  /** The opening. A closed container has none. */
  rim?: { y: number; radius: number };
  /** The y coordinates of the full and the empty level, at the vessel's sides. */
  fullY: number;
  emptyY: number;
  /** level = share ** levelExponent: 1 for a cylinder, less for a vessel with a narrow base. */
  levelExponent: number;
  /** The centre line of a reflection on the left wall. */
  highlight: string;
  /** The centre line of the handle. */
  handle?: string;
  /** A saucer, foot or stem, painted behind the body. */
  base?: string;
  /** A lid, label or wrapper, painted over the body. */
  overlay?: string;
}

const WIDE_SAUCER = 'M8 83a42 10 0 0 0 84 0a42 8 0 0 0-84 0ZM32 84q18 8 36 0';

export const VESSELS: Record<Art['vessel'], Vessel> = {
  demitasse: {
    body: 'M27 46C27 71 34 84 50 84S73 71 73 46',
    rim: { y: 46, radius: 23 },
    fullY: 46,
    emptyY: 74,
    levelExponent: 0.8,
    highlight: 'M35 59Q36 68 40 73',
    handle: 'M70 55C88 48 88 72 66 73',
    base: 'M16 84a34 9 0 0 0 68 0a34 7 0 0 0-68 0ZM37 85q13 6 26 0',
  },
  cup: {
    body: 'M18 37C18 68 30 84 50 84S82 68 82 37',
    rim: { y: 37, radius: 32 },
    fullY: 38,
    emptyY: 72,
    levelExponent: 0.75,
    highlight: 'M27 53Q29 65 35 71',
    handle: 'M79 47C98 40 99 67 72 69',
    base: WIDE_SAUCER,
  },
  teacup: {
    body: 'M17 42C23 52 20 84 50 84S77 52 83 42',
    rim: { y: 42, radius: 33 },
    fullY: 42,
    emptyY: 72,
    levelExponent: 0.75,
    highlight: 'M30 57Q32 68 38 73',
    handle: 'M77 55C92 42 102 64 71 72',
    base: WIDE_SAUCER,
  },
  mug: {
    body: 'M24 33V79C24 89 35 93 50 93S76 89 76 79V33',
    rim: { y: 33, radius: 26 },
    fullY: 34,
    emptyY: 82,
    levelExponent: 0.95,
    highlight: 'M33 48V74',
    handle: 'M74 46C97 38 97 78 74 74',
  },
  bowl: {
    body: 'M15 42C15 71 28 87 50 87S85 71 85 42',
    rim: { y: 42, radius: 35 },
    fullY: 42,
    emptyY: 74,
    levelExponent: 0.75,
    highlight: 'M25 58Q27 69 34 74',
    base: 'M36 82V90Q50 96 64 90V82Z',
  },
  gourd: {
    body: 'M32 36C33 45 22 50 22 66C22 81 35 89 50 89S78 81 78 66C78 50 67 45 68 36',
    rim: { y: 36, radius: 19 },
    fullY: 36,
    emptyY: 80,
    levelExponent: 1,
    highlight: 'M33 57Q29 66 34 75',
    base: 'M38 84L35 91Q50 97 65 91L62 84Z',
  },
  carafe: {
    body: 'M31 27L35 39C29 52 21 64 21 78C21 90 35 93 50 93S79 90 79 78C79 64 71 52 65 39L69 27',
    rim: { y: 27, radius: 19 },
    fullY: 54,
    emptyY: 84,
    levelExponent: 1,
    highlight: 'M33 66Q29 75 31 81',
    handle: 'M66 40C88 32 96 56 77 68',
  },
  coupe: {
    body: 'M20 37C20 60 33 72 50 72S80 60 80 37',
    rim: { y: 37, radius: 30 },
    fullY: 41,
    emptyY: 61,
    levelExponent: 0.7,
    highlight: 'M30 53Q32 59 37 62',
    base: 'M46 70Q49 80 45 85Q32 87 32 90C32 95 68 95 68 90Q68 87 55 85Q51 80 54 70Z',
  },
  smallGlass: {
    body: 'M26 39L32 87C33 95 67 95 68 87L74 39',
    rim: { y: 39, radius: 24 },
    fullY: 44,
    emptyY: 83,
    levelExponent: 0.9,
    highlight: 'M36 57L38.500 79',
  },
  tumbler: {
    body: 'M23 30L26 85C26.500 96 73.500 96 74 85L77 30',
    rim: { y: 30, radius: 27 },
    fullY: 36,
    emptyY: 82,
    levelExponent: 1,
    highlight: 'M32 50L33.500 79',
  },
  tallGlass: {
    body: 'M27 24L32 88C32.500 96 67.500 96 68 88L73 24',
    rim: { y: 24, radius: 23 },
    fullY: 29,
    emptyY: 84,
    levelExponent: 0.9,
    highlight: 'M36 43L39 80',
  },
  can: {
    body: 'M33 17L29 26V84L33 91Q50 96 67 91L71 84V26L67 17',
    fullY: 10,
    emptyY: 88,
    levelExponent: 1,
    highlight: 'M37 40V73',
    overlay:
      'M33 17L29 26V30Q50 38 71 30V26L67 17ZM29 79V84L33 91Q50 96 67 91L71 84V79Q50 87 29 79Z' +
      'M33 17a17 4.500 0 0 0 34 0a17 4.500 0 0 0-34 0Z',
  },
  bottle: {
    body: 'M43 14C43 32 32 36 32 50V86C32 96 68 96 68 86V50C68 36 57 32 57 14',
    fullY: 28,
    emptyY: 86,
    levelExponent: 1,
    highlight: 'M40 52V80',
    overlay: 'M42 7H58L59 15Q50 18 41 15Z',
  },
  bar: {
    body: 'M29 12H71V90H29Z',
    fullY: 0,
    emptyY: 90,
    levelExponent: 1,
    highlight: 'M36 19V25M57 19V25M36 37V43',
    overlay: 'M26 58L74 46V92H26ZM50 12V52M29 30H71M29 47H70',
  },
  tablet: {
    body: 'M25 59L55 29A15 15 0 0 1 77 51L47 81A15 15 0 0 1 25 59Z',
    fullY: 0,
    emptyY: 90,
    levelExponent: 1,
    highlight: 'M52 42L60 34',
    overlay: 'M40 44L62 66L47 81A15 15 0 0 1 25 59Z',
  },
};
