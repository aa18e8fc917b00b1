// Draws a damaged carton on a pallet at a dock. The scene is in a 1000-unit square around the picture's centre.
const PICTURE_SIZES = [
  [1600, 1200],
  [1600, 1200],
  [1200, 1600],
];
const CARDBOARD_COLORS = { top: "#D2AC78", front: "#B98E57", side: "#8F6A3C" };
const FACES = {
  top: "M-330 -150 L-130 -290 L350 -260 L190 -105 Z",
  front: "M-330 -150 L190 -105 L180 300 L-318 225 Z",
  side: "M190 -105 L350 -260 L338 110 L180 300 Z",
};

function fillPath(context, path, fillStyle, blurRadius = 0) {
  context.filter = blurRadius ? `blur(${blurRadius}px)` : "none";
  context.fillStyle = fillStyle;
  context.fill(new Path2D(path));
  context.filter = "none";
}

function strokePath(context, path, strokeStyle, lineWidth) {
  Object.assign(context, { strokeStyle, lineWidth, lineJoin: "round" });
  context.stroke(new Path2D(path));
}

function createGradient(context, [x0, y0, x1, y1], startColor, endColor) {
  const gradient = context.createLinearGradient(x0, y0, x1, y1);
  gradient.addColorStop(0, startColor);
  gradient.addColorStop(1, endColor);
  return gradient;
}

function drawDock(context) {
  const floorGradient = createGradient(context, [0, -300, 0, 700], "#7C8084", "#A9ABAA");
  fillPath(context, "M-1000 -1000 H1000 V1000 H-1000 Z", floorGradient);
  fillPath(context, "M-1000 -1000 H1000 V-250 L-1000 -190 Z", "#3B4652", 6);
  for (let x = -840; x < 900; x += 330) {
    fillPath(context, `M${x + 45} -420 h240 v175 h-240 Z M${x + 70} -680 h200 v200 h-200 Z`, "#8B7350", 10);
    fillPath(context, `M${x} -1000 h26 V-200 h-26 Z`, "#2C5591", 8);
  }
  fillPath(context, "M-1000 -470 H1000 v34 H-1000 Z", "#C9662A", 8);
  fillPath(context, "M-1000 190 L1000 -60 v26 L-1000 232 Z", "#D4B23E", 3);
}

function drawPallet(context) {
  fillPath(context, "M-470 330 L230 480 L520 190 L-100 60 Z", "rgba(0, 0, 0, 0.55)", 26);
  fillPath(context, "M-420 250 L215 355 L450 100 L-130 30 Z", "#D3BC93");
  strokePath(context, "M-300 268 L-20 42 M-170 290 L100 58 M-40 312 L215 72 M90 333 L335 86", "#6B5A3E", 8);
  fillPath(context, "M-420 250 L215 355 v78 L-420 320 Z", "#B69C6F");
  fillPath(context, "M215 355 L450 100 v62 L215 433 Z", "#8C7650");
  fillPath(context, "M-350 282 l200 34 v40 l-200 -36 Z M-60 332 l200 34 v42 l-200 -36 Z", "#2B251C");
}

function drawLabel(context) {
  context.save();
  context.transform(1, 0.1, 0.01, 1, -290, -95);
  fillPath(context, "M0 0 h170 v125 h-170 Z", "#F1EFE8");
  context.fillStyle = "#24242A";
  context.font = "bold 19px sans-serif";
  context.fillText("FRAGILE", 12, 27);
  context.fillRect(12, 38, 120, 4);
  context.fillRect(12, 48, 84, 4);
  for (let index = 0; index < 24; index += 1) context.fillRect(12 + index * 6, 64, 1.5 + ((index * index) % 3) * 2, 48);
  context.restore();
}

