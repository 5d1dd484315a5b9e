import type { Recipe } from '../domain/brew/recipe-schema';

export const VIEW_BOX_SIZE = 96;

/** SVG path data for each layer of a drawing, from back to front. */
interface BrewerDrawing {
  coffee: string[];
  /** Reflections and marks on top of the coffee. */
  highlights: string[];
  /** Secondary lines, such as ribs and steam. */
  details: string[];
  outlines: string[];
  /** Filled parts, such as knobs and handles. */
  solids: string[];
}

export const BREWER_DRAWINGS: Record<Recipe['method'], BrewerDrawing> = {
  pourover: {
    coffee: [
      'M28 65H64L67.5 76Q71 88 59 88H33Q21 88 24.5 76Z',
      'M46 48Q49.5 53.5 49.5 55.5A3.5 3.5 0 0 1 42.5 55.5Q42.5 53.5 46 48Z',
    ],
    highlights: ['M33 71.5L31.2 77.5Q30.2 81.5 34.5 81.8'],
    details: ['M25 15L21.5 9Q46 5 70.5 9L67 15', 'M35.5 21L41 33', 'M46 21V33', 'M56.5 21L51 33'],
    outlines: [
      'M23 15H69L55 39H37Z',
      'M66 20H71Q77 20 76 25Q74 32 59 32',
      'M27 39H65',
      'M32 39Q35 45 33 51L24.5 76Q21 88 33 88H59Q71 88 67.5 76L59 51Q57 45 60 39',
      'M59 50H67Q73 50 75 56L77 62Q79 69 72 70L66 71',
    ],
    solids: [],
  },
  aeropress: {
    coffee: ['M34 33H60V59H34Z'],
    highlights: ['M40 40H45', 'M40 46H43', 'M40 52H45'],
    details: ['M47 12V18', 'M37 71V77Q37 81.5 41.5 82'],
    outlines: [
      'M32 7H62',
      'M38 7V23M56 7V23',
      'M32 23H62',
      'M34 23V59M60 23V59',
      'M29 59H65L68 64H26Z',
      'M30 64V78Q30 88 40 88H54Q64 88 64 78V64',
      'M64 69H68A6 6 0 0 1 68 81H64',
    ],
    solids: ['M34 31H60V33H34Z'],
  },
  frenchpress: {
    coffee: ['M26 47H64V80H26Z'],
    highlights: ['M33 54V66M33 72V72.1'],
    details: [],
    outlines: [
      'M45 12V20M45 29V41',
      'M26 29Q28 20 45 20Q62 20 64 29',
      'M21 29H64V84Q64 88 60 88H30Q26 88 26 84V36Z',
      'M31 41H59',
      'M26 80H64',
      'M64 39H71Q78 39 78 46V65Q78 72 71 72H64',
    ],
    solids: ['M45 7A3 3 0 1 1 45 13A3 3 0 1 1 45 7Z'],
  },
  espresso: {
    coffee: ['M31 68H55Q54 80 43 80Q32 80 31 68Z', 'M41.9 48H44.1V69H41.9Z'],
    highlights: [],
    details: ['M25 18H25.1M31 18H31.1M55 18H55.1M61 18H61.1', 'M43 18L45 16'],
    outlines: [
      'M21 8H65Q72 8 72 15V28H14V15Q14 8 21 8Z',
      'M43 12.5A5.5 5.5 0 1 1 43 23.5A5.5 5.5 0 1 1 43 12.5Z',
      'M19 28V80M67 28V33M67 45V80',
      'M35 28V35M51 28V35',
      'M31 35H55V39Q55 46 48 46H38Q31 46 31 39Z',
      'M55 39H62',
      'M31 62H55V67Q55 80 43 80Q31 80 31 67Z',
      'M55 65H57.5A4 4 0 0 1 57.5 73H54.5',
      'M14 80H72V85Q72 88 69 88H17Q14 88 14 85Z',
    ],
    solids: ['M62 37.8L83 36.5A2.5 2.5 0 0 1 83 41.5L62 40.2Z', 'M40 46H46L45 49H41Z'],
  },
  coldbrew: {
    coffee: ['M24 42Q36 38 48 42T72 42V79Q72 88 63 88H33Q24 88 24 79Z'],
    highlights: [
      'M35 51.5L42 49.5Q44 49 44.5 51L46.5 58Q47 60 45 60.5L38 62.5Q36 63 35.5 61L33.5 54Q33 52 35 51.5Z',
      'M56 58.8L62 61.2Q64 62 63.2 64L60.8 70Q60 72 58 71.2L52 68.8Q50 68 50.8 66L53.2 60Q54 58 56 58.8Z',
      'M37 73H37.1M45 79H45.1M60 51H60.1',
    ],
    details: ['M39 12V15M48 12V15M57 12V15'],
    outlines: [
      'M32 8H64Q66 8 66 10V19H30V10Q30 8 32 8Z',
      'M33 19V23Q24 27 24 36V79Q24 88 33 88H63Q72 88 72 79V36Q72 27 63 23V19',
    ],
    solids: [],
  },
  other: {
    coffee: ['M27.3 33H61.5L57 53H33L29 35Z'],
    highlights: ['M39 38L40.5 48M51 38L49.5 48'],
    details: ['M40 65L37 83M50 65L53 83'],
    outlines: [
      'M26 22L45 13L64 22',
      'M18 22H64L57 53H33L29 35Z',
      'M33 53V59H57V53',
      'M33 59L25 88H65L57 59',
    ],
    solids: ['M43 7H47L46.5 12H43.5Z', 'M64 23H74Q78 23 78.5 28L79 46H76L74 29Q74 26 71 26H63.5Z'],
  },
};
