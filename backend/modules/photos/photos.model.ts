import type { Photo } from '../../../domain/records';
import type { Sql } from '../../core/database';
import { defineTable, type Authored } from '../../core/table';

const photosServedFrom = (root: string) =>
  defineTable<Authored<Photo>>({
    name: 'photos',
    noun: 'photo',
    columns: ['id', 'operatorId', 'parentType', 'parentId', 'takenAt', 'lat', 'lng'],
    computed: {
      remoteUrl: `case when r.file is not null then '${root}/' || r.id || '/file' end`,
      uploadState: "case when r.file is null then 'pending' else 'uploaded' end",
    },
    orderBy: 'taken_at',
  });

export const photos = photosServedFrom('/v1/photos');
export const officePhotos = photosServedFrom('/v1/office/photos');

export const photoFiles = defineTable<{
  id: string;
  mediaType: string | null;
  file: Buffer | null;
}>({
  name: 'photos',
  noun: 'photo',
  columns: ['id', 'mediaType', 'file'],
  orderBy: 'taken_at',
});

/** False if the photo already has a different file. */
export async function keepFile(sql: Sql, id: string, mediaType: string, file: Buffer) {
  const kept = await sql.rows(
    'update photos set file = $2, media_type = $3 where id = $1 and file is null returning id',
    [id, file, mediaType],
  );
  if (kept.length > 0) return true;
  return (await sql.rows('select from photos where id = $1 and file = $2', [id, file])).length > 0;
}
