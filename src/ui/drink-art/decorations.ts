import type { Art } from '../../domain/drinks/drink-schema';

/** The point of a vessel that is the origin of a decoration's coordinates. */
export type Anchor = 'surface' | 'rim' | 'leftRim' | 'table';

interface Shape {
  path: string;
  fill?: string;
  /** Defaults to the drawing's outline colour. */
  stroke?: string;
  /** Relative to the outline's width. */
  strokeScale?: number;
  opacity?: number;
}

const FOAM = '#FFF9EC';
const CREMA = '#C88647';
const COCOA = '#8A5230';
const WHITE = '#FFFFFF';

/** For cream-coloured shapes, whose edge the dark theme's pale outline would not show. */
const DARK_OUTLINE = '#2A1B12';

function createCitrusSlice(peelColor: string, fleshColor: string): Shape[] {
  return [
    { path: 'M-9-3a11 11 0 0 0 22 0a11 11 0 0 0-22 0Z', fill: peelColor, strokeScale: 0.8 },
    {
      path: 'M-5.5-3a7.5 7.5 0 0 0 15 0a7.5 7.5 0 0 0-15 0ZM-5-5L9-1M0-10L4 4M7-8L-3 2',
      fill: fleshColor,
      stroke: FOAM,
      strokeScale: 0.55,
    },
  ];
}

