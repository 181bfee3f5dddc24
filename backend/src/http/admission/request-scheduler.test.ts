import { afterEach, beforeEach, expect, it, vi } from 'vitest';

import {
  CPU_BURST_MS,
  CPU_SHARE,
  IO_BOUND_MAX_CONCURRENCY,
  MAX_CONCURRENCY,
  THROTTLE_DELAY_FACTOR,
} from './client-queue';
import { EventLoopMeter } from './event-loop-meter';
import { MAX_REQUEST_COUNT, RequestScheduler } from './request-scheduler';

const SIMULATION_MS = 8000;

let activeMs;
let scheduler;
let runningRequests;

beforeEach(() => {
  vi.useFakeTimers();
  activeMs = 0;
  runningRequests = [];
  scheduler = new RequestScheduler(
    new EventLoopMeter(() => ({ eventLoopMs: activeMs, cpuMs: activeMs })),
  );
});
afterEach(() => vi.useRealTimers());

function addRequest(clientKey, routeKey, ioBoundCostMs) {
  const request = {
    clientKey,
    routeKey,
    ioBoundCostMs,
    arrivalTimeMs: performance.now(),
    start: () => runningRequests.push(request),
  };
  return scheduler.addRequest(clientKey, request);
}

function countAcceptedRequests(requestCount, ...parameters) {
  return Array.from({ length: requestCount }, () => addRequest(...parameters)).filter(Boolean)
    .length;
}

/** Simulates connections that each repeat their request. Returns the event loop's utilization. */
function simulateLoad(costMs, onRequestEnd = (_request) => {}) {
  const startTimeMs = performance.now();
  while (performance.now() - startTimeMs < SIMULATION_MS) {
    const request = runningRequests.shift();
    if (request) activeMs += costMs;
    vi.advanceTimersByTime(request ? costMs : 1);
    if (!request) continue;
    scheduler.removeRequest(request.clientKey, request);
    onRequestEnd(request);
    addRequest(request.clientKey, request.routeKey);
  }
  return activeMs / SIMULATION_MS;
}

function completeOtherRequest() {
  addRequest('other', '/places');
  scheduler.removeRequest('other', runningRequests.pop());
}

it.each([
  [undefined, MAX_CONCURRENCY],
  [1, IO_BOUND_MAX_CONCURRENCY],
])('queues a burst, and with ioBoundCostMs %s runs %i at once', (ioBoundCostMs, expectedCount) => {
  expect(countAcceptedRequests(300, 'carrier', '/a', ioBoundCostMs)).toBe(300);
  expect(runningRequests).toHaveLength(expectedCount);
});

it.each([
  ['one route', () => '/clusters'],
  ['16 routes', (index) => `/route${index}`],
])('limits 16 connections on %s to their share of the event loop', (_name, getRouteKey) => {
  completeOtherRequest();
  for (let index = 0; index < 16; index++) addRequest('visitor', getRouteKey(index));

  expect(simulateLoad(10)).toBeCloseTo(CPU_SHARE + CPU_BURST_MS / SIMULATION_MS, 1);
});

it('charges an I/O-bound request the cost that its route declares', () => {
  completeOtherRequest();
  countAcceptedRequests(IO_BOUND_MAX_CONCURRENCY, 'visitor', '/auth/request', CPU_BURST_MS / 10);
  expect(runningRequests).toHaveLength(11);
});

it('starts the search of a throttled address, and that of another, at once', () => {
  completeOtherRequest();
  countAcceptedRequests(16, 'carrier', '/clusters');
  simulateLoad(10, () => {
    for (const clientKey of ['carrier', 'other']) {
      addRequest(clientKey, '/places');
      expect(runningRequests.at(-1)).toMatchObject({ clientKey, routeKey: '/places' });
      scheduler.removeRequest(clientKey, runningRequests.pop());
    }
  });
});

it('does not throttle the only client', () => {
  countAcceptedRequests(16, 'visitor', '/clusters');

  expect(simulateLoad(10)).toBe(1);
});

it('bounds the delay of a throttled address that has many users', () => {
  completeOtherRequest();
  countAcceptedRequests(50, 'carrier', '/places');
  const durationsMs = [];

  simulateLoad(2, ({ arrivalTimeMs }) => durationsMs.push(performance.now() - arrivalTimeMs));

  expect(Math.max(...durationsMs)).toBeLessThan((THROTTLE_DELAY_FACTOR + 50) * 2);
});

it('sheds the heaviest clients first, and accepts them again when requests end', () => {
  expect(countAcceptedRequests(2000, 'first', '/a')).toBe(MAX_REQUEST_COUNT / 2);
  expect(countAcceptedRequests(2000, 'second', '/a')).toBe(MAX_REQUEST_COUNT / 4);
  expect(countAcceptedRequests(50, 'newcomer', '/a')).toBe(50);

  while (runningRequests.length > 0) {
    const request = runningRequests.shift();
    scheduler.removeRequest(request.clientKey, request);
  }
  expect(countAcceptedRequests(2000, 'second', '/a')).toBe(MAX_REQUEST_COUNT / 2);
});

it.each([
  ['the system runs another process', { eventLoopMs: 90, cpuMs: 4 }],
  ['another thread encodes a photo', { eventLoopMs: 4, cpuMs: 90 }],
])('charges two requests only their own time while %s', (_name, finalUsage) => {
  let usage = { eventLoopMs: 0, cpuMs: 0 };
  const meter = new EventLoopMeter(() => usage);
  const measurements = [meter.startMeasurement(), meter.startMeasurement()];
  usage = finalUsage;

  expect(measurements.map((endMeasurement) => endMeasurement())).toEqual([2, 2]);
});
