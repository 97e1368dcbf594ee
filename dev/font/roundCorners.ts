export interface Point {
  x: number;
  y: number;
}

export interface ContourPoint extends Point {
  /** False for the control point of a quadratic curve. */
  isOnCurve: boolean;
}

function interpolatePoint(from: Point, to: Point, fraction: number): Point {
  return {
    x: from.x + (to.x - from.x) * fraction,
    y: from.y + (to.y - from.y) * fraction,
  };
}

function getDistance(from: Point, to: Point): number {
  return Math.hypot(to.x - from.x, to.y - from.y);
}

/** Replaces `vertex` with a circular arc of `radius`, approximated by two quadratic curves. */
function roundCorner(
  previous: Point,
  vertex: Point,
  next: Point,
  radius: number,
): ContourPoint[] {
  const incomingLength = getDistance(previous, vertex);
  const outgoingLength = getDistance(vertex, next);
  const dotProduct =
    (vertex.x - previous.x) * (next.x - vertex.x) +
    (vertex.y - previous.y) * (next.y - vertex.y);
  const turnAngle = Math.acos(dotProduct / (incomingLength * outgoingLength));
  const tangentLength = radius * Math.tan(turnAngle / 2);
  const controlLength = tangentLength - radius * Math.tan(turnAngle / 4);
  // TrueType implies the on-curve point between two consecutive control points.
  return [
    {
      ...interpolatePoint(vertex, previous, tangentLength / incomingLength),
      isOnCurve: true,
    },
    {
      ...interpolatePoint(vertex, previous, controlLength / incomingLength),
      isOnCurve: false,
    },
    {
      ...interpolatePoint(vertex, next, controlLength / outgoingLength),
      isOnCurve: false,
    },
    {
      ...interpolatePoint(vertex, next, tangentLength / outgoingLength),
      isOnCurve: true,
    },
  ];
}

/** Rounds every corner of a closed polygon, convex and concave. */
export function roundCorners(
  vertices: Point[],
  radius: number,
): ContourPoint[] {
  return vertices.flatMap((vertex, index) =>
    roundCorner(
      vertices.at(index - 1) ?? vertex,
      vertex,
      vertices[(index + 1) % vertices.length] ?? vertex,
      radius,
    ),
  );
}
