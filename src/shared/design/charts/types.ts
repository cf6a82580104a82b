export interface ChartSeries {
  label: string;
  /** A colour value. */
  tint: string;
  /** Cents, one per point. Null is "no data" and is not drawn. */
  values: (number | null)[];
}

export interface ChartPoint {
  /** Shown on the horizontal axis. */
  axisLabel: string;
  /** Shown on touch and read by screen readers. */
  label: string;
}

export interface ChartProps<Series extends ChartSeries = ChartSeries> {
  /** Starts the summary for screen readers. */
  title: string;
  points: ChartPoint[];
  series: Series[];
}

export interface PlotScale {
  getX(index: number): number;
  getY(cents: number): number;
  /** The horizontal space of one point. */
  bandWidth: number;
  touchedIndex: number | null;
}
