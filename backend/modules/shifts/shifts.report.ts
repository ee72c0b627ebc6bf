import Joi from 'joi';

import type { Hours } from '../../../domain/shifts';
import { reportRoute } from '../../core/reportRoute';
import { calendarDate, flagNames, id, name, shape } from '../../core/schemas';
import { shifts } from './shifts.model';
import { hours } from './shifts.validation';

interface DriverDay {
  date: string;
  operatorName: string;
  registrations: string[];
  operatorId: string;
}

type HoursRow = DriverDay & Hours & { open: boolean; flags: string[] };

export const hoursReport = reportRoute<HoursRow, { operatorId?: string }>(
  '/v1/office/reports/hours',
  {
    summary: 'Hours by driver and day of clock-in',
    row: shape<HoursRow>({
      date: calendarDate,
      operatorName: name,
      ...hours,
      open: Joi.boolean().description('A shift is still running, so the minutes will grow'),
      registrations: Joi.array().items(name),
      flags: flagNames.description("Those of the day's shifts"),
      operatorId: id,
    }),
    filters: { operatorId: id.empty('').optional() },
    longestDays: 366,

    async rows({ scope, query }, { offset, limit }) {
      const days = await scope.sql.rows<DriverDay & { shiftIds: string[] }>(
        `select day.*, array(
           select distinct registration from vehicle_sessions s join vehicles v on v.id = s.vehicle_id
           where shift_id = any("shiftIds") and not void order by 1) as registrations
         from (
           select (clock_in at time zone time_zone)::date as date, o.name as "operatorName",
             o.id as "operatorId", array_agg(s.id) as "shiftIds"
           from shifts s join operators o on o.id = s.operator_id
             join companies c on c.id = s.company_id
           where s.company_id = $1 and clock_in >= $2 and clock_in < $3 and not void
             and ($4::uuid is null or o.id = $4)
           group by 1, 2, 3 order by 1, 2, 3 offset $5 limit $6
         ) day order by 1, 2, 3`,
        [scope.companyId, query.from, query.to, query.operatorId, offset, limit],
      );
      const all = await shifts.withIds(
        scope,
        days.flatMap(({ shiftIds }) => shiftIds),
      );
      const byId = new Map(all.map((shift) => [shift.id, shift]));

      return days.map(({ shiftIds, ...day }) => {
        const worked = shiftIds.flatMap((shiftId) => byId.get(shiftId) ?? []);
        const total = (field: keyof Hours) => worked.reduce((sum, shift) => sum + shift[field], 0);
        return {
          ...day,
          workedMinutes: total('workedMinutes'),
          breakMinutes: total('breakMinutes'),
          open: worked.some(({ clockOut }) => clockOut === null),
          flags: [...new Set(worked.flatMap(({ flags }) => flags))].sort(),
        };
      });
    },
  },
);
