import { createHash } from 'node:crypto';

const MAX_MULTIPART_BYTES = 5 * 1024 * 1024;
// Drive may return fewer files than pageSize. A small page makes short listings exercise paging.
const FILES_PER_PAGE = 3;

export function buildErrorResponse(status, reason) {
  return { status, json: { error: { code: status, message: reason, errors: [{ domain: 'global', reason }] } } };
}

/** Parses a multipart/related body with a JSON part followed by a media part. */
function parseMultipart({ headers, body }) {
  const [, boundary] = headers['content-type'].match(/^multipart\/related; boundary=(.+)$/);
  const [, metadataPart, mediaPart] = `\r\n${body.toString('latin1')}`.split(`\r\n--${boundary}`);
  const removeHeaders = (part) => part.slice(part.indexOf('\r\n\r\n') + 4);
  return { metadata: JSON.parse(removeHeaders(metadataPart)), bytes: Buffer.from(removeHeaders(mediaPart), 'latin1') };
}

/** The files resource of Drive API v3 for one user's app data folder, written from Google's reference. */
export function createDriveFolder() {
  const filesById = new Map();
  const uploadSessions = [];
  const state = { isFull: false, reportsChecksums: true, createdFileCount: 0 };

  function addFile(name, bytes) {
    state.createdFileCount += 1;
    const id = `file${String(state.createdFileCount).padStart(4, '0')}`;
    filesById.set(id, { id, name, bytes: Buffer.from(bytes) });
    return id;
  }

  function listFiles(query) {
    if (query.get('spaces') !== 'appDataFolder') return buildErrorResponse(403, 'insufficientScopes');
    const startIndex = Number(query.get('pageToken') ?? 0);
    const endIndex = startIndex + FILES_PER_PAGE;
    const includesChecksum = state.reportsChecksums && query.get('fields').includes('sha256Checksum');
    const files = [...filesById.values()].slice(startIndex, endIndex).map(({ id, name, bytes }) => ({
      id,
      name,
      sha256Checksum: includesChecksum ? createHash('sha256').update(bytes).digest('hex') : undefined,
    }));
    const hasNextPage = endIndex < filesById.size && query.get('fields').includes('nextPageToken');
    return { json: { files, nextPageToken: hasNextPage ? String(endIndex) : undefined } };
  }

  function storeUpload({ fileId, metadata, bytes }) {
    if (state.isFull) return buildErrorResponse(403, 'storageQuotaExceeded');
    if (fileId) {
      if (metadata.parents) return buildErrorResponse(403, 'fieldNotWritable');
      filesById.get(fileId).bytes = bytes;
      return { json: { id: fileId } };
    }
    if (metadata.parents?.[0] !== 'appDataFolder') return buildErrorResponse(403, 'insufficientFilePermissions');
    return { json: { id: addFile(metadata.name, bytes) } };
  }

  function handleUpload(request, fileId) {
    if (request.url.searchParams.get('uploadType') === 'resumable') {
      const sessionCount = uploadSessions.push({ fileId, metadata: JSON.parse(request.body) });
      const location = `${request.url.origin}/upload/drive/v3/files?uploadType=resumable&upload_id=${sessionCount - 1}`;
      return { headers: { Location: location } };
    }
    const { metadata, bytes } = parseMultipart(request);
    if (bytes.length > MAX_MULTIPART_BYTES) return buildErrorResponse(413, 'uploadTooLarge');
    return storeUpload({ fileId, metadata, bytes });
  }

  function handleRequest(request) {
    const { pathname, searchParams } = request.url;
    const [, fileId] = pathname.match(/\/files\/(\w+)$/) ?? [];
    if (fileId && !filesById.has(fileId)) return buildErrorResponse(404, 'notFound');

    switch (`${request.method} ${fileId ? pathname.replace(fileId, ':id') : pathname}`) {
      case 'GET /drive/v3/files':
        return listFiles(searchParams);
      case 'GET /drive/v3/files/:id':
        return searchParams.get('alt') === 'media' ? { body: filesById.get(fileId).bytes } : { json: { id: fileId } };
      case 'DELETE /drive/v3/files/:id':
        filesById.delete(fileId);
        return { status: 204 };
      case 'POST /upload/drive/v3/files':
      case 'PATCH /upload/drive/v3/files/:id':
        return handleUpload(request, fileId);
      case 'PUT /upload/drive/v3/files':
        return storeUpload({ ...uploadSessions[searchParams.get('upload_id')], bytes: request.body });
      default:
        return buildErrorResponse(400, 'badRequest');
    }
  }

  return {
    state,
    handleRequest,
    addFile,
    /** Returns the content of every copy of `name`, as text. */
    readCopies: (name) => [...filesById.values()].filter((file) => file.name === name).map(({ bytes }) => `${bytes}`),
  };
}
