import assert from 'node:assert/strict';

import type { LibraryRecord } from '@/domain/records';
import { COMPACTION_INTERVAL_MS } from '@/features/sync/engine/compaction';
import { CloudStorageError } from '@/services/CloudStorage';

import { createInMemoryCloudFiles } from '../fakes/fakeCloudStorage';
import { createInMemoryDatabase } from '../fakes/inMemoryDatabase';
import { createSeededRandom, type SeededRandom } from '../seededRandom';
import { findTexts, listReachableTexts, SimulatedReader } from './SimulatedReader';
import { readCloudText, START_TIME, TestDevice } from './TestDevice';
import { UnreliableCloud } from './UnreliableCloud';

const STEP_COUNT = 160;
const LATE_JOIN_STEP = 110;
const HOUR_MS = 3_600_000;
const MAX_CLOCK_SKEW_MS = 48 * HOUR_MS;
const MAX_SETTLING_ROUND_COUNT = 10;

export interface SimulationSummary {
  textCount: number;
  conflictCopyCount: number;
  purgedTextCount: number;
}

/** Vectors may differ in the losing versions that they cover, which no reader can see. */
function omitVersionVectors(records: LibraryRecord[]): string[] {
  return records.map((record) => JSON.stringify({ ...record, versionVector: undefined }));
}

class Simulation {
  private readonly devices: TestDevice[] = [];
  private readonly clockSkewsMs = new Map<string, number>();
  private readonly cloud: UnreliableCloud;
  private readonly reader: SimulatedReader;
  private now = START_TIME;
  private uuidCount = 0;

  constructor(private readonly random: SeededRandom) {
    this.cloud = new UnreliableCloud(random);
    this.reader = new SimulatedReader(random);
  }

  async addDevice(installId: string) {
    this.skewClock(installId);
    const getNow = () => this.now + (this.clockSkewsMs.get(installId) ?? 0);
    const createUuid = () => `uuid-${(this.uuidCount += 1)}`;
    const database = await createInMemoryDatabase({ installId, getNow, createUuid });
    const storage = this.cloud.connectDevice();
    const device = new TestDevice(database, { installId, getNow, storage });
    this.devices.push(device);
    return device;
  }

  private skewClock(installId: string) {
    this.clockSkewsMs.set(
      installId,
      this.random.nextInteger(-MAX_CLOCK_SKEW_MS, MAX_CLOCK_SKEW_MS),
    );
  }

  async runStep() {
    this.now += this.random.nextInteger(0, HOUR_MS);
    const device = this.random.pickItem(this.devices);
    const choice = this.random.nextFloat();
    if (choice < 0.003) return this.cloud.files.clear();
    if (choice < 0.03) return this.skewClock(device.context.installId);
    if (choice < 0.55) return this.reader.makeChange(device);
    await device.runSync().catch((error: unknown) => {
      if (!(error instanceof CloudStorageError)) throw error;
    });
  }

  /** Syncs without faults until a whole round, with compaction due in it, changes no file. */
  async settleDevices() {
    this.cloud.hasFaults = false;
    const formatListing = () => [...this.cloud.files.keys()].join();
    for (let roundIndex = 0; roundIndex < MAX_SETTLING_ROUND_COUNT; roundIndex += 1) {
      const previousListing = formatListing();
      this.now += COMPACTION_INTERVAL_MS + 2 * MAX_CLOCK_SKEW_MS;
      for (const device of this.devices) await device.runSync();
      if (formatListing() === previousListing) return;
    }
    assert.fail(`Devices still write after ${MAX_SETTLING_ROUND_COUNT} rounds`);
  }

  /** A new device has only the cloud to go by, so it also shows that the cloud is complete. */
  async checkOutcome(): Promise<SimulationSummary> {
    const newDevice = await this.addDevice('new');
    assert.equal((await newDevice.runSync()).unreadFileCount, 0, 'Damaged files remain');
    const records = await newDevice.listRecords();
    for (const device of this.devices) {
      assert.deepEqual(omitVersionVectors(await device.listRecords()), omitVersionVectors(records));
      assert.equal(await device.countPendingChanges(), 0, 'Changes are still pending');
    }

    const reachableTexts = await listReachableTexts(newDevice);
    const { expectedTexts, purgedTexts } = this.reader;
    const lostTexts = [...expectedTexts].filter((text) => !reachableTexts.includes(text));
    assert.equal(lostTexts.length, 0, `Lost texts: ${lostTexts}`);

    // A concurrent change on another device can keep a purged text in a record.
    const storedTexts = findTexts(records);
    const removedTexts = [...purgedTexts].filter((text) => !storedTexts.includes(text));
    const cloudText = await readCloudText(createInMemoryCloudFiles(this.cloud.files));
    const leakedTexts = removedTexts.filter((text) => cloudText.includes(text));
    assert.equal(leakedTexts.length, 0, `Purged texts in the cloud: ${leakedTexts}`);

    return {
      textCount: expectedTexts.size,
      conflictCopyCount: records.filter((record) => record.deletionReason === 'conflict').length,
      purgedTextCount: removedTexts.length,
    };
  }
}

/** Runs three devices and a late joiner. Rejects if they diverge, lose text or leave purged text. */
export async function runSimulation(seed: number): Promise<SimulationSummary> {
  const simulation = new Simulation(createSeededRandom(seed));
  for (const installId of ['first', 'second', 'third']) await simulation.addDevice(installId);
  for (let stepIndex = 0; stepIndex < STEP_COUNT; stepIndex += 1) {
    if (stepIndex === LATE_JOIN_STEP) await simulation.addDevice('late');
    await simulation.runStep();
  }
  await simulation.settleDevices();
  return simulation.checkOutcome();
}
