import { DIMENSION_TONES } from "@cubemark/common/tokens";
import { G } from "react-native-svg";

import { tones } from "../../../theme/index.js";
import { DASH_PATTERN, Endpoint, HaloedSegment, Segment } from "./shapes.js";

const HIDDEN_EDGE_OPACITY = 0.3;

function BoxEdge({ edge: { start, end, isVisible, dimensionKey }, isReliable }) {
  if (isReliable && dimensionKey) {
    return <HaloedSegment start={start} end={end} color={tones[DIMENSION_TONES[dimensionKey]].bright} />;
  }
  return (
    <Segment
      start={start}
      end={end}
      strokeOpacity={isVisible ? 1 : HIDDEN_EDGE_OPACITY}
      strokeDasharray={isReliable && isVisible ? undefined : DASH_PATTERN}
    />
  );
}

/** The measured box over the camera picture. A box that is not reliable yet is only dashed. */
export function BoxOutline({ layout: { edges, corners }, isReliable }) {
  return (
    <G>
      {edges.map((edge, index) => (
        <BoxEdge key={index} edge={edge} isReliable={isReliable} />
      ))}
      {isReliable && corners.map((corner, index) => <Endpoint key={index} point={corner} />)}
    </G>
  );
}
