import * as fc from 'fast-check';

import { advanceTime, buildZikirRoom, HATIM } from '@/test/fakeServer/arrangeRoom';
import { createFakeDevice } from '@/test/fakeServer/fakeDevice';
import { createFakeServer } from '@/test/fakeServer/fakeServer';
import { stopTestDevices } from '@/test/fakeServer/testDevice';

const SETTINGS = { seed: 1453, numRuns: 80 };
const DEVICE_COUNT = 3;

jest.useFakeTimers();
// The backoff's jitter would otherwise make a seed unrepeatable.
beforeAll(() => jest.spyOn(Math, 'random').mockReturnValue(0.5));

const buildStep = (kind, value = fc.constant(null)) =>
  fc.record({ kind: fc.constant(kind), deviceIndex: fc.nat(DEVICE_COUNT - 1), value });

const FAULT_STEPS = [
  buildStep('fail', fc.constantFrom('lostRequest', 'lostResponse', 'proxyPage', 'internal_error')),
  buildStep('loseWriteResponse'),
  buildStep('setOffline', fc.boolean()),
  buildStep('setDelay', fc.constantFrom(0, 300, 4000, 25_000)),
  buildStep('setEventMode', fc.constantFrom('held', 'lost')),
  buildStep('releaseEvents'),
  buildStep('restart'),
  buildStep('wait', fc.constantFrom(100, 700, 2100, 12_000)),
];

const buildScenario = (writeSteps) =>
  fc.array(fc.oneof(fc.oneof(...writeSteps), fc.oneof(...FAULT_STEPS)), {
    maxLength: 80,
    size: 'max',
  });

const runStep = async (device, roomId, { kind, value }) => {
  const { network, roomSync } = device;
  const actions = {
    fail: () => network.failNext('any', value),
    loseWriteResponse: () => network.failNext('sendWrite', 'lostResponse'),
    setOffline: () => network.setOffline(value),
    setDelay: () => (network.delayMs = value),
    setEventMode: () => (network.eventMode = value),
    releaseEvents: () => network.releaseEventsReversed(),
    restart: async () => {
      await device.restartApp();
      device.roomSync.watchRoom(roomId);
    },
    wait: () => advanceTime(value),
  };
  await (actions[kind] ?? (() => roomSync[kind](roomId, value ?? undefined)))();
  await advanceTime();
};

/** Plays the steps, repairs the network, and waits without any user action. */
const runScenario = async (newRoom, steps, afterStep = () => undefined) => {
  const server = createFakeServer();
  const devices = Array.from({ length: DEVICE_COUNT }, () => createFakeDevice(server));
  const { id: roomId, code } = await devices[0].roomSync.createRoom(newRoom);
  await devices[1].roomSync.joinRoom(code, 'Mehmet');
  await devices[2].roomSync.joinRoom(code, 'Zeynep');
  devices.forEach(({ roomSync }) => roomSync.watchRoom(roomId));

  for (const step of steps) {
    await runStep(devices[step.deviceIndex], roomId, step);
    afterStep(step, devices[step.deviceIndex].getView(roomId));
  }
  for (const { network } of devices) {
    network.clearFaults();
    network.delayMs = 0;
    network.setOffline(false);
    network.releaseEventsReversed();
  }
  await advanceTime(120_000);
  stopTestDevices();

  const records = server.getRecords(roomId);
  for (const device of devices) {
    expect(device.getView(roomId)).toMatchObject({ ...records, pendingWriteCount: 0 });
    expect(device.isOffline()).toBe(false);
  }
  return records;
};

it('converges on exactly the counts that were tapped, and shows them at every step', async () => {
  const amount = fc.integer({ min: 1, max: 50 });
  const scenario = buildScenario([buildStep('countZikir', amount), buildStep('undoZikir', amount)]);

  const property = fc.asyncProperty(scenario, async (generatedSteps) => {
    // The first count is large enough that no undo reaches 0.
    const openingSteps = [0, 1, 2].map((deviceIndex) => ({
      kind: 'countZikir',
      deviceIndex,
      value: 5000,
    }));
    const expectedCounts = [0, 0, 0];
    const checkCount = ({ kind, deviceIndex, value }, view) => {
      if (kind === 'countZikir') expectedCounts[deviceIndex] += value;
      if (kind === 'undoZikir') expectedCounts[deviceIndex] -= value;
      expect(view.myShare.count).toBe(expectedCounts[deviceIndex]);
    };

    const steps = [...openingSteps, ...generatedSteps];
    const { shares } = await runScenario(buildZikirRoom(1_000_000), steps, checkCount);

    expect(shares.map(({ count }) => count)).toEqual(expectedCounts);
  });
  await fc.assert(property, SETTINGS);
});

it("converges on the server's tasks when devices compete for them", async () => {
  const index = fc.integer({ min: 1, max: 5 });
  const scenario = buildScenario([
    buildStep('takeTask'),
    buildStep('claimTasks', fc.uniqueArray(index, { minLength: 1, maxLength: 3 })),
    ...['releaseTask', 'completeTask', 'reopenTask'].map((kind) => buildStep(kind, index)),
    buildStep('addMember', fc.constantFrom('Babaanne', 'Dede')),
  ]);

  const property = fc.asyncProperty(scenario, async (steps) => {
    await runScenario(HATIM, steps);
  });
  await fc.assert(property, SETTINGS);
});
