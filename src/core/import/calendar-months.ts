import { periodIn, type DateParts } from './calendar-grid';

/** Which month of which year a chart is in, as it is read from the top. */
export class ChartMonths {
  /** Whether a date rests on a year or month that the sheet leaves open. */
  isInDoubt = false;
  /** The year that was stated last, and the chart's first month in it. */
  private year?: number;
  private firstMonth?: number;
  month?: number;

  /** Titles that disagree may give a date of birth, or an animal called May. */
  begin(titles: string[], sheetName: string, start?: DateParts): void {
    const stated = titles.map(periodIn);
    const named = periodIn(sheetName.replace(/\.\w+$|_/g, ' ').trim());
    const [year, month] = (['year', 'month'] as const).map((part) => {
      const values = [...new Set(stated.flatMap((it) => it[part] ?? []))];
      this.isInDoubt ||= values.length > 1;
      return start?.[part] ?? values[0] ?? named[part];
    });
    [this.year, this.month, this.firstMonth] = [year, month, start?.month];
  }

  moveTo({ year, month }: DateParts): void {
    this.month = month ?? this.month;
    if (year) [this.year, this.firstMonth] = [year, month];
  }

  /** `YYYY-MM`. A month before the first is of the next year. */
  current(): string {
    const { year, month } = this;
    this.firstMonth ??= month;
    const turns = (month ?? 0) < (this.firstMonth ?? 0);
    this.isInDoubt ||= turns || !year || !month;
    return `${year ? year + Number(turns) : '????'}-${String(month ?? '??').padStart(2, '0')}`;
  }
}
