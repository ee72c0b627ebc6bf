import { randomUUID } from 'node:crypto';

import type { NodePhone } from '../../dev/node/nodePhone';
import type { ChangeType } from '../../domain/changes';
import { where } from '../../domain/collections';
import type { RecordKind, RecordTypes, Shift, Vehicle } from '../../domain/records';
import { Refusal } from '../../domain/refusal';
import { openBreak } from '../../domain/shifts';
import { isOpen } from '../../domain/tasks';
import { cameraUri, newJpeg, STROKES, YARD } from '../standIn/samples';
import type { Ledger, Receipt } from './ledger';

/** One thing that a driver does, chosen from what the screen shows. It may find nothing to do. */
export type Deed = (app: NodePhone, ledger: Ledger) => Promise<Receipt[]>;

const shown = (app: NodePhone) => app.stores.records.getState();

const receipt = <K extends RecordKind>(
  type: ChangeType,
  data: object,
  kind: K,
  test: (record: RecordTypes[K], all: RecordTypes[K][]) => unknown,
): Receipt => ({ type, data, record: [kind, test] });

function nextTask(app: NodePhone) {
  const { tasks, workday } = shown(app);
  return where(
    tasks,
    (task) => isOpen(task) && task.assignedVehicleId === workday.session?.vehicleId,
  ).at(0);
}

async function takePhoto(app: NodePhone, ledger: Ledger) {
  const jpeg = newJpeg();
  const photoId = await app.photos.keep(cameraUri(jpeg));
  ledger.photos.set(photoId, jpeg);
  return photoId;
}

const photoReceipt = (photoId: string) =>
  receipt('photo.add', { photoId }, 'photos', (it) => it.id === photoId && it.remoteUrl);

const stepReceipt = (taskId: string, step: 'start' | 'arrive' | 'complete' | 'fail') =>
  receipt(
    `task.${step}`,
    { taskId },
    'tasks',
    (it) => it.id === taskId && it.steps.some(({ type }) => type.endsWith(step)),
  );

export const scan =
  (vehicle: Vehicle): Deed =>
  async (app) => {
    if (shown(app).workday.session) return [];
    const setback = await app.tapTag(vehicle.nfcTagUid, { takeOver: true });
    if (setback?.kind === 'not_saved') throw new Refusal('not_saved', setback.message);
    if (setback) return [];
    const { id } = shown(app).workday.session!;
    return [
      receipt(
        'session.start',
        { sessionId: id, vehicleId: vehicle.id },
        'sessions',
        (it) => it.id === id,
      ),
    ];
  };

export const leaveVehicle: Deed = async (app) => {
  const id = shown(app).workday.session?.id;
  if (!id) return [];
  await app.shift.leaveVehicle();
  return [receipt('session.end', { sessionId: id }, 'sessions', (it) => it.id === id && it.endAt)];
};

export const undoScan: Deed = async (app) => {
  const id = shown(app).workday.session?.id;
  await app.shift.undoScan();
  return [receipt('session.undo', { sessionId: id }, 'sessions', (it) => it.id === id && it.void)];
};

export const startOrEndBreak: Deed = async (app) => {
  const { shift } = shown(app).workday;
  if (!shift) return [];
  const ending = openBreak(shift);
  await (ending ? app.shift.endBreak() : app.shift.startBreak());
  const { id: breakId, start } = ending ?? shown(app).shifts.get(shift.id)!.breaks.at(-1)!;
  const holdsIt = ({ breaks }: Shift) =>
    breaks.some((it) => it.id === breakId && (it.end || !ending));
  // The driver had already ended this shift on another phone, and a clock-out cuts its breaks.
  const cutsIt = ({ id, clockOut }: Shift) => id === shift.id && clockOut && clockOut < start;
  const isKept = (it: Shift, all: Shift[]) => (all.some(holdsIt) ? holdsIt(it) : cutsIt(it));
  return [receipt(ending ? 'break.end' : 'break.start', { breakId }, 'shifts', isKept)];
};

export const endShift: Deed = async (app) => {
  if (!shown(app).workday.shift) return [];
  const id = await app.shift.endShift({ typed: '18,400', confirmed: true });
  return [
    receipt(
      'shift.end',
      { shiftId: id, endOdometer: 18_400 },
      'shifts',
      (it) => it.id === id && it.clockOut,
    ),
  ];
};

