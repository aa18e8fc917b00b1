import { Defs, Polygon, RadialGradient, Rect, Stop, Svg } from "react-native-svg";

import { projectToView } from "../../../app/src/screens/liveMeasure/scan/projection.js";
import { createWorldToClip } from "./previewScenes.js";
import { listScenePolygons } from "./scenePolygons.js";

/** Draws `scene` as a camera at the true pose `cameraToWorld` would see it. */
export function ScenePicture({ ref, scene, cameraToWorld, viewSize }) {
  const worldToClip = createWorldToClip(cameraToWorld, viewSize);
  const polygons = listScenePolygons(scene, cameraToWorld.slice(12, 15))
    .map(({ points, ...paint }) => ({
      viewPoints: points.map((point) => projectToView(worldToClip, viewSize, point)),
      paint,
    }))
    .filter(({ viewPoints }) => viewPoints.every(Boolean));
  return (
    <Svg ref={ref} {...viewSize}>
      <Defs>
        <RadialGradient id="floor" cx="50%" cy="46%" r="75%">
          <Stop offset={0} stopColor="#6A7078" />
          <Stop offset={1} stopColor="#2C2F34" />
        </RadialGradient>
      </Defs>
      <Rect {...viewSize} fill="url(#floor)" />
      {polygons.map(({ viewPoints, paint }, index) => (
        <Polygon key={index} points={viewPoints.map(({ x, y }) => `${x},${y}`).join(" ")} {...paint} />
      ))}
    </Svg>
  );
}
