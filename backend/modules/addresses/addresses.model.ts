import { searchKey, searchWords } from '../../../domain/input/search';
import type { AddressSuggestion } from '../../../domain/wire';
import type { Write } from '../../core/companyWrite';
import type { Scope } from '../../core/context';
import { sha256 } from '../../core/tokens';

const SUGGESTIONS = 8;

export async function rememberAddress({ sql, companyId, now }: Write, site: AddressSuggestion) {
  const key = `${searchKey(site.customerName)} ${searchKey(site.address)}`;
  await sql.rows(
    `insert into addresses as known
       (company_id, search_hash, search_key, customer_name, address, lat, lng, used_at)
     values ($1, $2, $3, $4, $5, $6, $7, $8)
     on conflict (company_id, search_hash) do update set used_at = excluded.used_at,
       lat = coalesce(excluded.lat, known.lat), lng = coalesce(excluded.lng, known.lng)`,
    [companyId, sha256(key), key, site.customerName, site.address, site.lat, site.lng, now],
  );
}

export function findAddresses({ sql, companyId }: Scope, query: string) {
  // Search words hold only letters and digits, so none can act as a pattern.
  const patterns = searchWords(query).map((word) => `%${word}%`);
  const holdsEach = patterns.map((_, index) => `and search_key like $${index + 2}`).join(' ');
  return sql.rows<AddressSuggestion>(
    `select customer_name as "customerName", address, lat, lng from addresses
     where company_id = $1 ${holdsEach} order by used_at desc limit ${SUGGESTIONS}`,
    [companyId, ...patterns],
  );
}
