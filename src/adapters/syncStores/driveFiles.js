import { concatBytes, utf8ToBytes } from '@noble/hashes/utils.js';
import { parseJsonBody } from './driveClient';

// Drive API v3 calls on the app data folder. Each takes the result of createDriveClient.

const APP_DATA_FOLDER = 'appDataFolder';
const FILES_PATH = '/drive/v3/files';
const UPLOAD_PATH = '/upload/drive/v3/files';
const MAX_PAGE_SIZE = 1000;
const MAX_MULTIPART_BYTES = 5_000_000;
const JSON_TYPE = 'application/json; charset=UTF-8';
const CONTENT_TYPE = 'application/octet-stream';

export async function fetchPermissionId(client) {
  const response = await client.sendRequest('GET', '/drive/v3/about', { query: { fields: 'user(permissionId)' } });
  return parseJsonBody(response).user.permissionId;
}

/** Returns every file as `{ id, name, sha256Checksum }`. Names are not unique, and the checksum can be missing. */
export async function listFiles(client) {
  const query = {
    spaces: APP_DATA_FOLDER,
    pageSize: MAX_PAGE_SIZE,
    fields: 'nextPageToken,files(id,name,sha256Checksum)',
  };
  // Keyed by id, because a file that changes during the listing can appear on two pages.
  const filesById = new Map();
  do {
    const page = parseJsonBody(await client.sendRequest('GET', FILES_PATH, { query }));
    for (const file of page.files) filesById.set(file.id, file);
    query.pageToken = page.nextPageToken;
  } while (query.pageToken);
  return [...filesById.values()];
}

/** Returns the content, or null when `fileId` does not exist. */
export async function downloadFile(client, fileId) {
  const options = { query: { alt: 'media' }, allowsNotFound: true };
  const response = await client.sendRequest('GET', `${FILES_PATH}/${fileId}`, options);
  return response?.bytes ?? null;
}

export async function deleteFile(client, fileId) {
  await client.sendRequest('DELETE', `${FILES_PATH}/${fileId}`, { allowsNotFound: true });
}

function uploadMultipart(client, { method, path, metadata, bytes, allowsNotFound }) {
  // Random, so that text typed into a note cannot match it.
  const boundary = `lendkeep-${Math.random().toString(36).slice(2)}`;
  const metadataPart = `--${boundary}\r\nContent-Type: ${JSON_TYPE}\r\n\r\n${JSON.stringify(metadata)}\r\n`;
  const contentHeader = `--${boundary}\r\nContent-Type: ${CONTENT_TYPE}\r\n\r\n`;
  return client.sendRequest(method, path, {
    query: { uploadType: 'multipart' },
    headers: { 'Content-Type': `multipart/related; boundary=${boundary}` },
    body: concatBytes(utf8ToBytes(metadataPart + contentHeader), bytes, utf8ToBytes(`\r\n--${boundary}--`)),
    allowsNotFound,
  });
}

async function uploadResumable(client, { method, path, metadata, bytes, allowsNotFound }) {
  const session = await client.sendRequest(method, path, {
    query: { uploadType: 'resumable' },
    headers: { 'Content-Type': JSON_TYPE },
    body: JSON.stringify(metadata),
    allowsNotFound,
  });
  if (!session) return null;
  const sessionUrl = session.headers.get('Location');
  return client.sendRequest('PUT', sessionUrl, { headers: { 'Content-Type': CONTENT_TYPE }, body: bytes });
}

function uploadContent(client, upload) {
  return upload.bytes.length > MAX_MULTIPART_BYTES ? uploadResumable(client, upload) : uploadMultipart(client, upload);
}

/** Returns the id of the new file. */
export async function createFile(client, name, bytes) {
  const metadata = { name, parents: [APP_DATA_FOLDER] };
  return parseJsonBody(await uploadContent(client, { method: 'POST', path: UPLOAD_PATH, metadata, bytes })).id;
}

/** Replaces the content. Returns false when `fileId` does not exist. */
export async function updateFile(client, fileId, bytes) {
  const upload = { method: 'PATCH', path: `${UPLOAD_PATH}/${fileId}`, metadata: {}, bytes, allowsNotFound: true };
  return (await uploadContent(client, upload)) !== null;
}
