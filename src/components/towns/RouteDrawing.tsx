import type { Point } from '@ayari/domain/towns/geography';
import { listOutlines, type Outline } from '@ayari/domain/towns/outlines';
import Svg, { Circle, Path, Text as SvgText } from 'react-native-svg';
import { colors, fontFamilies } from '../../constants/theme';
import { hasOverlap, LABEL_FONT_SIZE, positionLabels } from './labelLayout';
import { createProjection, type Pixel, type Size } from './routeProjection';
import { getStopColor, type Route } from './routeStyle';

const LINE_PROPS = { fill: 'none', strokeLinecap: 'round', strokeLinejoin: 'round' } as const;

function toPathData(pixels: Pixel[]): string {
  return `M${pixels.map(({ x, y }) => `${Math.round(x)} ${Math.round(y)}`).join('L')}`;
}

function isOutlineVisible(outline: Outline, project: (point: Point) => Pixel, size: Size): boolean {
  const { north, south, west, east } = outline.bounds;
  const topLeft = project({ lat: north, lng: west });
  const bottomRight = project({ lat: south, lng: east });
  return hasOverlap(
    { ...topLeft, width: bottomRight.x - topLeft.x, height: bottomRight.y - topLeft.y },
    { x: 0, y: 0, ...size },
  );
}

export function RouteDrawing({ route, size }: { route: Route; size: Size }) {
  const { towns, fromIndex, toIndex } = route;
  const project = createProjection(towns, size);
  const pixels = towns.map(project);
  const outlines = listOutlines().filter((outline) => isOutlineVisible(outline, project, size));
  const stops = towns.map((town, index) => ({
    text: town.name,
    anchor: project(town),
    isPrimary: index === fromIndex || index === toIndex,
  }));

  return (
    <Svg width={size.width} height={size.height}>
      {outlines.map((outline, index) => (
        <Path
          key={index}
          d={`${toPathData(outline.points.map(project))}Z`}
          fill={colors.surface}
          stroke={colors.border}
          strokeLinejoin="round"
          strokeWidth={1.5}
        />
      ))}
      <Path
        {...LINE_PROPS}
        d={toPathData(pixels)}
        stroke={colors.textMuted}
        strokeDasharray="1 5"
        strokeWidth={2}
      />
      <Path
        {...LINE_PROPS}
        d={toPathData(pixels.slice(fromIndex, toIndex + 1))}
        stroke={colors.accent}
        strokeWidth={3}
      />
      {stops.map(({ anchor, isPrimary }, index) => (
        <Circle
          key={index}
          cx={anchor.x}
          cy={anchor.y}
          r={isPrimary ? 7 : 4}
          fill={isPrimary ? getStopColor(route, index) : colors.page}
          stroke={isPrimary ? colors.page : getStopColor(route, index)}
          strokeWidth={2}
        />
      ))}
      {positionLabels(stops, size).map(({ text, box, isPrimary }, index) => (
        <SvgText
          key={index}
          x={box.x + box.width / 2}
          y={box.y + LABEL_FONT_SIZE}
          fill={isPrimary ? colors.text : colors.textSecondary}
          fontFamily={isPrimary ? fontFamilies.bold : fontFamilies.regular}
          fontSize={LABEL_FONT_SIZE}
          textAnchor="middle"
        >
          {text}
        </SvgText>
      ))}
    </Svg>
  );
}
