// Takes from Node what a phone lacks or only half has, then loads the app's own polyfills.
const { randomBytes } = require('node:crypto');

const { NativeModules } = require('react-native');

const iterators = Object.getPrototypeOf(Object.getPrototypeOf([].values()));
const typedArrays = Object.getPrototypeOf(Uint8Array.prototype);

const MISSING = [
  [
    globalThis,
    `Buffer crypto structuredClone TextDecoder URL URLSearchParams Iterator WebAssembly Atomics
     SharedArrayBuffer FinalizationRegistry ReadableStream WritableStream TransformStream
     MessageChannel BroadcastChannel`,
  ],
  [
    Intl,
    'PluralRules RelativeTimeFormat ListFormat Segmenter DisplayNames Locale supportedValuesOf',
  ],
  [Intl.NumberFormat.prototype, 'formatToParts formatRange'],
  [Array, 'fromAsync'],
  [Array.prototype, 'toSorted'],
  [typedArrays, 'toSorted toReversed with'],
  [Object, 'groupBy'],
  [Map, 'groupBy'],
  [Promise, 'withResolvers try'],
  [String.prototype, 'isWellFormed toWellFormed'],
  [AbortSignal, 'timeout any'],
  [
    Set.prototype,
    'union intersection difference symmetricDifference isSubsetOf isSupersetOf isDisjointFrom',
  ],
  [iterators, 'map filter take drop flatMap reduce toArray forEach some every find'],
];

// Jest shares Node's own classes between test files, so the next file needs this one whole.
const { timeout, any } = AbortSignal;
afterAll(() => Object.assign(AbortSignal, { timeout, any }));

for (const [owner, names] of MISSING) {
  names.split(/\s+/).forEach(name => delete owner[name]);
}

// Without this the polyfill takes Jest for a debugger, and uses Math.random.
globalThis.nativeCallSyncHook = () => {};
NativeModules.RNGetRandomValues = {
  getRandomBase64: length => randomBytes(length).toString('base64'),
};

require('@/device/native/polyfills');
