export const CHART_HEIGHT = 164;

/** Space around the plot, for the labels. */
export const PLOT_MARGINS = { top: 22, right: 4, bottom: 22, left: 48 };
