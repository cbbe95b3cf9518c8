import type { Course, Period } from "../../src/models/course";
import { addDaysToDate, getDatePart, getWeekday } from "../../src/models/dates";
import type { Slot } from "../../src/models/slot";
import { Random } from "./Random";

export type SlotRow = [weekday: number, startTime: string, durationMin: number, room: string];

/** The random source and the course that every part of a sample notebook shares. */
export class GeneratorContext {
  readonly random: Random;
  readonly today: string;
  readonly course: Course;
  private readonly monday: string;

  /** `now` is a wall-clock date-time. It falls in the second week of the second term. */
  constructor(
    seed: number,
    readonly now: string,
  ) {
    this.random = new Random(seed);
    this.today = getDatePart(now);
    this.monday = addDaysToDate(this.today, 1 - getWeekday(this.today));

    const { id, startDate, endDate } = this.buildPeriod("", -18, 23);
    const startYear = Number(startDate.slice(0, 4));
    this.course = {
      id,
      name: `${startYear}–${String(startYear + 1).slice(2)}`,
      startDate,
      endDate,
      archived: false,
      gradeScale: 10,
      terms: [
        this.buildPeriod("First term", -18, -4),
        this.buildPeriod("Second term", -1, 9),
        this.buildPeriod("Third term", 11, 23),
      ],
      holidays: [this.buildPeriod("First break", -3, -2), this.buildPeriod("Second break", 10, 10)],
    };
  }

  /** Week 0 is the current one. `weekday` runs from 1 (Monday) to 7. */
  getDate(weekOffset: number, weekday: number): string {
    return addDaysToDate(this.monday, weekOffset * 7 + weekday - 1);
  }

  buildSlot([weekday, startTime, durationMin, room]: SlotRow): Slot {
    const validity = { validFrom: this.course.startDate, validUntil: null };
    return { id: this.random.createId(), weekday, startTime, durationMin, room, ...validity };
  }

  drawSlotRow(): SlotRow {
    const { random } = this;
    return [
      random.drawInteger(1, 6),
      `${random.drawInteger(10, 20)}:${random.drawItem(["00", "15", "30", "45"])}`,
      random.drawItem([30, 45, 60]),
      `Room ${random.drawInteger(1, 14)}`,
    ];
  }

  private buildPeriod(name: string, firstWeekOffset: number, lastWeekOffset: number): Period {
    return {
      id: this.random.createId(),
      name,
      startDate: this.getDate(firstWeekOffset, 1),
      endDate: this.getDate(lastWeekOffset, 7),
    };
  }
}
