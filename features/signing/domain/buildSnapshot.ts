import type { Language } from '@/config/i18n';
import {
  getConditionName,
  translateItemName,
  translateKey,
  translateRoomName,
} from '@/features/catalog';
import { conditions, type KeyEntry, type Report } from '@/services/database';
import { formatDateTime, formatLongDate } from '@/utils/format';

import { GENERAL_SECTION_ID, layOutMedia, METER_SECTION_ID } from './buildMedia';
import { buildMeter } from './buildMeters';
import { buildParties } from './buildParties';
import { buildProperty } from './buildProperty';
import { buildRooms } from './buildRooms';
import {
  getDocumentLabels,
  listSnapshotItems,
  listSnapshotMedia,
  type Snapshot,
  type SnapshotSource,
} from './snapshot';

const REFERENCE_LENGTH = 8;

function describeMoveInReport(report: Report): string {
  const labels = getDocumentLabels(report.language);
  if (report.type === 'move_in') return '';
  if (report.moveInReportDate) return formatLongDate(report.moveInReportDate, report.language);
  return report.hasNoMoveInReport ? labels.value.noMoveInReport : labels.value.notEntered;
}

function buildKeyEntry(keyEntry: KeyEntry): Snapshot['keyEntries'][number] {
  const { id, label, purpose, count, previousCount } = keyEntry;
  return {
    id,
    label,
    purpose,
    count,
    previousCount,
    previousCountText: String(previousCount ?? ''),
    isChanged: previousCount !== null && previousCount !== count,
  };
}

function countTotals(
  content: Pick<Snapshot, 'meterMedia' | 'rooms' | 'generalMedia'>,
  language: Language,
): Snapshot['totals'] {
  const items = listSnapshotItems(content);
  return {
    roomCount: content.rooms.length,
    itemCount: items.length,
    mediaCount: listSnapshotMedia(content).length,
    flaggedCount: items.filter((item) => item.isFlagged).length,
    conditions: conditions
      .map((condition) => ({
        condition,
        conditionText: getConditionName(condition, language),
        itemCount: items.filter((item) => item.condition === condition).length,
      }))
      .filter(({ itemCount }) => itemCount > 0),
  };
}

/** Catalog names were picked in the interface language, which may not be the document's. */
function translateNames(source: SnapshotSource): SnapshotSource {
  const { language } = source.report;
  return {
    ...source,
    rooms: source.rooms.map((room) => ({ ...room, name: translateRoomName(room, language) })),
    items: source.items.map((item) => ({ ...item, name: translateItemName(item, language) })),
    keyEntries: source.keyEntries.map((key) => ({ ...key, ...translateKey(key, language) })),
  };
}

/** Also accepts an incomplete draft, for the preview; `findFinalisingIssues` lists what it lacks. */
export function buildSnapshot(storedSource: SnapshotSource): Snapshot {
  const source = translateNames(storedSource);
  const { report, team } = source;
  const { language, smokeDetectorStatus } = report;
  const labels = getDocumentLabels(language);
  const layout = layOutMedia(source);
  const content = {
    meterMedia: layout.listSectionMedia(METER_SECTION_ID),
    rooms: buildRooms(source, layout),
    generalMedia: layout.listSectionMedia(GENERAL_SECTION_ID),
  };
  return {
    schemaVersion: 1,
    reportId: report.id,
    language,
    type: report.type,
    isMoveOut: report.type === 'move_out',
    titleText: labels.type[report.type],
    referenceText: report.id.slice(0, REFERENCE_LENGTH).toUpperCase(),
    inspectedAt: report.inspectedAt,
    inspectedAtText: formatDateTime(report.inspectedAt, language),
    previousReportId: report.previousReportId,
    moveInReportDate: report.moveInReportDate,
    hasNoMoveInReport: report.hasNoMoveInReport,
    moveInReportText: describeMoveInReport(report),
    smokeDetectorStatus,
    smokeDetectorText: smokeDetectorStatus
      ? labels.smokeDetector[smokeDetectorStatus]
      : labels.value.notEntered,
    team: {
      name: team?.name ?? '',
      address: team?.address ?? '',
      logo:
        team?.logoFileId && team.logoSha256
          ? { fileId: team.logoFileId, sha256: team.logoSha256 }
          : null,
    },
    property: buildProperty(source.property, language),
    parties: buildParties(source),
    meters: source.meters.map((meter) => buildMeter(meter, language, layout)),
    keyEntries: source.keyEntries.map(buildKeyEntry),
    ...content,
    generalRemarks: report.generalRemarks.trim(),
    notices: labels.notices[report.type],
    totals: countTotals(content, language),
  };
}
