import { createPortraitPose, renderDepthFrame, renderScan } from "../../../../dev/simulator/index.js";
import { rotateAboutY } from "../../../../dev/simulator/primitives.js";
import { createDimensioner } from "../index.js";
import { CARTON_CM, addCuboid, createCartonScene, getWorstErrorCm, scanScene } from "./scenes.js";

const cartonScene = createCartonScene();
const cartonFrames = renderScan(cartonScene);

describe("choosing the object", () => {
  const SMALL_CM = { lengthCm: 30, widthCm: 20, heightCm: 15 };
  const scene = addCuboid(cartonScene, [0.6, 0, 0], [0.3, 0.15, 0.2]);
  const toWorld = (point) => rotateAboutY(point, scene.objects[1].yawRadians);
  const [cartonTop, smallTop] = [toWorld([0, 0.3, 0]), toWorld([0.6, 0.15, 0])];
  const renderAimedAt = (point) => renderDepthFrame(scene, createPortraitPose(toWorld([0.4, 1.3, 1.2]), point));
  const [cartonFrame, smallFrame] = [cartonTop, smallTop].map(renderAimedAt);

  function feedFrames(frames) {
    const dimensioner = createDimensioner({ mode: "box" });
    frames.forEach((frame) => dimensioner.addFrame(frame));
    return dimensioner;
  }

  test("the crosshair is followed until an object is locked", () => {
    expect(getWorstErrorCm(feedFrames([cartonFrame, smallFrame]).getEstimate().box, SMALL_CM)).toBeLessThan(1.5);
  });

  test("a locked object is kept when the crosshair leaves it", () => {
    const dimensioner = feedFrames([cartonFrame, cartonFrame, cartonFrame, smallFrame]);
    expect(getWorstErrorCm(dimensioner.getEstimate().box, CARTON_CM)).toBeLessThan(1.5);
  });

  test("a locked box that has left the view gives way to the one under the crosshair", () => {
    const closeUpFrame = renderDepthFrame(scene, createPortraitPose(toWorld([0.5, 0.7, 0.4]), smallTop));
    const dimensioner = feedFrames([cartonFrame, cartonFrame, cartonFrame, ...new Array(11).fill(closeUpFrame)]);
    expect(getWorstErrorCm(dimensioner.getEstimate().box, SMALL_CM)).toBeLessThan(1);
  });

  test("setTarget on another object starts again", () => {
    const dimensioner = feedFrames([cartonFrame, cartonFrame, cartonFrame]);
    dimensioner.setTarget(smallTop);
    expect(dimensioner.getEstimate().box).toBeNull();
    expect(getWorstErrorCm(dimensioner.addFrame(cartonFrame).box, SMALL_CM)).toBeLessThan(1.5);
  });

  test("setTarget on the same object keeps the estimate", () => {
    const dimensioner = feedFrames([cartonFrame, cartonFrame, cartonFrame]);
    const estimate = dimensioner.getEstimate();
    dimensioner.setTarget(cartonTop);
    expect(dimensioner.getEstimate()).toBe(estimate);
  });

  test("the result of a box that was taken away stops being offered", () => {
    const { dimensioner } = scanScene(cartonScene, cartonFrames);
    const [emptyFrame] = renderScan({ ...cartonScene, objects: cartonScene.objects.slice(0, 1) }, { frameCount: 1 });
    for (let count = 0; count < 10; count++) dimensioner.addFrame(emptyFrame);
    expect(dimensioner.getEstimate().quality).toBe("poor");
  });

  test("a box that replaces another is measured afresh", () => {
    const replacementCm = { lengthCm: 46, widthCm: 36, heightCm: 36 };
    const { objects } = createCartonScene({ dimensionsCm: replacementCm });
    const { estimate } = scanScene(cartonScene, [...cartonFrames, ...renderScan({ ...cartonScene, objects })]);
    expect(getWorstErrorCm(estimate.box, replacementCm)).toBeLessThan(1);
  });

  test("reset clears the estimate and the point cloud", () => {
    const { dimensioner } = scanScene(cartonScene, cartonFrames);
    dimensioner.reset();
    expect(dimensioner.getEstimate().box).toBeNull();
    expect(dimensioner.getPointCloud(100)).toHaveLength(0);
  });

  test("an unknown mode is refused", () => {
    expect(() => createDimensioner({ mode: "sphere" })).toThrow('Unknown mode "sphere"');
  });
});
