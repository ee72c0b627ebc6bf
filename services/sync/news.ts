import type { RecordState } from '../../stores/recordStore';
import type { Core } from '../core';
import { taskNews } from '../work/taskNews';
import { officeReply } from '../work/ticketNews';
import { workdayNews } from '../workday/workdayNews';

/** Tells the driver what a pull changed, so that news from an hour offline is heard as well. */
export function announceNews({ stores, device }: Core, before: RecordState, after: RecordState) {
  const toast = workdayNews(before, after) ?? taskNews(before, after) ?? officeReply(before, after);
  if (!toast) return;
  stores.toast.setState({ toast });
  if (toast.tone === 'warning') device.alerts.chime();
}
