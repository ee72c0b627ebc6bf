import { createContext, useContext } from 'react';

import type { Services } from '../services/createServices';
import type { Views } from '../services/device/views/views';

export const ServicesContext = createContext<(Services & { views: Views }) | null>(null);

export const useServices = () => useContext(ServicesContext)!;
