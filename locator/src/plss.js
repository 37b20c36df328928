// A package's `imports` cannot point outside it, so `#plss` comes through here.
export * from '../../plss/src/index.js';
