/** The same name is given to both config plugins in app.config.ts. */
export const WIDGET_NAME = 'NextLesson';

/** What the widget shows on one date, in finished words: an iOS widget sees nothing but its props. */
export interface WidgetDay {
  /** The instant from which it holds. */
  from: number;
  streak: string;
  caption: string;
  title: string;
  url: string;
}

export function dayAt(days: readonly WidgetDay[], at: number): WidgetDay | undefined {
  return days.filter((day) => day.from <= at).at(-1) ?? days[0];
}
