/** All coordinates are in a square view box of this size. Vessels are centred on `CENTER_X`. */
export const VIEW_BOX_SIZE = 100;
export const CENTER_X = 50;
export const TABLE_Y = 93;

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
  /** Half the width of the drink's surface, at `fullY`. */
  surfaceRadius: number;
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
