import type { Write } from '../../core/companyWrite';
import type { Sql } from '../../core/database';
import { invalid, notFound } from '../../core/errors';
import { checked, id, name } from '../../core/schemas';
import { newToken } from '../auth/auth.secrets';

export interface CompanySettings {
  name: string;
  timeZone: string;
  /** Null keeps positions for ever. */
  positionRetentionDays: number | null;
}

export type Company = CompanySettings & { id: string };

const COMPANY =
  'id, name, time_zone as "timeZone", position_retention_days as "positionRetentionDays"';

async function knownTimeZone(sql: Sql, typed: string) {
  const [zone] = await sql.rows<{ name: string }>(
    'select name from pg_timezone_names where lower(name) = lower($1)',
    [typed.trim().replaceAll(' ', '_')],
  );
  if (!zone) throw invalid(`"${typed}" is not a time zone. Give one like Europe/London.`);
  return zone.name;
}

export async function addCompany(sql: Sql, companyName: string, timeZone: string) {
  const { token: officeKey, tokenHash } = newToken('office');
  const [company] = await sql.rows<{ id: string }>(
    'insert into companies (name, time_zone, office_key_hash) values ($1, $2, $3) returning id',
    [checked(name.label('NAME'), companyName), await knownTimeZone(sql, timeZone), tokenHash],
  );
  return { companyId: company!.id, officeKey };
}

export async function replaceOfficeKey(sql: Sql, companyId: string) {
  const { token: officeKey, tokenHash } = newToken('office');
  const [company] = await sql.rows<{ id: string }>(
    'update companies set office_key_hash = $2 where id = $1 returning id',
    [checked(id.label('COMPANY_ID'), companyId), tokenHash],
  );
  if (!company) throw notFound('company');
  return { companyId: company.id, officeKey };
}

export const listCompanies = (sql: Sql) =>
  sql.rows<Company>(`select ${COMPANY} from companies order by name`);

export async function getCompany(sql: Sql, companyId: string) {
  return (
    await sql.rows<Company>(`select ${COMPANY} from companies where id = $1`, [companyId])
  )[0]!;
}

export async function editCompany({ sql, companyId }: Write, edits: Partial<CompanySettings>) {
  const company = { ...(await getCompany(sql, companyId)), ...edits };
  if (edits.timeZone) company.timeZone = await knownTimeZone(sql, edits.timeZone);
  await sql.rows(
    'update companies set name = $2, time_zone = $3, position_retention_days = $4 where id = $1',
    [companyId, company.name, company.timeZone, company.positionRetentionDays],
  );
  return company;
}
