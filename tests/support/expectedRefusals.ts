import { setLogLevel } from 'firebase/firestore/lite';

/** Firestore prints a warning for each request that the rules refuse. This hides those of `operation`. */
export async function runWithExpectedRefusals(operation) {
  setLogLevel('error');
  try {
    return await operation();
  } finally {
    setLogLevel('warn');
  }
}
