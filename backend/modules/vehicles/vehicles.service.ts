import { bareCode } from '../../../domain/input/text';
import type { Vehicle } from '../../../domain/records';
import type { Write } from '../../core/companyWrite';
import { HttpRefusal } from '../../core/errors';
import { getCompany } from '../companies/companies.service';
import { publishToCompany } from '../feed/feed.model';
import { forgetUnknownTag } from './unknownTags.model';
import { vehicles } from './vehicles.model';
import type { NewVehicle, VehicleEdits } from './vehicles.validation';

/** The key to store with a registration that no vehicle in service has. */
async function freeRegistrationKey({ sql, companyId }: Write, registration: string) {
  const key = bareCode(registration);
  const candidates = await sql.rows<{ registration: string }>(
    `select registration from vehicles
     where company_id = $1 and retired_at is null
       and (registration_key = $2 or registration_key is null)`,
    [companyId, key],
  );
  const twin = candidates.find((other) => bareCode(other.registration) === key);
  if (!twin) return key;
  throw new HttpRefusal(
    409,
    'already_exists',
    `Another vehicle already has the registration ${twin.registration}. Edit or retire that one.`,
  );
}

/** No driver can take a retired vehicle, so a task left on it would be on nobody's list. */
async function refuseIfInUse({ sql }: Write, { id, registration, holder }: Vehicle) {
  if (holder) {
    const message = `${holder.operatorName} holds ${registration}. First call POST /v1/office/sessions/${holder.sessionId}/end.`;
    throw new HttpRefusal(409, 'in_use', message);
  }
  const open = await sql.rows<{ id: string }>(
    `select id from tasks
     where assigned_vehicle_id = $1 and finished_at is null and cancelled_at is null`,
    [id],
  );
  if (open[0]) {
    const message = `${registration} has open tasks (${open.length}), such as ${open[0].id}. First move or cancel them.`;
    throw new HttpRefusal(409, 'in_use', message);
  }
}

function refuseIfPutToWork(edits: VehicleEdits) {
  if (edits.nfcTagUid || edits.status === 'available') {
    const message = 'A retired vehicle has no tag and is off the road. Send "retired": false too.';
    throw new HttpRefusal(409, 'retired', message);
  }
}

async function announce(write: Write, vehicle: Vehicle) {
  if (vehicle.nfcTagUid) await forgetUnknownTag(write, vehicle.nfcTagUid);
  return publishToCompany(write, 'vehicles', vehicle);
}

export async function addVehicle(write: Write, { status, ...fields }: NewVehicle) {
  const company = await getCompany(write.sql, write.companyId);
  const vehicle = await vehicles.insert(write, {
    ...fields,
    odometerUnit: fields.odometerUnit ?? company.odometerUnit,
    registrationKey: await freeRegistrationKey(write, fields.registration),
    // `in_use` follows from sessions, so only "off road" is stored.
    offRoad: status === 'off_road',
  });
  return announce(write, vehicle);
}

export async function editVehicle(write: Write, id: string, edits: VehicleEdits) {
  const before = await vehicles.get(write, id);
  const { status, retired = Boolean(before.retiredAt), ...fields } = edits;
  const { registration = before.registration } = fields;
  if (retired && !before.retiredAt) await refuseIfInUse(write, before);
  if (retired) refuseIfPutToWork(edits);
  // Two vehicles that shared a registration before it had to be unique can both still be edited.
  const keepsRegistration =
    !before.retiredAt && bareCode(registration) === bareCode(before.registration);

  const vehicle = await vehicles.update(write, id, {
    ...fields,
    offRoad: status && status === 'off_road',
    nfcTagUid: retired ? null : fields.nfcTagUid,
    retiredAt: retired ? (before.retiredAt ?? write.now) : null,
    registrationKey:
      retired || keepsRegistration ? undefined : await freeRegistrationKey(write, registration),
  });
  return announce(write, vehicle);
}
