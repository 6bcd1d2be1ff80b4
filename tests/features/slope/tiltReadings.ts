/** Returns ten readings a second from `startMs` to `endMs`, which cycle through `anglesDeg`. */
export function buildTiltReadings(startMs, endMs, ...anglesDeg) {
  return Array.from({ length: (endMs - startMs) / 100 + 1 }, (_, index) => {
    const angle = (anglesDeg[index % anglesDeg.length] * Math.PI) / 180;
    return { timestampMs: startMs + index * 100, x: 0, y: Math.sin(angle), z: Math.cos(angle) };
  });
}
