// Arguments: run count, seed. Exits with an error at the first target that fails.
import assert from 'node:assert';
import fc from 'fast-check';
import { FUZZ_TARGETS } from './targets';

// About ten times what the slowest input takes.
const MAX_INPUT_CPU_MS = 5000;
const MAX_RESIDENT_KB = 512 * 1024;

// The workbook library logs each record that it does not know.
console.error = () => {};

function checkInput(target, input) {
  try {
    return target.isValidResult(target.parseInput(input));
  } catch (error) {
    if (target.isExpectedError(error)) return true;
    throw error;
  }
}

function checkLargeInput(target, input) {
  const inputName = `the input that starts with ${input.slice(0, 60)}`;
  const startUsage = process.cpuUsage();
  assert(checkInput(target, input), `Invalid result for ${inputName}`);
  const cpuMs = process.cpuUsage(startUsage).user / 1000;
  assert(cpuMs < MAX_INPUT_CPU_MS, `${cpuMs} ms of CPU time for ${inputName}`);
}

const [runCount, seed] = process.argv.slice(2).map(Number);
for (const [targetName, target] of Object.entries(FUZZ_TARGETS)) {
  // After a failure or a timeout, the last name identifies the parser.
  console.log(targetName);
  // A target that parses a whole file takes longer per run, so it gets a share of the runs.
  const numRuns = Math.ceil(runCount * (target.runCountScale ?? 1));
  const property = fc.property(target.arbitrary, (input) => checkInput(target, input));
  fc.assert(property, { numRuns, seed });
  for (const input of target.generateLargeInputs()) checkLargeInput(target, input);
  const { maxRSS: residentKb } = process.resourceUsage();
  assert(residentKb < MAX_RESIDENT_KB, `The peak resident memory is ${residentKb} kB`);
}
