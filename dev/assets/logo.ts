import { range } from "d3-array";

import { colors } from "@/lib/theme";

// The logo is an "h" of rope: up in the climb colour, over the middle marker, down in the rappel
// colour. Its origin is the centre of its bounding box.
const LOGO_HEIGHT = 660;
const ROPE_WIDTH = 128;
const ARCH_RADIUS = 176;
const ARCH_CENTER_Y = 88;
const ARCH_LENGTH = Math.PI * ARCH_RADIUS;
const STRAND_SPACING = 86;
const STRAND_GAP = 12;
/** Advance along the rope per unit across it. */
const STRAND_SHEAR = 0.8;
/** Fraction of a strand that brings both rope ends level. */
const ARCH_PHASE = 0.19;

export interface LogoOptions {
  /** The logo's height as a fraction of the image's. */
  scale: number;
  isMonochrome?: boolean;
  hasBackground?: boolean;
}

/** Maps a distance along the rope and an offset to its right to image coordinates. */
type RopeProjection = (distance: number, offset: number) => [x: number, y: number];

const projectOntoStem: RopeProjection = (distance, offset) => [offset - ARCH_RADIUS, -distance];

/** `distance` is 0 at the top of the arch. */
const projectOntoArch: RopeProjection = (distance, offset) => {
  const angle = Math.min(distance, ARCH_LENGTH / 2) / ARCH_RADIUS;
  const legDistance = Math.max(distance - ARCH_LENGTH / 2, 0);
  const radius = ARCH_RADIUS - offset;
  return [radius * Math.sin(angle), ARCH_CENTER_Y - radius * Math.cos(angle) + legDistance];
};

/** Draws a sheared superellipse. */
function drawStrand(project: RopeProjection, strandIndex: number, color: string): string {
  const flattenCurve = (value: number): number => Math.sign(value) * Math.abs(value) ** 0.55;
  const points = range(0, 2 * Math.PI, Math.PI / 180).map((angle) => {
    const offset = (flattenCurve(Math.cos(angle)) * ROPE_WIDTH) / 2;
    const distance = (flattenCurve(Math.sin(angle)) * (STRAND_SPACING - STRAND_GAP)) / 2;
    return project(strandIndex * STRAND_SPACING + distance + offset * STRAND_SHEAR, offset);
  });
  return `<polygon points="${points.join(" ")}" fill="${color}"/>`;
}

function getArchColor(strandIndex: number): string {
  if (strandIndex === 0) return colors.foreground;
  return strandIndex < 0 ? colors.climb : colors.rappel;
}

export function drawLogoSvg({ scale, isMonochrome, hasBackground }: LogoOptions): string {
  const size = LOGO_HEIGHT / scale;
  const stem = range(-3, 4).map((index) =>
    drawStrand(projectOntoStem, index, isMonochrome ? "white" : colors.climb),
  );
  const arch = range(-2, 6).map((index) =>
    drawStrand(projectOntoArch, index + ARCH_PHASE, isMonochrome ? "white" : getArchColor(index)),
  );
  const archLeftX = ROPE_WIDTH / 2 - ARCH_RADIUS + STRAND_GAP / 2;
  return `<svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 ${size} ${size}">
    <rect width="100%" height="100%" fill="${hasBackground ? colors.background : "none"}"/>
    <g transform="translate(${size / 2} ${size / 2})">
      <clipPath id="arch"><path d="M${archLeftX} ${-size}H${size}V${size}H${archLeftX}Z"/></clipPath>
      <g clip-path="url(#arch)">${arch.join("")}</g>
      ${stem.join("")}
    </g>
  </svg>`;
}
