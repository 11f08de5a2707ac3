import { api, type Schemas } from '@/services/api';
import type { Bytes, FileCipher } from '@/services/encryption';
import type { RequestBody, StorageOwner } from '@/services/storage';

export type UploadStatus = Schemas['UploadStatus'];
export type FileHeader = { cipher: FileCipher; mimeType: string };

/** A 4 MiB segment takes about this long at 120 kbit/s. */
const SEGMENT_TIMEOUT_MS = 5 * 60 * 1000;

/** Something other than the server answered, such as a captive portal. */
export class UnexpectedResponseError extends Error {
  override name = 'UnexpectedResponseError';
}

function validateStatus(status: UploadStatus | undefined): UploadStatus {
  if (typeof status?.receivedSegmentCount === 'number') return status;
  throw new UnexpectedResponseError('The response has no receivedSegmentCount.');
}

/** Requests are cancelled once `workspace` is no longer the signed-in one. */
export class MediaApi {
  constructor(private readonly workspace: StorageOwner) {}

  async fetchUploadStatus(fileId: string): Promise<UploadStatus> {
    const response = await api.get<UploadStatus>(`/media/${fileId}/status`, {
      workspace: this.workspace,
    });
    return validateStatus(response.data);
  }

  async uploadSegment(
    { cipher, mimeType }: FileHeader,
    index: number,
    segment: RequestBody,
  ): Promise<UploadStatus> {
    const response = await api.put<UploadStatus>(`/media/${cipher.fileId}`, segment, {
      workspace: this.workspace,
      timeout: SEGMENT_TIMEOUT_MS,
      // axios would otherwise serialise `{ uri }` as JSON.
      transformRequest: [],
      headers: {
        'Content-Type': 'application/octet-stream',
        'X-Segment-Index': index,
        'X-Segment-Count': cipher.segmentCount,
        'X-File-Key': cipher.key,
        'X-File-Type': mimeType,
      },
    });
    return validateStatus(response.data);
  }

  async downloadSegment(fileId: string, index: number): Promise<FileHeader & { segment: Bytes }> {
    const { data, headers } = await api.get<ArrayBuffer>(`/media/${fileId}`, {
      params: { segment: index },
      responseType: 'arraybuffer',
      workspace: this.workspace,
      timeout: SEGMENT_TIMEOUT_MS,
    });
    const key = headers['x-file-key'];
    if (!key) throw new UnexpectedResponseError('The response has no X-File-Key header.');
    return {
      cipher: { fileId, key, segmentCount: Number(headers['x-segment-count']) },
      mimeType: headers['x-file-type'],
      segment: new Uint8Array(data),
    };
  }
}
