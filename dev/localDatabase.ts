/** The development role that the README and `.ci/run` create. Tests use it when `DATABASE_URL` is not set. */
export const LOCAL_DATABASE_URL = 'postgres://scorebeam:scorebeam@127.0.0.1:5432/postgres';
