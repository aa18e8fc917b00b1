// Design tokens of the app, the panel and the report. LOOK.md explains their use.

export const COLORS = {
  page: "#F2F2F7",
  surface: "#FFFFFF",
  ink: "#0F172A",
  text: "#1C1C1E",
  secondaryText: "#3C3C43",
  mutedText: "#636366",
  placeholderText: "#6E6E73",
  inverseText: "#FFFFFF",
  inverseMutedText: "#A8B5CB",
  divider: "#E5E5EA",
  outline: "#C7C7CC",
  track: "rgba(120, 120, 128, 0.18)",
  scrim: "rgba(0, 0, 0, 0.55)",
  cameraControl: "rgba(0, 0, 0, 0.75)",
  floatingPanel: "rgba(255, 255, 255, 0.94)",
};

/**
 * Each tone has `solid` (text on white, fills behind white text), `tint` (a background), `onTint` (text on that
 * tint) and `bright` (graphics on a camera picture or on `COLORS.ink`; too light for text on white).
 */
export const TONES = {
  primary: { solid: "#2563EB", tint: "#E3ECFD", onTint: "#1D4ED8", bright: "#3B82F6" },
  success: { solid: "#047857", tint: "#D1FAE5", onTint: "#047857", bright: "#10B981" },
  warning: { solid: "#B45309", tint: "#FEF3C7", onTint: "#92400E", bright: "#F59E0B" },
  danger: { solid: "#B91C1C", tint: "#FEE2E2", onTint: "#B91C1C", bright: "#EF4444" },
  violet: { solid: "#7C3AED", tint: "#EDE9FE", onTint: "#6D28D9", bright: "#8B5CF6" },
  pink: { solid: "#BE185D", tint: "#FCE7F3", onTint: "#BE185D", bright: "#EC4899" },
  neutral: { solid: "#636366", tint: "#EDEDF2", onTint: "#3C3C43", bright: "#8E8E93" },
};

export const DIMENSION_TONES = { lengthCm: "primary", widthCm: "violet", heightCm: "pink" };
export const QUALITY_TONES = { poor: "danger", fair: "warning", good: "success" };
export const SEVERITY_TONES = { minor: "neutral", moderate: "warning", severe: "danger" };
export const ROLE_TONES = { owner: "violet", admin: "primary", member: "success", viewer: "neutral" };

export const RADII = { card: 20, button: 14, input: 12, hint: 8 };
export const SPACING = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32 };

export const SHADOWS = {
  card: "0px 2px 8px rgba(15, 23, 42, 0.06)",
  floating: "0px 6px 20px rgba(0, 0, 0, 0.2)",
};
