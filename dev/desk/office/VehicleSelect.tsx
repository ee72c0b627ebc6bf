import type { ComponentProps } from 'react';

import { optionsOf, Select } from '../parts/controls';
import { useVehicles } from './officeContext';

export function VehicleSelect(select: Omit<ComponentProps<typeof Select>, 'options'>) {
  const options = optionsOf(useVehicles(), ({ registration, holder }) =>
    holder ? `${registration} · ${holder.operatorName}` : registration,
  );
  return <Select options={options} {...select} />;
}
