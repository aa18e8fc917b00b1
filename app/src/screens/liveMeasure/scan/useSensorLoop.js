import { useEffect, useState } from "react";
import { AppState } from "react-native";

import { createSensorLoop } from "./sensorLoop.js";

/** Feeds `scan` from the sensor while the component is mounted and the app is in the foreground. */
export function useSensorLoop(depthSensor, scan) {
  const [sensorLoop] = useState(() =>
    createSensorLoop({ depthSensor, onFrame: scan.addFrame, onStatus: scan.setSensorStatus }),
  );

  useEffect(() => {
    const subscription = AppState.addEventListener("change", (appState) => {
      const { isFrozen, sensorStatus } = scan.store.getState();
      if (isFrozen) return;
      if (appState === "background") {
        sensorLoop.stop();
        scan.setSensorStatus("paused");
      } else if (appState === "active" && sensorStatus === "paused") {
        sensorLoop.start();
      }
    });
    sensorLoop.start();
    return () => {
      subscription.remove();
      sensorLoop.stop();
    };
  }, [scan, sensorLoop]);

  return sensorLoop;
}
