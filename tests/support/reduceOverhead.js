const reactNative = require('react-native');

// React's development build captures a stack trace for each element. Jest raises Node's limit of 10 frames to 100.
Error.stackTraceLimit = 10;

// Each export of react-native is a getter that calls `require`, which Jest resolves again on every render.
for (const [name, { get }] of Object.entries(Object.getOwnPropertyDescriptors(reactNative))) {
  if (!get) continue;
  let value;
  Object.defineProperty(reactNative, name, { get: () => (value ??= get()) });
}
