import { numbersIn, searchKey, searchWords } from '../../../domain/input/search';
import type { AddressSuggestion } from '../../../domain/wire';
import type { Write } from '../../core/companyWrite';
import type { Scope } from '../../core/context';
import { sha256 } from '../../core/tokens';

const SUGGESTIONS = 8;

type Site = Pick<AddressSuggestion, 'customerName' | 'address'>;

const siteKey = (site: Site) => `${searchKey(site.customerName)} ${searchKey(site.address)}`;

/** What ties a task to its site, however either is spelt, written as PostgreSQL reads bytes. */
export const siteHash = (site: Site) => `\\x${sha256(siteKey(site)).toString('hex')}`;

const WHEN_KNOWN = {
  office: `customer_name = excluded.customer_name, address = excluded.address,
    lat = coalesce(excluded.lat, known.lat), lng = coalesce(excluded.lng, known.lng)`,
  // Where one driver stood only fills a gap, and moves no pin for the others.
  driver: 'lat = coalesce(known.lat, excluded.lat), lng = coalesce(known.lng, excluded.lng)',
};

export async function rememberAddresses(
  { sql, companyId, now }: Write,
  givenBy: keyof typeof WHEN_KNOWN,
  sites: AddressSuggestion[],
) {
  if (sites.length === 0) return;
  const rows = sites.map((site) => {
    const { customerName: name, address, lat, lng } = site;
    return { hash: siteHash(site), key: siteKey(site), name, address, lat, lng };
  });
  await sql.rows(
    `insert into addresses as known
       (company_id, search_hash, search_key, customer_name, address, lat, lng, used_at)
     select distinct on (hash) $1::uuid, hash, key, name, address, lat, lng, $2::timestamptz
     from json_to_recordset($3)
       as site (hash bytea, key text, name text, address text, lat float8, lng float8)
     order by hash, lat is null
     on conflict (company_id, search_hash)
     do update set used_at = excluded.used_at, ${WHEN_KNOWN[givenBy]}`,
    [companyId, now, JSON.stringify(rows)],
  );
}

/** An address that its last task has left was a mistake, and is offered no more. */
export async function forgetUnusedAddresses({ sql, companyId }: Write, sites: Site[]) {
  if (sites.length === 0) return;
  await sql.rows(
    `delete from addresses where company_id = $1 and search_hash = any($2::bytea[])
       and not exists (select from tasks where company_id = $1 and site_hash = search_hash)`,
    [companyId, sites.map(siteHash)],
  );
}

export function findAddresses({ sql, companyId }: Scope, query: string) {
  const values = [companyId];
  const slot = (value: string) => `$${values.push(value)}`;
  // Search words hold only letters and digits, so none can act as a pattern.
  const holdsEach = searchWords(query).map((word) => `and search_key like ${slot(`%${word}%`)}`);
  const wholeNumbers = numbersIn(query).map((word) => `address ~* ${slot(`\\m${word}\\M`)} desc`);
  return sql.rows<AddressSuggestion>(
    `select customer_name as "customerName", address, lat, lng from addresses
     where company_id = $1 ${holdsEach.join(' ')}
     order by ${[...wholeNumbers, 'used_at desc']} limit ${SUGGESTIONS}`,
    values,
  );
}
