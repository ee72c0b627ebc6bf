import type { Photo } from '../../../domain/records';
import type { Instant } from '../../../domain/time';
import type { Sql } from '../../core/database';
import { defineTable } from '../../core/table';

interface PhotoFile {
  id: string;
  mediaType: string | null;
  file: Buffer | null;
  fileDeletedAt: Instant | null;
}

const photosServedFrom = (root: string) =>
  defineTable<Photo, Omit<Photo, 'remoteUrl' | 'uploadState'> & PhotoFile>({
    name: 'photos',
    noun: 'photo',
    columns: [
      'id',
      'operatorId',
      'parentType',
      'parentId',
      'attempt',
      'takenAt',
      'lat',
      'lng',
      'removedAt',
    ],
    computed: {
      remoteUrl: `case when r.file is not null then '${root}/' || r.id || '/file' end`,
      uploadState: `case when r.file_deleted_at is not null then 'deleted'
        when r.file is null then 'pending' else 'uploaded' end`,
    },
    orderBy: 'taken_at',
  });

export const photos = photosServedFrom('/v1/photos');
export const officePhotos = photosServedFrom('/v1/office/photos');

export const photoFiles = defineTable<PhotoFile>({
  name: 'photos',
  noun: 'photo',
  columns: ['id', 'mediaType', 'file', 'fileDeletedAt'],
  orderBy: 'taken_at',
});

/** False if the photo already has a different file. One whose file was deleted takes none. */
export async function keepFile(sql: Sql, id: string, mediaType: string, file: Buffer) {
  const kept = await sql.rows(
    `update photos set file = $2, media_type = $3
     where id = $1 and file is null and file_deleted_at is null returning id`,
    [id, file, mediaType],
  );
  if (kept.length > 0) return true;
  const other = await sql.rows('select from photos where id = $1 and file <> $2', [id, file]);
  return other.length === 0;
}
