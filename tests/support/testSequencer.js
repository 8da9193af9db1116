const { default: DefaultSequencer } = require('@jest/test-sequencer');

// A file runs in the phase of the first pattern that it matches.
const PHASE_PATTERNS = [
  // One worker per platform fills the transform cache, instead of all workers at once.
  /signInScreens\.platforms\.test\.tsx$/,
  // These run meanwhile, and while the emulators start.
  /(?<!\.emulator)\.test\.ts$/,
  /\.emulator\./,
  /./,
];

const getPhaseIndex = ({ path }) => PHASE_PATTERNS.findIndex((pattern) => pattern.test(path));

module.exports = class PhaseSequencer extends DefaultSequencer {
  sort(tests) {
    return super.sort(tests).sort((first, second) => getPhaseIndex(first) - getPhaseIndex(second));
  }
};
