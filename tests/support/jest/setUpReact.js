// React's development build captures a stack for every element. Jest raises
// the limit to 100 frames; 10 is the default of Node.js.
Error.stackTraceLimit = 10;

// React times every component, and the preset's `jest.fn(Date.now)` retains each call.
globalThis.performance.now = Date.now;
