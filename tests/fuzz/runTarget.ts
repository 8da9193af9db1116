// Arguments: target name, run count, seed. Prints the peak resident memory in kilobytes.
import assert from 'node:assert';
import fc from 'fast-check';
import { FUZZ_TARGETS } from './targets';

const target = FUZZ_TARGETS[process.argv[2]];

// The workbook library logs each record that it does not know.
console.error = () => {};

function checkInput(input) {
  try {
    return target.isValidResult(target.parseInput(input));
  } catch (error) {
    if (target.isExpectedError(error)) return true;
    throw error;
  }
}

const [runCount, seed] = process.argv.slice(3).map(Number);
// A target that parses a whole file takes longer per run, so it gets a share of the runs.
const numRuns = Math.ceil(runCount * (target.runCountScale ?? 1));
fc.assert(fc.property(target.arbitrary, checkInput), { numRuns, seed });
for (const input of target.generateLargeInputs()) {
  assert(checkInput(input), `Invalid result for the input that starts with ${input.slice(0, 60)}`);
}
console.log(String(process.resourceUsage().maxRSS));
