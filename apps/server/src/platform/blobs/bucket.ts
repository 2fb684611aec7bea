import {
  DeleteObjectCommand,
  GetObjectCommand,
  ListObjectVersionsCommand,
  paginateListObjectsV2,
  PutObjectCommand,
  S3Client,
  S3ServiceException,
} from '@aws-sdk/client-s3';
import type { Readable } from 'node:stream';
import { OperatorError } from '../operator-error';
import type { BucketSettings } from '../settings';

/** Whole objects under names such as `a/b/c`. A prefix ends with a slash. */
export interface ObjectStore {
  put(name: string, bytes: Uint8Array): Promise<void>;
  get(name: string): Promise<Readable>;
  list(prefix: string): Promise<{ name: string; size: number }[]>;
  /** Leaves none of their bytes behind. */
  removeAll(prefix: string): Promise<void>;
}

/** A store that keeps no versions may not know the request, and a key made for such a bucket may not be allowed it. */
const isUnanswered = (error: unknown) =>
  error instanceof S3ServiceException && [403, 501].includes(error.$metadata.httpStatusCode ?? 0);

export function openBucket({ bucket: Bucket, endpoint, region, credentials }: BucketSettings) {
  // The SDK is pinned at its last release for Node 20, so its warning about later ones does not apply.
  process.env.AWS_SDK_JS_NODE_VERSION_SUPPORT_WARNING_DISABLED = 'true';
  const client = new S3Client({
    endpoint,
    region,
    credentials,
    forcePathStyle: endpoint !== undefined,
    // Left unset, these make the SDK look for a cloud's metadata service, and send checksums that not every store takes.
    defaultsMode: 'standard',
    requestChecksumCalculation: 'WHEN_REQUIRED',
    responseChecksumValidation: 'WHEN_REQUIRED',
    // Slow readers each hold a socket, and must not leave uploads waiting for one.
    requestHandler: {
      connectionTimeout: 10_000,
      socketTimeout: 120_000,
      httpAgent: { maxSockets: Infinity },
      httpsAgent: { maxSockets: Infinity },
    },
  });

  async function list(Prefix: string) {
    const objects = [];
    for await (const { Contents = [] } of paginateListObjectsV2({ client }, { Bucket, Prefix }))
      objects.push(...Contents.map(({ Key: name = '', Size: size = 0 }) => ({ name, size })));
    return objects;
  }

  /** A versioned bucket, as Backblaze's are by default, only hides an object unless each version is named. */
  async function removeVersions(Prefix: string) {
    for (let hasMore = true; hasMore;) {
      const page = await client.send(new ListObjectVersionsCommand({ Bucket, Prefix }));
      for (const { Key, VersionId } of [...(page.Versions ?? []), ...(page.DeleteMarkers ?? [])])
        await client.send(new DeleteObjectCommand({ Bucket, Key, VersionId }));
      hasMore = page.IsTruncated ?? false;
    }
  }

  async function removeUnversioned(prefix: string) {
    for (const { name: Key } of await list(prefix)) {
      const { DeleteMarker } = await client.send(new DeleteObjectCommand({ Bucket, Key }));
      if (DeleteMarker) {
        throw new OperatorError(
          `The bucket ${Bucket} keeps what is deleted. Let its key list and delete versions, or turn versioning off.`,
        );
      }
    }
  }

  return {
    put: async (Key: string, Body: Uint8Array) =>
      void (await client.send(new PutObjectCommand({ Bucket, Key, Body }))),
    get: async (Key: string, Range?: string) =>
      (await client.send(new GetObjectCommand({ Bucket, Key, Range }))).Body as Readable,
    list,
    removeAll: (prefix: string) =>
      removeVersions(prefix).catch((error) =>
        isUnanswered(error) ? removeUnversioned(prefix) : Promise.reject(error),
      ),
  } satisfies ObjectStore;
}
