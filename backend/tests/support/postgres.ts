import pg from 'pg';

/** Makes an empty database on the server that `serverUrl` names, in place of any that has the name. */
export async function freshDatabase(serverUrl: string, name: string) {
  const admin = new pg.Client(serverUrl);
  await admin.connect();
  await admin.query(`drop database if exists ${name} with (force)`);
  await admin.query(`create database ${name}`);
  await admin.end();
  const url = new URL(serverUrl);
  url.pathname = name;
  return url.href;
}
