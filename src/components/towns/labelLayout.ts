import type { Pixel, Size } from './routeProjection';

type Box = Pixel & Size;

interface LabelRequest {
  text: string;
  anchor: Pixel;
  /** Primary labels are positioned first. */
  isPrimary: boolean;
}

export const LABEL_FONT_SIZE = 12;
const LABEL_HEIGHT = 16;
/** SVG text cannot be measured before it is drawn, so its width is estimated generously. */
const CHARACTER_WIDTH = 0.6 * LABEL_FONT_SIZE;
const MAX_LABEL_LENGTH = 20;
const MARKER_SIZE = 16;
const MARKER_GAP = 11;
const LINE_SAMPLE_SPACING = 6;

/** Offsets from the marker, in order of preference. */
const DIRECTIONS: Pixel[] = [
  { x: 0, y: -1 },
  { x: 0, y: 1 },
  { x: 1, y: 0 },
  { x: -1, y: 0 },
  { x: 0.7, y: -1 },
  { x: -0.7, y: -1 },
  { x: 0.7, y: 1 },
  { x: -0.7, y: 1 },
];

function createBox(center: Pixel, width: number, height: number): Box {
  return { x: center.x - width / 2, y: center.y - height / 2, width, height };
}

export function hasOverlap(a: Box, b: Box): boolean {
  return a.x < b.x + b.width && b.x < a.x + a.width && a.y < b.y + b.height && b.y < a.y + a.height;
}

function isInside(box: Box, size: Size): boolean {
  return (
    box.x >= 0 && box.y >= 0 && box.x + box.width <= size.width && box.y + box.height <= size.height
  );
}

function sampleLine(pixels: Pixel[]): Box[] {
  return pixels.flatMap((end, index) => {
    const start = pixels[index - 1] ?? end;
    const count = Math.ceil(Math.hypot(end.x - start.x, end.y - start.y) / LINE_SAMPLE_SPACING);
    return Array.from({ length: count }, (_, step) => {
      const x = start.x + ((end.x - start.x) * step) / count;
      const y = start.y + ((end.y - start.y) * step) / count;
      return createBox({ x, y }, LINE_SAMPLE_SPACING, LINE_SAMPLE_SPACING);
    });
  });
}

function listCandidateBoxes(anchor: Pixel, text: string): Box[] {
  const width = text.length * CHARACTER_WIDTH;
  return DIRECTIONS.map((direction) => {
    const x = anchor.x + direction.x * (MARKER_GAP + width / 2);
    const y = anchor.y + direction.y * (MARKER_GAP + LABEL_HEIGHT / 2);
    return createBox({ x, y }, width, LABEL_HEIGHT);
  });
}

function truncateText(text: string): string {
  return text.length > MAX_LABEL_LENGTH ? `${text.slice(0, MAX_LABEL_LENGTH - 1)}…` : text;
}

/**
 * Positions the labels of a route's stops clear of each other and of the markers, and where
 * possible clear of the line. A label that fits nowhere is omitted.
 */
export function positionLabels(
  requests: LabelRequest[],
  size: Size,
): (LabelRequest & { box: Box })[] {
  const anchors = requests.map(({ anchor }) => anchor);
  const lineBoxes = sampleLine(anchors);
  const occupiedBoxes = anchors.map((anchor) => createBox(anchor, MARKER_SIZE, MARKER_SIZE));
  const isClear = (box: Box, obstacles: Box[]) =>
    !obstacles.some((obstacle) => hasOverlap(box, obstacle));

  return [...requests]
    .sort((a, b) => Number(b.isPrimary) - Number(a.isPrimary))
    .flatMap((request) => {
      const text = truncateText(request.text);
      const freeBoxes = listCandidateBoxes(request.anchor, text).filter(
        (box) => isInside(box, size) && isClear(box, occupiedBoxes),
      );
      const box = freeBoxes.find((freeBox) => isClear(freeBox, lineBoxes)) ?? freeBoxes[0];
      if (!box) return [];
      occupiedBoxes.push(box);
      return { ...request, text, box };
    });
}
