import type { ReactNode } from "react";
import { Rect } from "react-native-svg";
import { ChartFrame } from "./ChartFrame";
import type { ChartProps, PlotScale } from "./types";

const MAX_BAR_WIDTH = 16;
const BAR_GAP = 2;
const MUTED_OPACITY = 0.55;

/** Grouped bars. The touched group is emphasized, and otherwise the last one. */
export function BarChart(props: ChartProps): ReactNode {
  const { points, series } = props;

  function renderBars({ getX, getY, bandWidth, touchedIndex }: PlotScale): ReactNode {
    const slotWidth = Math.min(MAX_BAR_WIDTH + BAR_GAP, (bandWidth * 0.76) / series.length);
    return series.flatMap(({ tint, values }, seriesIndex) =>
      values.map((cents, index) =>
        cents === null ? null : (
          <Rect
            key={`${seriesIndex} ${index}`}
            x={getX(index) + (seriesIndex - series.length / 2) * slotWidth + BAR_GAP / 2}
            y={Math.min(getY(cents), getY(0))}
            width={Math.max(1, slotWidth - BAR_GAP)}
            height={Math.abs(getY(cents) - getY(0))}
            rx={4}
            fill={tint}
            opacity={index === (touchedIndex ?? points.length - 1) ? 1 : MUTED_OPACITY}
          />
        ),
      ),
    );
  }

  return <ChartFrame {...props} renderPlot={renderBars} />;
}
