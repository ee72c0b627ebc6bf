import type { RecordKind } from '../../../domain/records';
import type { Instant } from '../../../domain/time';
import type { Scope } from '../../core/context';

interface FeedHead {
  /** Changes whenever positions may have been reused, as after a restore or a fail-over. */
  epoch: string;
  position: number;
  dayStart: Instant;
  dayEnd: Instant;
}

export async function readFeedHead({ sql, companyId, now }: Scope) {
  const [head] = await sql.rows<FeedHead>(
    `select
       left(md5(concat('feed'::regclass::oid, iso(pg_postmaster_start_time()), time_zone)), 8) as epoch,
       coalesce((select max(position) from feed where company_id = $1), 0) as position,
       midnight at time zone time_zone as "dayStart",
       (midnight + interval '1 day') at time zone time_zone as "dayEnd"
     from companies, date_trunc('day', $2::timestamptz at time zone time_zone) midnight
     where id = $1`,
    [companyId, now],
  );
  return head!;
}

/** Entries of one kind, with each record's position beside its id. */
export interface FeedLot {
  kind: RecordKind;
  ids: string[];
  positions: number[];
}

export const readFeed = (
  { sql, companyId }: Scope,
  operatorId: string,
  { after, upTo, limit }: { after: number; upTo: number; limit: number },
) =>
  sql.rows<FeedLot>(
    `select kind, json_agg(record_id) as ids, json_agg(position) as positions from (
       select * from feed
       where company_id = $1 and position > $3 and position <= $4
         and (operator_id is null or operator_id = $2)
       order by position limit $5) page
     group by kind`,
    [companyId, operatorId, after, upTo, limit],
  );
