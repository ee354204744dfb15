import { useMemo, type ReactElement } from 'react';
import Svg, { Path } from 'react-native-svg';
import { useColorFilter } from '../../hooks/useColorFilter';

const OPAQUE_RUN_PATTERN = /([^.])\1*/g;

/** Returns one SVG path per palette key, with a rectangle per horizontal run. */
const buildPaths = (rows: readonly string[]): [string, string][] => {
  const paths = new Map<string, string>();
  rows.forEach((row, y) => {
    for (const { 0: run, index: x } of row.matchAll(OPAQUE_RUN_PATTERN)) {
      const key = run.charAt(0);
      const rectangle = `M${x} ${y}h${run.length}v1h-${run.length}z`;
      paths.set(key, (paths.get(key) ?? '') + rectangle);
    }
  });
  return [...paths];
};

interface SpriteProps {
  /** Equally long rows of `palette` keys; "." is transparent. */
  rows: readonly string[];
  palette: Record<string, string>;
  /** Points per sprite pixel; an integer keeps the edges sharp. */
  scale: number;
}

export const Sprite = ({ rows, palette, scale }: SpriteProps): ReactElement => {
  const filterColor = useColorFilter();
  const paths = useMemo(() => buildPaths(rows), [rows]);
  const columnCount = rows[0]?.length ?? 0;
  return (
    <Svg
      aria-hidden
      width={columnCount * scale}
      height={rows.length * scale}
      viewBox={`0 0 ${columnCount} ${rows.length}`}
    >
      {paths.map(([key, path]) => {
        const color = palette[key];
        return color && <Path key={key} d={path} fill={filterColor(color)} />;
      })}
    </Svg>
  );
};
