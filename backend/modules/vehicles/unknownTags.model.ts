import type { UnknownTag } from '../../../domain/records';
import { misreadingsOf } from '../../../domain/vehicles';
import type { ChangeHandler } from '../../core/changeHandler';
import type { Write } from '../../core/companyWrite';
import { defineTable } from '../../core/table';

const REGISTERED_WRONGLY = `select id from vehicles
  where company_id = r.company_id and nfc_tag_uid = any(r.misreadings)
  order by array_position(r.misreadings, nfc_tag_uid) limit 1`;

const CHOSEN_FROM_THE_LIST = `select vehicle_id from vehicle_sessions
  where operator_id = r.operator_id and method = 'manual' and not void
    and tstzrange(start_at, end_at) && tstzrange(r.at, r.at + interval '10 minutes')
  order by start_at desc limit 1`;

export const unknownTags = defineTable<UnknownTag>({
  name: 'unknown_tags',
  noun: 'unknown tag',
  columns: ['id', 'nfcTagUid', 'at', 'operatorId'],
  computed: { likelyVehicleId: `coalesce((${REGISTERED_WRONGLY}), (${CHOSEN_FROM_THE_LIST}))` },
  orderBy: 'at',
});

/** A phone with an old list may report a tag that has been registered since. */
export const recordSighting: ChangeHandler<'tag.sighting'> = (write, { at, data }, driver) =>
  write.sql.rows(
    `insert into unknown_tags as known (company_id, nfc_tag_uid, misreadings, at, operator_id)
     select $1, $2, $3, $4, $5
     where not exists (select from vehicles where company_id = $1 and nfc_tag_uid = $2)
     on conflict (company_id, nfc_tag_uid)
     do update set at = excluded.at, operator_id = excluded.operator_id
     where known.at < excluded.at`,
    [write.companyId, data.nfcTagUid, misreadingsOf(data.nfcTagUid), at, driver.operatorId],
  );

export const forgetUnknownTag = ({ sql, companyId }: Write, nfcTagUid: string) =>
  sql.rows('delete from unknown_tags where company_id = $1 and nfc_tag_uid = $2', [
    companyId,
    nfcTagUid,
  ]);
