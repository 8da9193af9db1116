export const DEV_PROJECT_ID = 'demo-saltmark';
export const LOOPBACK_HOST = '127.0.0.1';

/** Test commands set an offset, so that they can run beside `npm run dev`. */
export function getPorts() {
  const offset = Number(process.env.EXPO_PUBLIC_PORT_OFFSET ?? 0);
  return {
    auth: 9099 + offset,
    firestore: 8080 + offset,
    firestoreWebSocket: 9150 + offset,
    functions: 5001 + offset,
    hub: 4400 + offset,
    logging: 4500 + offset,
    eventarc: 9299 + offset,
    tasks: 9499 + offset,
    metro: 8081 + offset,
    preview: 8082 + offset,
  };
}