function drawCarton(context) {
  fillPath(context, "M-335 235 L185 320 L365 115 L0 50 Z", "rgba(0, 0, 0, 0.6)", 10);
  for (const [face, path] of Object.entries(FACES)) {
    fillPath(context, path, CARDBOARD_COLORS[face]);
    fillPath(context, path, createGradient(context, [-300, -290, 100, 320], "#FFFFFF1F", "#00000030"));
  }
  fillPath(context, "M-250 -206 L-208 -235 L287 -199 L253 -166 Z", "#E6CFA3");
  fillPath(context, "M253 -166 L287 -199 L284 -80 L251 -45 Z", "#AE8C58");
  strokePath(context, "M-330 -150 L190 -105 L350 -260 M190 -105 L180 300", "#E4C79A88", 3);
  drawLabel(context);
}

function drawCrushedCorner(context) {
  fillPath(context, "M10 -122 L140 -175 L262 -172 L250 -20 L186 95 L80 10 Z", "#4A321888", 16);
  fillPath(context, "M10 -122 L140 -175 L262 -172 L170 -60 Z", "#A37C49");
  fillPath(context, "M10 -122 L170 -60 L130 -20 L72 -38 Z", "#6F4F29");
  fillPath(context, "M262 -172 L170 -60 L205 -8 L246 -60 Z", "#5A3F20");
  fillPath(context, "M72 -38 L130 -20 L170 -60 L205 -8 L186 95 L150 28 Z", "#C9A26B");
  strokePath(context, "M-40 -90 L72 -38 L150 28 L186 95 M140 -175 L170 -60 M20 20 L110 45 L170 130", "#4E361B", 3);
}

function drawPuncture(context) {
  const hole = "M-40 70 L5 38 L40 58 L95 40 L88 92 L120 135 L62 142 L25 180 L-2 138 L-52 128 Z";
  fillPath(context, hole, "#3A281499", 18);
  strokePath(context, hole, "#DDBF90", 16);
  fillPath(context, hole, "#17110A");
  fillPath(context, "M-2 138 L62 142 L48 96 Z M-40 70 L5 38 L12 88 Z", "#8A6638");
  strokePath(context, "M95 40 L140 2 M-52 128 L-118 140 M25 180 L34 232", "#4E361B", 3);
}

function drawWaterStain(context) {
  const stain =
    "M-321 110 C-250 60 -200 130 -130 80 S-20 10 40 70 S140 30 187 50 " +
    "C240 0 290 20 341 -10 L338 110 L180 300 L-318 225 Z";
  fillPath(context, stain, "#3D260F8C", 5);
  fillPath(context, "M-319 185 C-150 150 0 220 182 190 L339 60 L338 110 L180 300 L-318 225 Z", "#2A1A0A66", 12);
  fillPath(context, "M-360 400 C-200 370 -40 440 120 450 S60 540 -140 510 S-470 450 -360 400 Z", "#3C444C88", 5);
}

const DAMAGE_PAINTERS = [drawCrushedCorner, drawPuncture, drawWaterStain];

function addSensorNoise(context, width, height) {
  const image = context.getImageData(0, 0, width, height);
  let state = 1;
  for (let offset = 0; offset < image.data.length; offset += 4) {
    state = (state * 16807) % 2147483647;
    for (let channel = 0; channel < 3; channel += 1) image.data[offset + channel] += (state % 11) - 5;
  }
  context.putImageData(image, 0, 0);
}

/** Returns an `OffscreenCanvas`. The damage, framing and orientation vary with `index`, and every third is portrait. */
export function drawDamagePicture(index) {
  const [width, height] = PICTURE_SIZES[index % PICTURE_SIZES.length];
  const canvas = new OffscreenCanvas(width, height);
  const context = canvas.getContext("2d", { willReadFrequently: true });
  const scale = 1.3 + (index % 4) * 0.12;
  context.translate(width / 2, height / 2 - 40);
  context.rotate((((index * 3) % 5) - 2) * 0.02);
  context.scale(scale, scale);
  drawDock(context);
  drawPallet(context);
  drawCarton(context);
  DAMAGE_PAINTERS[(index + Math.floor(index / 3)) % DAMAGE_PAINTERS.length](context);
  addSensorNoise(context, width, height);
  return canvas;
}
