import type { ReactNode } from "react";
import { Circle, G, Path } from "react-native-svg";
import { ChartFrame } from "./ChartFrame";
import type { ChartProps, ChartSeries, PlotScale } from "./types";

export interface LineSeries extends ChartSeries {
  /** A dashed line with no area below it, for a comparison. */
  isDashed?: boolean;
}

interface Vertex {
  index: number;
  x: number;
  y: number;
}

/** Splits the line where a value is missing. */
function createSegments(values: ChartSeries["values"], { getX, getY }: PlotScale): Vertex[][] {
  const segments: Vertex[][] = [[]];
  values.forEach((cents, index) => {
    if (cents === null) segments.push([]);
    else segments.at(-1)?.push({ index, x: getX(index), y: getY(cents) });
  });
  return segments.filter((segment) => segment.length > 0);
}

function renderLine({ label, tint, values, isDashed }: LineSeries, scale: PlotScale): ReactNode {
  return createSegments(values, scale).map((segment, segmentIndex) => {
    const linePath = `M${segment.map(({ x, y }) => `${x.toFixed(1)} ${y.toFixed(1)}`).join("L")}`;
    const marker = segment.find(({ index }) => index === scale.touchedIndex) ?? segment.at(-1);
    return (
      <G key={`${label} ${segmentIndex}`}>
        {!isDashed && (
          <Path d={`${linePath}V${scale.getY(0)}H${segment[0]?.x}Z`} fill={tint} opacity={0.1} />
        )}
        <Path
          d={linePath}
          fill="none"
          stroke={tint}
          strokeWidth={2.5}
          strokeLinejoin="round"
          strokeDasharray={isDashed ? "6 4" : undefined}
        />
        {marker && <Circle cx={marker.x} cy={marker.y} r={4} fill={tint} />}
      </G>
    );
  });
}

export function LineChart(props: ChartProps<LineSeries>): ReactNode {
  return (
    <ChartFrame
      {...props}
      renderPlot={(scale) => props.series.map((series) => renderLine(series, scale))}
    />
  );
}
