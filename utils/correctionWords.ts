import type { Break, Correction, Vehicle } from '../domain/records';
import type { Instant } from '../domain/time';
import type { createFormat } from './format';

interface Surroundings {
  format: ReturnType<typeof createFormat>;
  vehicles: ReadonlyMap<string, Vehicle>;
  /** Times on this day go without their date. */
  day: number;
}

/** What the office changed, a line for each thing, like "Clock-out: 19:30 (was 07:30)". */
export function correctionLines(
  { before, after }: Correction,
  { format, vehicles, day }: Surroundings,
) {
  const time = (at?: Instant | null) => at && format.when(at, day);
  const reading = (value?: number | null) => (value == null ? value : format.number(value));
  const spans = (breaks?: Pick<Break, 'start' | 'end'>[]) =>
    breaks?.map(({ start, end }) => format.span(start, end, day)).join(', ');
  const inWords = (values: Correction['after']) => ({
    'Clock-in': time(values.clockIn),
    'Clock-out': time(values.clockOut),
    Breaks: spans(values.breaks),
    Vehicle: values.vehicleId && vehicles.get(values.vehicleId)?.registration,
    'In the vehicle from': time(values.startAt),
    'In the vehicle until': time(values.endAt),
    'Start reading': reading(values.startOdometer),
    'End reading': reading(values.endOdometer),
  });

  const was: Record<string, unknown> = inWords(before);
  const lines = Object.entries(inWords(after))
    .filter(([, now]) => now !== undefined)
    .map(([name, now]) => `${name}: ${now || 'none'}${was[name] ? ` (was ${was[name]})` : ''}`);
  if (after.operatorId && before.operatorId) lines.push('Moved to you from another driver');
  if (after.void !== undefined) lines.push(`A scan was ${after.void ? 'cancelled' : 'restored'}`);
  return lines;
}
