import { relative, resolve } from 'node:path';
import { findWorkletFaults } from './workletFaults.ts';

const faults = findWorkletFaults(resolve('frontend/tsconfig.json'));
for (const { file, line, callee, problem } of faults)
  console.error(`${relative('.', file)}:${line}: ${callee} ${problem}`);
if (faults.length > 0) process.exitCode = 1;
