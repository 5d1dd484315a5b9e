import type { Art } from '../../domain/drinks/drink-schema';

type Ingredient = Art['layers'][number]['ingredient'];

interface IngredientStyle {
  label: string;
  color: string;
  /** The colour seen from above when this is the top layer. For espresso it is the crema. */
  surfaceColor: string;
}

/** These depict the drinks themselves, so they are the same in both themes. */
export const INGREDIENTS: Record<Ingredient, IngredientStyle> = {
  espresso: { label: 'Espresso', color: '#542C16', surfaceColor: '#CF9150' },
  decafEspresso: { label: 'Decaf espresso', color: '#7A4A2D', surfaceColor: '#D6A169' },
  coffee: { label: 'Brewed coffee', color: '#6E3A1B', surfaceColor: '#975A2E' },
  decafCoffee: { label: 'Decaf coffee', color: '#8E5630', surfaceColor: '#B27A4B' },
  coldBrew: { label: 'Cold brew', color: '#5A2B14', surfaceColor: '#8A4C25' },
  coffeeFoam: { label: 'Coffee foam', color: '#D3A672', surfaceColor: '#E6C499' },
  water: { label: 'Water', color: '#CBDDDC', surfaceColor: '#DDEFF2' },
  tonic: { label: 'Tonic water', color: '#E9DFAE', surfaceColor: '#F4EECD' },
  milk: { label: 'Milk', color: '#F5E4C8', surfaceColor: '#FBF1DF' },
  steamedMilk: { label: 'Steamed milk', color: '#EDD2A8', surfaceColor: '#F7E7CB' },
  foam: { label: 'Milk foam', color: '#FFF7E8', surfaceColor: '#FFFBF2' },
  cream: { label: 'Whipped cream', color: '#FFF4DE', surfaceColor: '#FFF9EC' },
  iceCream: { label: 'Vanilla ice cream', color: '#FBEBC0', surfaceColor: '#C98F55' },
  condensedMilk: { label: 'Condensed milk', color: '#F6DFA4', surfaceColor: '#FAECC5' },
  goldenMilk: { label: 'Spiced milk', color: '#F2BC45', surfaceColor: '#F8D783' },
  chocolate: { label: 'Chocolate', color: '#83452F', surfaceColor: '#A5664B' },
  chocolateMilk: { label: 'Chocolate milk', color: '#9A5E42', surfaceColor: '#BC8665' },
  caramel: { label: 'Caramel', color: '#CE802B', surfaceColor: '#E2A455' },
  honey: { label: 'Honey', color: '#DC9420', surfaceColor: '#F0BE5A' },
  blackTea: { label: 'Black tea', color: '#AE5620', surfaceColor: '#CF7D3C' },
  greenTea: { label: 'Green tea', color: '#C8CC6A', surfaceColor: '#E0E29A' },
  oolong: { label: 'Oolong tea', color: '#D8932F', surfaceColor: '#EAB862' },
  roastedTea: { label: 'Roasted green tea', color: '#A5652C', surfaceColor: '#C78B4C' },
  matcha: { label: 'Matcha', color: '#6A9639', surfaceColor: '#9CC261' },
  mate: { label: 'Yerba mate', color: '#6F7A30', surfaceColor: '#99A34E' },
  rooibos: { label: 'Rooibos', color: '#B5401F', surfaceColor: '#D66A3C' },
  herbs: { label: 'Herbal infusion', color: '#EDC455', surfaceColor: '#F6DE8E' },
  mint: { label: 'Mint infusion', color: '#B4CC7E', surfaceColor: '#D3E3A8' },
  hibiscus: { label: 'Hibiscus infusion', color: '#B62A4B', surfaceColor: '#D85A74' },
  barley: { label: 'Roasted barley', color: '#6B4323', surfaceColor: '#B0814B' },
  cola: { label: 'Cola', color: '#51251A', surfaceColor: '#8A5238' },
  softDrink: { label: 'Soft drink', color: '#F3C344', surfaceColor: '#F9DE8B' },
  tablet: { label: 'Tablet', color: '#FFF7E8', surfaceColor: '#FFFBF2' },
};

export const HIGHLIGHT_COLOR = '#FFFFFF59';

const FINISH_COLORS: Record<Art['finish'], { light: string; dark: string }> = {
  glass: { light: '#EDF4F3', dark: '#3D3A37' },
  ivory: { light: '#F1E6D4', dark: '#A8967F' },
  coral: { light: '#E58A68', dark: '#C2664A' },
  sage: { light: '#93B59B', dark: '#5F8A70' },
  blue: { light: '#86A9C6', dark: '#557D9F' },
  mustard: { light: '#E9B750', dark: '#B98A2E' },
};

export function getFinishColor(finish: Art['finish'], isDark: boolean): string {
  return FINISH_COLORS[finish][isDark ? 'dark' : 'light'];
}

/** The top layer's colour from above. Latte art is white on crema, or on matcha. */
export function getSurfaceColor({ layers, decorations }: Art): string {
  const hasLatteArt = decorations.includes('heart') || decorations.includes('tulip');
  const topIngredient = layers.at(-1)?.ingredient ?? 'water';
  const showsCrema = hasLatteArt && topIngredient !== 'matcha';
  return INGREDIENTS[showsCrema ? 'espresso' : topIngredient].surfaceColor;
}
