import type { Write } from '../../core/companyWrite';
import { publishToCompany } from '../feed/feed.model';
import { vehicles } from './vehicles.model';
import type { VehicleFields } from './vehicles.validation';

// `in_use` follows from sessions, so only "off road" is stored.
const toColumns = ({ status, ...fields }: Partial<VehicleFields>) => ({
  ...fields,
  offRoad: status && status === 'off_road',
});

export const addVehicle = async (write: Write, fields: VehicleFields) =>
  publishToCompany(write, 'vehicles', await vehicles.insert(write, toColumns(fields)));

export const editVehicle = async (write: Write, id: string, fields: Partial<VehicleFields>) =>
  publishToCompany(write, 'vehicles', await vehicles.update(write, id, toColumns(fields)));
