import { GrpcStatus, type DocumentData, type DocumentSnapshot } from 'firebase-admin/firestore';

const CONFLICT_CODES = [
  GrpcStatus.ALREADY_EXISTS,
  GrpcStatus.FAILED_PRECONDITION,
  GrpcStatus.NOT_FOUND,
];

/**
 * Compare-and-set: writes `fields` only if the document has not changed since `snapshot` was read,
 * and returns whether it did. Unlike a transaction it holds no lock, so losing writers never wait.
 */
export async function writeIfUnchanged(
  snapshot: DocumentSnapshot,
  fields: DocumentData,
): Promise<boolean> {
  try {
    if (snapshot.exists) await snapshot.ref.update(fields, { lastUpdateTime: snapshot.updateTime });
    else await snapshot.ref.create(fields);
    return true;
  } catch (error) {
    if (CONFLICT_CODES.includes((error as { code: GrpcStatus }).code)) return false;
    throw error;
  }
}
