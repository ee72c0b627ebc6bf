import { expect } from '@playwright/test';

import type { Task, Vehicle } from '../../../domain/records';
import type { Phone } from '../support/phone';
import { partsOf } from './screen';

/** A phone, with the things that a driver does on it again and again. */
export function appOn(phone: Phone) {
  const parts = partsOf(phone.screen);
  const { tap, card, field, heading, sheet, badge, openTab } = parts;

  const synced = () => expect(badge('Synced')).toBeVisible();
  /** On Vehicle Scan, with the company's vehicles on the phone. */
  const readyToScan = () => expect(parts.text('Vehicles and tasks up to date')).toBeVisible();

  const openTask = async ({ customerName }: Pick<Task, 'customerName'>) => {
    await card(customerName).click();
    await expect(heading(customerName)).toBeVisible();
  };

  async function shoot() {
    await tap('Take photo');
    await expect(sheet('Camera')).toBeHidden();
  }

  return {
    ...phone,
    ...parts,
    openTask,
    answerSystem: (name: string) => phone.systemPrompt.getByRole('button', { name }).click(),
    synced,
    readyToScan,

    async startShiftAt(instant: string, vehicle: Vehicle) {
      await phone.signIn();
      await readyToScan();
      await phone.advanceClockTo(instant);
      await phone.tapTag(vehicle);
      await synced();
    },

    async draftTicket(notes: string) {
      await openTab('Tickets');
      await tap('New ticket');
      await field('What happened?').fill(notes);
    },

    async arriveAt(task: Pick<Task, 'customerName'>) {
      await openTask(task);
      await tap('Start');
      await tap('Arrive');
    },

    /** From Task Detail. */
    async photograph() {
      await card(/^Photo/).click();
      await shoot();
    },

    /** In a form. */
    async addPhoto() {
      await tap('Add photo');
      await shoot();
    },

    async getSignature(signerName: string) {
      await card(/^Signature/).click();
      await field('Signer’s name').fill(signerName);
      await phone.drawSignature();
      await tap('Save signature');
      await expect(card(/^Signature/)).toContainText('Signed');
    },

    async leaveVehicle(odometer = '') {
      await openTab('Shift');
      await tap('Leave vehicle');
      await field(/^Odometer/).fill(odometer);
      await tap('Leave vehicle');
      await expect(heading('Scan vehicle')).toBeVisible();
    },

    /** In the End Shift sheet of a shift left running. */
    async typeFinish(time: string) {
      await parts.choice('Another time').click();
      await field('Finish time').fill(time);
    },

    /** From the End Shift sheet to the summary. */
    async confirmEndOfShift(odometer: string) {
      await field(/^Odometer/).fill(odometer);
      await tap('End shift');
      await expect(sheet('Shift ended')).toBeVisible();
    },
  };
}

export type App = ReturnType<typeof appOn>;
