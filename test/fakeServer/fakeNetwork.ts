import { REQUEST_TIMEOUT_MS, type RoomApi } from '@/lib/api/roomApi';
import { RoomError } from '@/lib/api/roomError';
import { toRoomError } from '@/lib/api/toRoomError';
import type { ErrorCode } from '@/lib/api/types';
import { refuse } from '@/test/fakeServer/fakeRoom';

export type CallName = keyof RoomApi | 'connect' | 'subscribe';
/** An error code is returned without the call reaching the server. */
export type Fault = 'lostRequest' | 'lostResponse' | 'proxyPage' | ErrorCode;
export type FakeNetwork = ReturnType<typeof createFakeNetwork>;

const throwUnreachable = (reason: string): never => {
  throw new RoomError('unreachable', `The fake network failed the call: ${reason}`);
};

const sleep = async (durationMs: number) => {
  if (durationMs > 0) await new Promise((resolve) => setTimeout(resolve, durationMs));
};

/** Like a real network, it shares no object between the two sides. */
export const copyAsJson = <Value>(value: Value): Value =>
  value === undefined ? value : JSON.parse(JSON.stringify(value));

/** One device's link to the fake server, with its switches. */
export const createFakeNetwork = () => {
  const faults: { callName: CallName | 'any'; fault: Fault }[] = [];
  const heldEvents: (() => void)[] = [];
  let isOffline = false;

  const takeFault = (name: CallName) => {
    const position = faults.findIndex(({ callName }) => callName === name || callName === 'any');
    return position === -1 ? undefined : faults.splice(position, 1)[0]?.fault;
  };

  const exchange = async <Result>(handle: () => Result, delayMs: number, fault?: Fault) => {
    if (isOffline || fault === 'lostRequest') throwUnreachable('request lost');
    await sleep(delayMs / 2);
    if (fault === 'proxyPage')
      throw toRoomError({ status: 404, data: '<h1>404</h1>', headers: {} });
    if (fault && fault !== 'lostResponse') refuse(fault as ErrorCode);
    const result = copyAsJson(handle());
    await sleep(delayMs / 2);
    return isOffline || fault === 'lostResponse' ? throwUnreachable('response lost') : result;
  };

  const network = {
    /** The round trip. Past the request timeout a call fails, and still reaches the server. */
    delayMs: 0,
    /** `held` events wait for `releaseEventsReversed`. */
    eventMode: 'delivered' as 'delivered' | 'held' | 'lost',
    /** Every attempted call, in order. */
    calls: [] as CallName[],
    /** One function for each open socket, which drops it. */
    openSockets: new Set<() => void>(),

    setOffline: (value: boolean) => {
      isOffline = value;
      if (isOffline) [...network.openSockets].forEach((dropSocket) => dropSocket());
    },

    failNext: (callName: CallName | 'any', fault: Fault, count = 1) => {
      faults.push(...Array.from({ length: count }, () => ({ callName, fault })));
    },

    clearFaults: () => void faults.splice(0),

    releaseEventsReversed: () => {
      network.eventMode = 'delivered';
      heldEvents
        .splice(0)
        .reverse()
        .forEach((deliver) => deliver());
    },

    sendCall: <Result>(name: CallName, handle: () => Result): Promise<Result> => {
      network.calls.push(name);
      const response = exchange(handle, network.delayMs, takeFault(name));
      if (network.delayMs < REQUEST_TIMEOUT_MS) return response;
      const timeout = sleep(REQUEST_TIMEOUT_MS).then(() => throwUnreachable('timeout'));
      return Promise.race([timeout, response]);
    },

    sendEvent: (deliver: () => void) => {
      if (network.eventMode === 'held') heldEvents.push(deliver);
      if (network.eventMode === 'delivered') void sleep(network.delayMs / 2).then(deliver);
    },
  };
  return network;
};
