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
      'M28.2 67H63.8L67 77Q70 88 59 88H33Q22 88 25 77Z',
      'M46 49Q49.5 54 49.5 56A3.5 3.5 0 0 1 42.5 56Q42.5 54 46 49Z',
    ],
    highlights: ['M33 73L31.5 78Q30.7 81.5 34 82'],
    details: ['M26 15L23 8H69L66 15', 'M36 21L41 33', 'M46 21V33', 'M56 21L51 33'],
    outlines: [
      'M23 15H69L55 39H37Z',
      'M66 20H71Q77 20 76 25Q74 32 59 32',
      'M28 39H64',
      'M31 44H60Q57.5 48 59 52L67 77Q70 88 59 88H33Q22 88 25 77L33 52Q34.5 48 31 44Z',
      'M60 54H70Q75 54 76.5 59L80 71',
    ],
    solids: [],
  },
  aeropress: {
    coffee: ['M34 38H62V58H34Z'],
    highlights: ['M41 44H45', 'M41 51H45'],
    details: ['M48 13V20', 'M36 71V77Q36 82 40 83'],
    outlines: [
      'M32 7H64',
      'M38 7V33M58 7V33',
      'M34 58V26H62V58',
      'M25 58H71',
      'M29 64H67V78Q67 89 56 89H40Q29 89 29 78Z',
      'M67 69H71A6.5 6.5 0 0 1 71 82H66.5',
    ],
    solids: ['M35 34H61V38H35Z', 'M36 58H60V63H36Z'],
  },
  frenchpress: {
    coffee: ['M25 48H63V82H25Z'],
    highlights: ['M32 55V68'],
    details: [],
    outlines: [
      'M44 12V19M44 28V42',
      'M25 28Q27 19 44 19Q61 19 63 28',
      'M20 28H63V80Q63 84 59 84H29Q25 84 25 80V35Z',
      'M30 42H58',
      'M25 76H63',
      'M63 38H72Q78 38 78 44V64Q78 70 72 70H63',
      'M31 84L29 89M57 84L59 89',
    ],
    solids: ['M44 6A3.5 3.5 0 1 1 44 13A3.5 3.5 0 1 1 44 6Z'],
  },
  espresso: {
    coffee: ['M31 67H53Q52 79 42 79Q32 79 31 67Z', 'M41 48H43V67H41Z'],
    highlights: [],
    details: ['M42 20H43M51 20H52M60 20H61'],
    outlines: [
      'M19 11H67Q72 11 72 16V29H14V16Q14 11 19 11Z',
      'M27 16A4 4 0 1 1 27 24A4 4 0 1 1 27 16Z',
      'M19 29V79M67 29V37M67 43V79',
      'M33 29V35M51 29V35',
      'M30 35H54V40Q54 46 48 46H36Q30 46 30 40Z',
      'M54 39H62',
      'M31 61H53V66Q53 79 42 79Q31 79 31 66Z',
      'M53 64H56A4 4 0 0 1 56 72H52.5',
      'M14 79H72V85Q72 88 69 88H17Q14 88 14 85Z',
    ],
    solids: ['M62 38L83 37A2.5 2.5 0 0 1 83 42L62 40.5Z', 'M39 46H45L44 49H40Z'],
  },
  coldbrew: {
    coffee: ['M24 42Q36 38 48 42T72 42V79Q72 88 63 88H33Q24 88 24 79Z'],
    highlights: [
      'M33 52L44 49L47 60L36 63Z',
      'M54 58L64 62L60 72L50 68Z',
      'M38 75H38.1M46 80H46.1',
    ],
    details: ['M39 12V15M48 12V15M57 12V15'],
    outlines: [
      'M32 8H64Q66 8 66 10V19H30V10Q30 8 32 8Z',
      'M33 19V23Q24 27 24 36V79Q24 88 33 88H63Q72 88 72 79V36Q72 27 63 23V19',
    ],
    solids: [],
  },
  other: {
    coffee: ['M28.5 33H61.5L57 53H33Z'],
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