export const addTask: Deed = async (app) => {
  if (!shown(app).workday.session) return [];
  const site = { customerName: 'Walk-up', address: '3 Mill Lane', ...YARD };
  const id = await app.tasks.create({
    ...site,
    type: 'skip_exchange',
    containerSize: '',
    instructions: '',
    orderRef: '',
  });
  return [receipt('task.create', { taskId: id }, 'tasks', (it) => it.id === id)];
};

/** Start, Arrive, photo, signature or Complete: whichever the first open task needs next. */
export const advanceTask: Deed = async (app, ledger) => {
  const task = nextTask(app);
  if (!task) return addTask(app, ledger);
  const taskId = task.id;
  const { photos, signatures } = shown(app);
  const step = async (name: 'start' | 'arrive' | 'complete') => {
    await app.tasks[name](taskId);
    return [stepReceipt(taskId, name)];
  };
  if (task.status !== 'on_site') return step(task.status === 'assigned' ? 'start' : 'arrive');
  if (where(photos, (it) => it.parentId === taskId).length === 0) {
    const photoId = await takePhoto(app, ledger);
    await app.proof.addPhoto(taskId, photoId);
    return [photoReceipt(photoId)];
  }
  if (where(signatures, (it) => it.taskId === taskId).length > 0) return step('complete');
  const signerName = randomUUID();
  await app.proof.addSignature(taskId, signerName, STROKES);
  return [
    receipt('signature.add', { signerName }, 'signatures', (it) => it.signerName === signerName),
  ];
};

export const failTask: Deed = async (app) => {
  const taskId = nextTask(app)?.id;
  if (!taskId) return [];
  await app.tasks.fail(taskId, 'Road closed');
  return [stepReceipt(taskId, 'fail')];
};

export const scanBin: Deed = async (app) => {
  const taskId = nextTask(app)?.id;
  if (!taskId) return [];
  const { chipCode } = await app.proof.scanBin(taskId, randomUUID());
  return [receipt('bin.scan', { chipCode }, 'binScans', (it) => it.chipCode === chipCode)];
};

/** Asks the bridge, or types the weight in if it has not answered. */
export const weigh: Deed = async (app, ledger) => {
  const taskId = nextTask(app)?.id;
  const [weighbridgeId] = shown(app).weighbridges.keys();
  if (!taskId || !weighbridgeId) return [];
  const unanswered = () =>
    where(shown(app).weighs, (it) => it.taskId === taskId && it.weightKg === null);
  if (unanswered().length === 0) {
    await app.weighing.request(taskId, 'gross', weighbridgeId);
    const weighId = unanswered().at(-1)!.id;
    return [receipt('weigh.request', { weighId }, 'weighs', (it) => it.id === weighId)];
  }
  const [ticketNo, photoId] = [randomUUID(), await takePhoto(app, ledger)];
  await app.weighing.enterByHand(taskId, 'gross', {
    weighbridgeId,
    weight: '9000',
    ticketNo,
    photoIds: [photoId],
  });
  const [{ id }] = where(shown(app).weighs, (it) => it.ticketNo === ticketNo);
  return [
    receipt('weigh.manual', { ticketNo }, 'weighs', (it) => it.id === id && it.weightKg === 9000),
    photoReceipt(photoId),
  ];
};

export const raiseTicket: Deed = async (app, ledger) => {
  const notes = randomUUID();
  const photoIds = [await takePhoto(app, ledger), await takePhoto(app, ledger)];
  await app.tickets.raise({
    category: 'incident',
    notes,
    taskId: nextTask(app)?.id ?? null,
    photoIds,
  });
  return [
    receipt('ticket.create', { notes }, 'tickets', (it) => it.notes === notes),
    ...photoIds.map(photoReceipt),
  ];
};

export const replyToTicket: Deed = async (app) => {
  const [ticketId] = shown(app).tickets.keys();
  if (!ticketId) return [];
  const body = randomUUID();
  await app.tickets.reply(ticketId, body);
  return [receipt('ticket.reply', { body }, 'messages', (it) => it.body === body)];
};
