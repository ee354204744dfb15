type Property = [owner: object, name: string];

/** Node has these, and neither Hermes nor React Native does. */
const MISSING_PROPERTIES: Property[] = [
  ...[
    'Buffer',
    'FinalizationRegistry',
    'Iterator',
    'ReadableStream',
    'SharedArrayBuffer',
    'TextDecoder',
    'crypto',
    'structuredClone',
  ].map((name): Property => [globalThis, name]),
  ...[
    'DisplayNames',
    'ListFormat',
    'Locale',
    'PluralRules',
    'RelativeTimeFormat',
    'Segmenter',
  ].map((name): Property => [Intl, name]),
  [Array.prototype, 'toSorted'],
];

/** React Native replaces these with partial implementations. */
const REPLACED_PROPERTIES: Property[] = [
  [globalThis, 'URL'],
  [globalThis, 'URLSearchParams'],
];

/** Returns a function that restores the properties to their current state. */
const saveGlobals = () => {
  const snapshot = [...MISSING_PROPERTIES, ...REPLACED_PROPERTIES].map(
    ([owner, name]) => ({
      owner,
      name,
      descriptor: Object.getOwnPropertyDescriptor(owner, name),
    }),
  );
  return () =>
    snapshot.forEach(({ owner, name, descriptor }) =>
      descriptor
        ? Object.defineProperty(owner, name, descriptor)
        : Reflect.deleteProperty(owner, name),
    );
};

const restoreNodeGlobals = saveGlobals();

/** Leaves this test file with the globals that a phone has before index.js runs. */
export const installPhoneGlobals = () => {
  MISSING_PROPERTIES.forEach(([owner, name]) =>
    Reflect.deleteProperty(owner, name),
  );
  jest.requireActual('react-native/Libraries/Core/setUpXHR');
};

export const runWithNodeGlobals = <Result>(callback: () => Result): Result => {
  const restorePhoneGlobals = saveGlobals();
  restoreNodeGlobals();
  try {
    return callback();
  } finally {
    restorePhoneGlobals();
  }
};
