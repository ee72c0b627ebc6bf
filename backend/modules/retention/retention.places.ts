const NO_PLACE = 'lat = null, lng = null';
/** Its quotes are escaped where it lies in the text of a damaged value. */
const COORDINATE_IN_JSON = String.raw`'("(?:lat|lng)\\*":)(-?[0-9][0-9.e+-]*|"[0-9.-]+")'`;

/** Every record but a track's that says where a driver stood, with the SQL to forget that. */
export const PLACED_RECORDS = [
  { table: 'photos', time: 'taken_at', placed: 'lat is not null', forget: NO_PLACE },
  { table: 'bin_scans', time: 'scanned_at', placed: 'lat is not null', forget: NO_PLACE },
  { table: 'task_steps', time: 'at', placed: 'lat is not null', forget: NO_PLACE },
  {
    table: 'tickets',
    time: 'least(position_at, created_at)',
    placed: 'lat is not null',
    forget: `${NO_PLACE}, accuracy_m = null, position_at = null`,
  },
  {
    table: 'refused_work',
    time: 'received_at',
    placed: `change ~ ${COORDINATE_IN_JSON}`,
    forget: `change = regexp_replace(change, ${COORDINATE_IN_JSON}, '\\1null', 'g')`,
  },
];
