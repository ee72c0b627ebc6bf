import { ODOMETER_UNITS } from '../../../domain/records';
import { officeRoute } from '../../core/route';
import { edits, id, name, oneOf, shape, wholeNumber } from '../../core/schemas';
import { editCompany, getCompany, type Company, type CompanySettings } from './companies.service';

const days = wholeNumber(36_500).min(1).allow(null);
const settings = {
  name,
  timeZone: name.description('An IANA zone, like Europe/London'),
  odometerUnit: oneOf(ODOMETER_UNITS).description('For a vehicle that is added without one'),
  positionRetentionDays: days.description('Older positions are deleted. Null keeps them.'),
  photoRetentionDays: days.description('Older photos are deleted. Null keeps them.'),
};
const companyRecord = shape<Company>({ id, ...settings });

export const companyRoutes = [
  officeRoute('GET /v1/office/company', {
    summary: "Read the company's settings",
    answer: companyRecord,
    handle: ({ scope }) => getCompany(scope.sql, scope.companyId),
  }),
  officeRoute('PATCH /v1/office/company', {
    summary: "Change the company's settings",
    body: edits<CompanySettings>(settings),
    answer: companyRecord,
    handle: ({ write, body }) => write((tx) => editCompany(tx, body)),
  }),
];