export const DECORATIONS: Record<Art['decorations'][number], { anchor: Anchor; shapes: Shape[] }> =
  {
    steam: {
      anchor: 'rim',
      shapes: [
        {
          path: 'M-10-12c-4-4 4-5 0-9M0-13c-5-5 5-7 0-12M10-12c-4-4 4-5 0-9',
          opacity: 0.4,
          strokeScale: 0.9,
        },
      ],
    },
    ice: {
      anchor: 'surface',
      shapes: [
        {
          path:
            'M-14 1l9-3q2.5-.8 3.3 1.7l3 9q.8 2.5-1.7 3.3l-9 3q-2.5 .8-3.3-1.7l-3-9q-.8-2.5 1.7-3.3Z' +
            'M3 15l8 3.5q2.3 1 1.3 3.3l-3.5 8q-1 2.3-3.3 1.3l-8-3.5q-2.3-1-1.3-3.3l3.5-8q1-2.3 3.3-1.3Z' +
            'M-9 32l8-1.5q2.5-.5 3 2l1.5 8q.5 2.5-2 3l-8 1.5q-2.5 .5-3-2l-1.5-8q-.5-2.5 2-3Z',
          fill: '#FFFFFF66',
          stroke: '#B5D8E3',
          strokeScale: 0.6,
        },
      ],
    },
    bubbles: {
      anchor: 'table',
      shapes: [
        {
          path: 'M8-16h.1M-4-19h.1M11-25h.1M3-28h.1M-6-34h.1M10-38h.1M1-44h.1',
          stroke: WHITE,
          strokeScale: 1.2,
          opacity: 0.7,
        },
      ],
    },
    straw: {
      anchor: 'surface',
      shapes: [
        {
          path: 'M6 0L11.5-22L26-26L27-22L15-18.5L10.5 .5Q8 2 6 0Z',
          fill: '#E58A68',
          strokeScale: 0.75,
        },
      ],
    },
    bombilla: {
      anchor: 'surface',
      shapes: [
        {
          path: 'M3 0L13-23L21-28L22.5-25.5L16-21L7 1Q5 2 3 0Z',
          fill: '#B9BEC0',
          strokeScale: 0.75,
        },
      ],
    },
    heart: {
      anchor: 'surface',
      shapes: [{ path: 'M0 4C-17-1-8-6 0-2C8-6 17-1 0 4Z', fill: FOAM, stroke: 'none' }],
    },
    tulip: {
      anchor: 'surface',
      shapes: [
        {
          path: 'M0 4.8C-14 4.5-19 0-13-2.5C-12 1-6 2 0 2.8C6 2 12 1 13-2.5C19 0 14 4.5 0 4.8ZM0 1.4C-15-1-8-6 0-2.8C8-6 15-1 0 1.4Z',
          fill: FOAM,
          stroke: 'none',
        },
      ],
    },
    dusting: {
      anchor: 'surface',
      shapes: [
        {
          path: 'M-12 0h.6M-8-2h.6M-6 2h.6M-3-.5h.6M0-3h.6M1 2.5h.6M3-.5h.6M7-2h.6M7 2h.6M12 0h.6',
          stroke: COCOA,
          strokeScale: 0.75,
        },
      ],
    },
    whippedCream: {
      anchor: 'surface',
      shapes: [
        {
          path: 'M-17 1C-21-5-16-9-12-9C-14-15-8-17-5-17C-2-19 0-21 0-25C6-23 8-19 7-16C12-15 14-12 12-9C18-8 21-3 17 1C10 6-10 6-17 1Z',
          fill: FOAM,
          stroke: DARK_OUTLINE,
          strokeScale: 0.85,
        },
        { path: 'M-10-7Q0-3 10-8M-4-14Q1-12 5-15', stroke: CREMA, strokeScale: 0.7 },
      ],
    },
    scoop: {
      anchor: 'surface',
      shapes: [
        {
          path: 'M-17-3C-19-29 19-29 17-3C22-1 18 4 13 3C10 7 4 5 2 4C-2 7-8 6-10 3C-16 5-22 0-17-3Z',
          fill: '#FBEBC0',
          stroke: DARK_OUTLINE,
          strokeScale: 0.85,
        },
        {
          path: 'M-10-18Q0-25 11-17Q13-9 9-9Q7-9 6-13Q4-15 3-7Q0-2-2-7Q-2-15-5-13Q-11-9-10-18Z',
          fill: '#6E3A1B',
          stroke: 'none',
        },
      ],
    },
    lemon: { anchor: 'leftRim', shapes: createCitrusSlice('#F2C932', '#F8E27D') },
    orange: { anchor: 'leftRim', shapes: createCitrusSlice('#EE8A2B', '#F7AE55') },
    leaves: {
      anchor: 'leftRim',
      shapes: [
        {
          path: 'M6 1C-3 4-10-1-12-8C-3-10 4-7 6 1C0-6 2-14 8-18C14-12 13-4 6 1Z',
          fill: '#6FA55C',
          strokeScale: 0.75,
        },
        { path: 'M3-.5L-6-5M6.5-3L7.5-12', stroke: '#D3E3A8', strokeScale: 0.5 },
      ],
    },
    flower: {
      anchor: 'leftRim',
      shapes: [
        {
          path: 'M1-5C-4-17 10-17 5-5C13-16 20-3 7-1.5C20 0 13 13 5 2C10 14-4 14 1 2C-7 13-14 0-1-1.5C-14-3-7-16 1-5Z',
          fill: FOAM,
          stroke: DARK_OUTLINE,
          strokeScale: 0.65,
        },
        {
          path: 'M-1-1.5a4 4 0 0 0 8 0a4 4 0 0 0-8 0Z',
          fill: '#F0B429',
          stroke: DARK_OUTLINE,
          strokeScale: 0.55,
        },
      ],
    },
    cinnamon: {
      anchor: 'surface',
      shapes: [
        {
          path: 'M11 1L21-20Q24-21 26.5-17.5L17 2Q14 3.5 11 1ZM23.5-18L15 0',
          fill: '#B56B38',
          strokeScale: 0.65,
        },
      ],
    },
    teaTag: {
      anchor: 'rim',
      shapes: [
        { path: 'M4 1Q10 2 10 9V22', stroke: FOAM, strokeScale: 0.55 },
        { path: 'M10 21L15.5 25V36H4.5V25Z', fill: FOAM, stroke: DARK_OUTLINE, strokeScale: 0.65 },
        { path: 'M7.5 33Q7 27 12.5 27Q13 33 7.5 33Z', fill: '#6FA55C', stroke: 'none' },
      ],
    },
    beans: {
      anchor: 'table',
      shapes: [
        {
          path: 'M-45-2a6 4.2-35 0 0 10-7a6 4.2-35 0 0-10 7ZM-36-1a6 4.2 15 0 0 11.5 3a6 4.2 15 0 0-11.5-3Z',
          fill: COCOA,
          strokeScale: 0.7,
        },
        { path: 'M-43-3.5q4-1 6-4M-33.5-.4q3 2 6.5 1.8', stroke: '#EDD2A8', strokeScale: 0.5 },
      ],
    },
  };
