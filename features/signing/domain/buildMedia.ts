import { groupBy, keyBy, uniqBy } from 'es-toolkit';

import type { Language } from '@/config/i18n';
import { buildAnnotationDrawing } from '@/features/annotation';
import { isItemChanged } from '@/features/inspection';
import type { Media } from '@/services/database';
import { formatDateTime } from '@/utils/format';

import { getDocumentLabels, type SnapshotMedia, type SnapshotSource } from './snapshot';

/** `sectionId` is a room id, `METER_SECTION_ID` or `GENERAL_SECTION_ID`. */
type Placement = { media: Media; sectionId: string; itemId: string | null; captionText: string };

export type MediaLayout = {
  listSectionMedia: (sectionId: string) => SnapshotMedia[];
  /** Returns the document numbers of `mediaIds`, such as `3, 4`. Unprinted media are skipped. */
  formatNumbers: (mediaIds: (string | null)[]) => string;
};

export const METER_SECTION_ID = 'meters';
export const GENERAL_SECTION_ID = 'general';

function listPlacements(source: SnapshotSource): Placement[] {
  const labels = getDocumentLabels(source.report.language);
  const mediaById = keyBy([...source.media, ...source.moveInMedia], (media) => media.id);
  const mediaByParentId = groupBy(
    source.media,
    (media) => media.itemId ?? media.roomId ?? GENERAL_SECTION_ID,
  );
  const itemsByRoomId = groupBy(source.items, (item) => item.roomId);
  const findMedia = (ids: (string | null)[]) => ids.flatMap((id) => (id && mediaById[id]) || []);
  const listOverviews = (sectionId: string) =>
    (mediaByParentId[sectionId] ?? []).map((media) => ({
      media,
      sectionId,
      itemId: null,
      captionText: labels.value.generalView,
    }));

  const meterPlacements = source.meters.flatMap((meter) =>
    findMedia([meter.mediaId]).map((media) => ({
      media,
      sectionId: METER_SECTION_ID,
      itemId: null,
      captionText: labels.meterKind[meter.kind],
    })),
  );
  const roomPlacements = source.rooms.flatMap((room) => [
    ...listOverviews(room.id),
    ...(itemsByRoomId[room.id] ?? []).flatMap((item) => {
      const moveInIds = isItemChanged(item) ? (item.moveIn?.mediaIds ?? []) : [];
      return [...findMedia(moveInIds), ...(mediaByParentId[item.id] ?? [])].map((media) => ({
        media,
        sectionId: room.id,
        itemId: item.id,
        captionText: item.name,
      }));
    }),
  ]);
  return uniqBy(
    [...meterPlacements, ...roomPlacements, ...listOverviews(GENERAL_SECTION_ID)],
    (placement) => placement.media.id,
  );
}

function buildMedia(
  { media, itemId, captionText }: Placement,
  number: number,
  report: { id: string; language: Language },
): SnapshotMedia {
  const { thumbnailFileId: fileId, thumbnailSha256: sha256 } = media;
  return {
    id: media.id,
    kind: media.kind,
    isVideo: media.kind === 'video',
    isFromMoveIn: media.reportId !== report.id,
    number,
    itemId,
    captionText,
    capturedAt: media.capturedAt,
    capturedAtText: formatDateTime(media.capturedAt, report.language),
    width: media.width,
    height: media.height,
    byteCount: media.byteCount,
    mimeType: media.mimeType,
    digests: media.digests,
    thumbnail: fileId && sha256 ? { fileId, sha256 } : null,
    annotations: media.annotations.map((annotation) => ({
      shape: annotation.shape,
      points: annotation.points,
      text: annotation.text ?? null,
      ...buildAnnotationDrawing(annotation, media),
    })),
  };
}

/** Numbers the media from 1: meters, then each room with its items, then general views. */
export function layOutMedia(source: SnapshotSource): MediaLayout {
  const entries = listPlacements(source).map((placement, index) => ({
    sectionId: placement.sectionId,
    media: buildMedia(placement, index + 1, source.report),
  }));
  const entriesBySectionId = groupBy(entries, (entry) => entry.sectionId);
  const numbersById = new Map(entries.map(({ media }) => [media.id, media.number]));
  return {
    listSectionMedia: (sectionId) =>
      (entriesBySectionId[sectionId] ?? []).map((entry) => entry.media),
    formatNumbers: (mediaIds) =>
      mediaIds.flatMap((id) => numbersById.get(id ?? '') ?? []).join(', '),
  };
}
