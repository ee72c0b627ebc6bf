import type { Vehicle } from '../../../domain/records';
import type { Write } from '../../core/companyWrite';
import type { Sql } from '../../core/database';
import { invalid, notFound } from '../../core/errors';
import { checked, id, name } from '../../core/schemas';
import { issueKey } from '../officeKeys/officeKeys.model';

export interface CompanySettings {
  name: string;
  timeZone: string;
  /** For a vehicle that is added without one. */
  odometerUnit: Vehicle['odometerUnit'];
  /** Null keeps them for ever. */
  positionRetentionDays: number | null;
  photoRetentionDays: number | null;
}

export type Company = CompanySettings & { id: string };

const COMPANY = `id, name, time_zone as "timeZone", odometer_unit as "odometerUnit",
  position_retention_days as "positionRetentionDays", photo_retention_days as "photoRetentionDays"`;

async function knownTimeZone(sql: Sql, typed: string) {
  const [zone] = await sql.rows<{ name: string }>(
    'select name from pg_timezone_names where lower(name) = lower($1)',
    [typed.trim().replaceAll(' ', '_')],
  );
  if (!zone) throw invalid(`"${typed}" is not a time zone. Give one like Europe/London.`);
  return zone.name;
}

async function withFirstKey(sql: Sql, companyId: string) {
  const { key } = await issueKey(sql, companyId, { name: 'Office', role: 'full' });
  return { companyId, officeKey: key };
}

export async function addCompany(sql: Sql, companyName: string, timeZone: string) {
  const [company] = await sql.rows<{ id: string }>(
    'insert into companies (name, time_zone) values ($1, $2) returning id',
    [checked(name.label('NAME'), companyName), await knownTimeZone(sql, timeZone)],
  );
  return withFirstKey(sql, company!.id);
}

/** Every key goes, since whoever had one that leaked may have added more. */
export async function replaceOfficeKey(sql: Sql, typedId: string) {
  const company = await getCompany(sql, checked(id.label('COMPANY_ID'), typedId));
  await sql.rows(
    'update office_keys set revoked_at = now() where company_id = $1 and revoked_at is null',
    [company.id],
  );
  return withFirstKey(sql, company.id);
}

export const listCompanies = (sql: Sql) =>
  sql.rows<Company>(`select ${COMPANY} from companies order by name`);

export async function getCompany(sql: Sql, companyId: string) {
  const [company] = await sql.rows<Company>(`select ${COMPANY} from companies where id = $1`, [
    companyId,
  ]);
  if (!company) throw notFound('company');
  return company;
}

export async function editCompany({ sql, companyId }: Write, edits: Partial<CompanySettings>) {
  const company = { ...(await getCompany(sql, companyId)), ...edits };
  if (edits.timeZone) company.timeZone = await knownTimeZone(sql, edits.timeZone);
  await sql.rows(
    `update companies set (name, time_zone, odometer_unit, position_retention_days, photo_retention_days)
       = ($2, $3, $4, $5, $6) where id = $1`,
    [
      companyId,
      company.name,
      company.timeZone,
      company.odometerUnit,
      company.positionRetentionDays,
      company.photoRetentionDays,
    ],
  );
  return company;
}
