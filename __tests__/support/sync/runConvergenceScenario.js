import * as fc from 'fast-check';
import assert from 'node:assert/strict';

import { listEncounters } from '@database/encounterRepository';
import { countPendingSyncOps } from '@database/syncOpRepository';

import { openNodeSocket } from '../../../dev/standIns/openNodeSocket';
import { BASE_TIME_MS } from '../factories';
import { EDITS } from './convergenceEdits';
import { createConvergenceModel } from './convergenceModel';
import { createTestAccount } from './createTestAccount';
import { failCall, loseReply } from './interceptors';

export const STEP_COUNT = 60;
const DAY_MS = 24 * 60 * 60 * 1000;
// One round uploads, one reissues encounters with their true status, one pulls those.
const FINAL_SYNC_ROUND_COUNT = 3;

const EVENTS = {
  sync: device => {
    device.interceptors = {};
    return device.sync();
  },
  goOnline: device => device.network.setOnline(true),
  goOffline: device => device.network.setOnline(false),
  restart: device => device.restart(),
  skewClock: (device, selectRow) => {
    device.clock.skewMs = selectRow([-DAY_MS, -3000, 0, 3000, DAY_MS]);
  },
  /** Syncs over a link that fails after a few calls, and stays broken. */
  breakLink: (device, selectRow) => {
    const interceptor = selectRow([loseReply, loseReply, failCall('network')]);
    const lastGoodCallCount = device.calls.length + selectRow([0, 1, 2, 3]);
    device.interceptors.default = call =>
      device.calls.length > lastGoodCallCount ? interceptor(call) : call.send();
    return device.sync();
  },
};

const ACTION_WEIGHTS = {
  sync: 8,
  editSegment: 8,
  editNote: 5,
  breakLink: 4,
  editLabel: 4,
  goOffline: 3,
  deleteSegment: 2,
  restart: 2,
  skewClock: 2,
};

const stepArbitrary = fc.record({
  action: fc.oneof(
    ...Object.keys({ ...EVENTS, ...EDITS }).map(action => ({
      arbitrary: fc.constant(action),
      weight: ACTION_WEIGHTS[action] ?? 1,
    })),
  ),
  deviceIndex: fc.nat(1),
  rowIndex: fc.nat(599),
});

function runStep({ action, rowIndex }, { device, model, value }) {
  const selectRow = rows => rows[rowIndex % rows.length];
  if (action in EVENTS) {
    return EVENTS[action](device, selectRow);
  }
  return device.database.transaction(async db => {
    const encounter = selectRow(await listEncounters(db));
    const runEdit = encounter ? EDITS[action] : EDITS.createEncounter;
    await runEdit({ db, model, value, encounter, selectRow });
  });
}

function summarizeRows({ encounters, segments, notes }) {
  const summarizeRow = ({ id, updatedAt }, value, status) => ({
    id,
    updatedAt,
    value,
    status,
  });
  return [
    ...encounters.map(row => summarizeRow(row, row.patientLabel, row.status)),
    ...segments.map(row => summarizeRow(row, row.text)),
    ...notes.map(row => summarizeRow(row, row.sections[0].body)),
  ].sort((first, second) => (first.id < second.id ? -1 : 1));
}

/** Reads whole tables, so that a row whose encounter is gone is noticed. */
async function readDeviceRows({ database }) {
  const notes = await database.query(
    'SELECT id, sections, updated_at AS updatedAt FROM notes',
  );
  return {
    encounters: await listEncounters(database),
    segments: await database.query(
      'SELECT id, text, updated_at AS updatedAt FROM segments',
    ),
    notes: notes.map(row => ({ ...row, sections: JSON.parse(row.sections) })),
  };
}

async function checkConvergence(account, devices, model) {
  for (let round = 0; round < FINAL_SYNC_ROUND_COUNT; round += 1) {
    for (const device of devices) {
      await EVENTS.sync(device);
    }
  }
  const serverRows = summarizeRows(await account.readServerRows());
  model.checkRows(serverRows);
  for (const device of devices) {
    assert.deepEqual(summarizeRows(await readDeviceRows(device)), serverRows);
    assert.equal(await countPendingSyncOps(device.database), 0);
  }
}

/**
 * Runs the steps of `seed` on two devices of a new account on `server`, and
 * rejects unless both end with the rows that the model expects. The seed fixes
 * the steps; the engines run concurrently with them, so their timing varies.
 */
export async function runConvergenceScenario(server, seed) {
  const account = createTestAccount(server);
  const model = createConvergenceModel();
  let nowMs = BASE_TIME_MS;

  async function addDevice() {
    const clock = { skewMs: 0 };
    const device = await account.addDevice({
      getNowMs: () => nowMs + clock.skewMs,
      openSocket: openNodeSocket,
    });
    return Object.assign(device, { clock });
  }

  try {
    const devices = [await addDevice(), await addDevice()];
    const steps = fc.sample(stepArbitrary, {
      seed,
      numRuns: STEP_COUNT,
      unbiased: true,
    });
    for (const [stepIndex, step] of steps.entries()) {
      nowMs += 1000;
      const device = devices[step.deviceIndex];
      await runStep(step, { device, model, value: `step ${stepIndex}` });
    }
    await checkConvergence(account, devices, model);
  } finally {
    await account.stopDevices();
  }
}
