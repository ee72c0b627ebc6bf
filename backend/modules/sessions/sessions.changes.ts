export { workdayChanges as sessionChanges } from '../workdays/workdays.changes';
