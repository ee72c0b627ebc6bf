export const WORKDAY_FLAGS = {
  manual: 'The vehicle was chosen from a list, not scanned.',
  off_road: 'The vehicle was off the road when the scan reached the server.',
  conflict: 'One driver took the vehicle while another still held it.',
  void: 'The scan counts for nothing: it was undone, a mis-tap, cut off, or voided by the office.',
  odometer_lower: 'The odometer reading is lower than the one before.',
  odometer_high: 'The odometer reading is higher than the vehicle could have driven.',
  ended_by_office: 'The office ended it.',
  corrected_by_office: 'The office corrected it.',
  added_by_office: 'No phone recorded this session. The office added it.',
  deactivated: 'The shift ended because its driver was deactivated.',
  over_15h: 'The shift ran for more than 15 hours.',
  corrected: 'The driver gave an earlier true end.',
  break_changed: 'The driver changed the end of a break.',
  break_left_open: 'A break was still running when the shift was ended.',
  overlap: 'The shift overlaps another of the same operator.',
  split: 'The shift began with a scan in another shift that had already ended.',
  reopened: 'A vehicle was scanned in this shift after it had been ended.',
};

export type WorkdayFlag = keyof typeof WORKDAY_FLAGS;

export const flagsWhere = (conditions: Partial<Record<WorkdayFlag, unknown>>) =>
  (Object.keys(conditions) as WorkdayFlag[]).filter((name) => conditions[name]);
