export type Login = { email: string; password: string };

/** The seeded account of `npm run dev`. It exists only in the Auth emulator. */
export const TEST_LOGIN: Login = { email: 'angler@example.com', password: 'tight-lines' };
