// A covered screen keeps its size on a phone, so nothing needs pausing.
export { Fragment as default } from 'react';
