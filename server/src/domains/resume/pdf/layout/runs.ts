import type { Box } from './box';

/** The part of a PDF.js text item that layout needs. */
interface TextItem {
  str: string;
  transform: number[];
  width: number;
  fontName: string;
}

export interface PageText {
  items: TextItem[];
  view: number[];
}

export interface Run extends Box {
  font: string;
}

export interface PageRuns {
  /** Runs in the page's main direction, turned upright, with y measured from its top. */
  upright: Run[];
  /** Text at other angles, such as a watermark or a label along the edge. */
  askew: string[];
  height: number;
}

export function toRuns({ items, view }: PageText, page: number): PageRuns {
  const printed = items.filter(({ str }) => str.trim() !== '');
  const angle = mainAngle(printed);
  const cos = Math.cos((angle * Math.PI) / 180);
  const sin = Math.sin((angle * Math.PI) / 180);
  const down = (x: number, y: number): number => x * sin - y * cos;
  const [x0 = 0, y0 = 0, x1 = 0, y1 = 0] = view;
  const corners = [down(x0, y0), down(x0, y1), down(x1, y0), down(x1, y1)];
  const top = Math.min(...corners);

  const runs: PageRuns = { upright: [], askew: [], height: Math.max(...corners) - top };
  for (const item of printed) {
    const text = item.str.trim();
    const turn = Math.abs(angleOf(item) - angle);
    if (turn > 2 && turn < 358) {
      runs.askew.push(text);
      continue;
    }
    const [, , c = 0, d = 0, x = 0, y = 0] = item.transform;
    const left = x * cos + y * sin;
    const size = Math.abs(down(c, d)) || 1;
    const right = left + item.width;
    runs.upright.push({ text, left, right, y: down(x, y) - top, size, page, font: item.fontName });
  }
  return runs;
}

function angleOf({ transform: [a = 1, b = 0] }: TextItem): number {
  return (Math.round((Math.atan2(b, a) * 180) / Math.PI) + 360) % 360;
}

function mainAngle(items: readonly TextItem[]): number {
  const characters = new Map<number, number>();
  for (const item of items) {
    const angle = angleOf(item);
    characters.set(angle, (characters.get(angle) ?? 0) + item.str.length);
  }
  return [...characters].sort((a, b) => b[1] - a[1])[0]?.[0] ?? 0;
}
