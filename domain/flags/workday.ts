export const WORKDAY_FLAGS = {
  manual: 'The vehicle was chosen from a list, not scanned.',
  off_road: 'The vehicle was off the road when the scan reached the server.',
  conflict: 'One driver took the vehicle while another still held it.',
  odometer_lower: 'The odometer reading is lower than the one before.',
  ended_by_office: 'The office ended it.',
  over_15h: 'The shift ran for more than 15 hours.',
  corrected: 'The driver gave an earlier true end.',
  overlap: 'The shift overlaps another of the same operator.',
  reopened: 'A vehicle was scanned in this shift after it had been ended.',
};
