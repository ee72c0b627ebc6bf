import { createStore } from 'zustand/vanilla';

import { NO_ACTIVITY, type Activity } from '../domain/activity';

export const createActivityStore = () => createStore<Activity>(() => NO_ACTIVITY);
