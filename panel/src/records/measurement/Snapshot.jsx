import { getSensorDimensions } from "@cubemark/common/measurements";
import { useQuery } from "@tanstack/react-query";
import { Suspense } from "react";
import { ErrorBoundary } from "react-error-boundary";
import { IoRefresh } from "react-icons/io5";

import { getMediaQueryOptions } from "../../api/media.js";
import { Button } from "../../components/Button.jsx";
import { loadComponent } from "../../shell/loadComponent.js";
import styles from "./Snapshot.module.css";

const SnapshotViewer = loadComponent(() => import("./SnapshotViewer.jsx"), "SnapshotViewer");

const LOADING_MESSAGE = <p role="status">Loading the 3D snapshot…</p>;

function SnapshotContent({ measurement }) {
  const query = useQuery(getMediaQueryOptions(measurement.modelFileKey, "original"));
  // The points were aligned to the box that the sensor measured, whatever was typed afterwards.
  const { lengthCm, widthCm, heightCm } = getSensorDimensions(measurement) ?? measurement;
  if (query.data) return <SnapshotViewer bytes={query.data} {...{ lengthCm, widthCm, heightCm }} />;
  if (!query.isError) return LOADING_MESSAGE;
  return (
    <>
      <p role="alert">The 3D snapshot didn&apos;t load.</p>
      <Button isSmall icon={IoRefresh} onClick={() => query.refetch()}>
        Try again
      </Button>
    </>
  );
}

export function Snapshot({ measurement }) {
  return (
    <div className={styles.snapshot}>
      <ErrorBoundary fallback={<p role="alert">This browser can&apos;t draw this 3D snapshot.</p>}>
        <Suspense fallback={LOADING_MESSAGE}>
          <SnapshotContent measurement={measurement} />
        </Suspense>
      </ErrorBoundary>
    </div>
  );
}
