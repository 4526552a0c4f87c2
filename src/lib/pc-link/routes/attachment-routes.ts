import { importPhoto, UnreadablePhotoError } from '@/lib/attachments/import-photo';
import { withFileWriter } from '@/lib/byte-streams';
import { getRecord } from '@/lib/records/read-records';
import type { AttachmentContent } from '@/lib/records/types';
import { createTemporaryPath, removeTemporaryPath } from '@/lib/transfer/temporary-files';

import { ApiError } from '../api-error';
import { toApiAttachment } from '../api-records';
import { MAX_UPLOAD_BYTES } from '../api-types';
import { createEmptyResponse, createJsonResponse, type HttpResponse } from '../http/responses';
import type { Route, RouteRequest, ServerState } from './route';

// A restored attachment's `mimeType` comes from a file, so it could name HTML or break the header.
const MEDIA_TYPE_PATTERN = /^(image\/(jpeg|png|webp|gif|heic)|audio\/[\w-]+)$/;

/** Reads through the record, so that the data layer withholds a sealed capsule's files. */
async function findAttachment(
  { context, uploads }: ServerState,
  { id, clientAddress }: RouteRequest,
): Promise<AttachmentContent | undefined> {
  const [row] = await context.database.query<{ recordId: string }>(
    'SELECT record_id AS recordId FROM attachments WHERE id = ?',
    [id],
  );
  if (!row) return uploads.findUpload(clientAddress, id);
  const record = await getRecord(context, row.recordId);
  return record?.sealed === false ? record.attachments.find((item) => item.id === id) : undefined;
}

async function createFileResponse(
  { context }: ServerState,
  path: string | null | undefined,
  mimeType = '',
): Promise<HttpResponse> {
  const { files } = context.services;
  if (!path || (await files.getSize(path)) === null) {
    throw new ApiError('notFound', 'This file is not on the phone.');
  }
  const contentType = MEDIA_TYPE_PATTERN.test(mimeType) ? mimeType : 'application/octet-stream';
  const body = await files.openReader(path);
  return { status: 200, headers: { 'Content-Type': contentType }, body };
}

async function downloadFile(server: ServerState, request: RouteRequest): Promise<HttpResponse> {
  const attachment = await findAttachment(server, request);
  return createFileResponse(server, attachment?.filePath, attachment?.mimeType);
}

async function downloadThumbnail(
  server: ServerState,
  request: RouteRequest,
): Promise<HttpResponse> {
  const attachment = await findAttachment(server, request);
  return createFileResponse(server, attachment?.thumbnailPath, 'image/jpeg');
}

async function uploadPhoto(
  { context, uploads }: ServerState,
  request: RouteRequest,
): Promise<HttpResponse> {
  const { crypto, files } = context.services;
  uploads.checkCapacity(request.clientAddress);
  const temporaryPath = createTemporaryPath(crypto);
  try {
    await withFileWriter(files, temporaryPath, async (sink) => {
      for (let chunk = await request.readChunk(); chunk; chunk = await request.readChunk()) {
        await sink(chunk);
      }
    });
    const attachment = await uploads.addUpload(request.clientAddress, () =>
      importPhoto(context, temporaryPath),
    );
    return createJsonResponse(toApiAttachment(attachment, null), 201);
  } catch (error) {
    if (!(error instanceof UnreadablePhotoError)) throw error;
    throw new ApiError('invalidPhoto', 'This file is not a photo that the phone can read.');
  } finally {
    await removeTemporaryPath(files, temporaryPath);
  }
}

async function discardUpload(
  { uploads }: ServerState,
  request: RouteRequest,
): Promise<HttpResponse> {
  const upload = uploads.findUpload(request.clientAddress, request.id);
  if (upload) await uploads.releaseUploads([upload]);
  return createEmptyResponse();
}

export const ATTACHMENT_ROUTES: Route[] = [
  {
    method: 'POST',
    path: '/attachments',
    maxBodyBytes: MAX_UPLOAD_BYTES,
    handleRequest: uploadPhoto,
  },
  { method: 'GET', path: '/attachments/:id', handleRequest: downloadFile },
  { method: 'DELETE', path: '/attachments/:id', handleRequest: discardUpload },
  { method: 'GET', path: '/attachments/:id/thumbnail', handleRequest: downloadThumbnail },
];
