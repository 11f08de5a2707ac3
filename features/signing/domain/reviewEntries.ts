import { isToday } from 'date-fns/isToday';
import type { TFunction } from 'i18next';

import type { Language } from '@/config/i18n';
import { catalog, translateItemName, translateKey, translateRoomName } from '@/features/catalog';
import type { RouteName, RouteParameters } from '@/services/navigation';
import { formatLongDate, joinDetails } from '@/utils/format';

import { type FinalisingIssue, findFinalisingIssues } from './finalisingRules';
import { listSnapshotItems, type Snapshot, type SnapshotMeter } from './snapshot';

/** The arguments of `navigate`. */
export type Destination = { [Name in RouteName]: [Name, RouteParameters[Name]] }[RouteName];
export type ReviewEntry = { title: string; hint: string; destination: Destination };

function locateIssue(
  { code, target }: FinalisingIssue,
  snapshot: Snapshot,
  language: Language,
  t: TFunction,
): Omit<ReviewEntry, 'hint'> {
  const { reportId } = snapshot;
  const findTarget = <Row extends { id: string }>(rows: Row[]) =>
    rows.find((row) => row.id === target)!;
  const describeParty = () => {
    const party = findTarget(snapshot.parties);
    return joinDetails(t(`reports.role.${party.role}`), party.fullName);
  };

  switch (code) {
    case 'property_address_missing':
      return {
        title: t('signing.review.sections.property'),
        destination: ['PropertyEdit', { propertyId: snapshot.property.id }],
      };
    case 'move_in_date_missing':
      return {
        title: t('signing.review.sections.moveIn'),
        destination: ['ReportDetails', { reportId }],
      };
    case 'tenant_missing':
    case 'landlord_missing':
      return {
        title: t('signing.review.sections.parties'),
        destination: ['ReportDetails', { reportId }],
      };
    case 'party_name_missing':
    case 'represented_party_missing':
    case 'forwarding_address_missing':
      return { title: describeParty(), destination: ['ReportDetails', { reportId }] };
    case 'landlord_address_missing':
    case 'agent_address_missing':
      return {
        title: describeParty(),
        destination: ['ContactEdit', { contactId: findTarget(snapshot.parties).contactId }],
      };
    case 'room_missing':
      return {
        title: t('signing.review.sections.rooms'),
        destination: ['ReportEditor', { reportId }],
      };
    case 'floor_missing':
    case 'walls_missing':
    case 'ceiling_missing': {
      const room = findTarget(snapshot.rooms);
      return {
        title: translateRoomName(room, language),
        destination: ['Room', { reportId, roomId: room.id }],
      };
    }
    case 'item_condition_missing': {
      const room = snapshot.rooms.find(({ items }) => items.some((item) => item.id === target))!;
      const item = findTarget(room.items);
      return {
        title: joinDetails(translateRoomName(room, language), translateItemName(item, language)),
        destination: ['Room', { reportId, roomId: room.id, itemId: item.id }],
      };
    }
    case 'meter_missing':
    case 'meter_reading_missing': {
      const kind =
        code === 'meter_missing'
          ? (target as SnapshotMeter['kind'])
          : findTarget(snapshot.meters).kind;
      return { title: t(`signing.review.meters.${kind}`), destination: ['Meters', { reportId }] };
    }
    case 'key_purpose_missing':
      return {
        title: joinDetails(
          t('signing.review.sections.keys'),
          translateKey(findTarget(snapshot.keyEntries), language).label,
        ),
        destination: ['Keys', { reportId }],
      };
  }
}

/** What blocks Finalise, except forwarding addresses, which Review edits in its own card. */
export function listMissingFields(
  snapshot: Snapshot,
  language: Language,
  t: TFunction,
): ReviewEntry[] {
  return findFinalisingIssues(snapshot)
    .filter((issue) => issue.code !== 'forwarding_address_missing')
    .map((issue) => ({
      ...locateIssue(issue, snapshot, language, t),
      hint: t(`signing.review.hints.${issue.code}`),
    }));
}

function listMissingFurniture(snapshot: Snapshot, language: Language): string[] {
  if (!snapshot.property.isFurnished || snapshot.isMoveOut) return [];
  const catalogKeys = new Set(listSnapshotItems(snapshot).map((item) => item.catalogKey));
  return catalog.furnishedRequirements
    .filter((requirement) => !requirement.items.some((key) => catalogKeys.has(key)))
    .map((requirement) => requirement.name[language]);
}

/** The findings that do not block Finalise. */
export function listWarnings(snapshot: Snapshot, language: Language, t: TFunction): ReviewEntry[] {
  const { reportId, keyEntries } = snapshot;
  const warnings: ReviewEntry[] = [];
  // A report that was prepared ahead of the visit still has the date of its creation.
  if (!isToday(snapshot.inspectedAt)) {
    warnings.push({
      title: t('preparation.details.date'),
      hint: t('signing.review.warnings.date', {
        date: formatLongDate(snapshot.inspectedAt, language),
      }),
      destination: ['ReportDetails', { reportId }],
    });
  }
  if (snapshot.smokeDetectorStatus !== 'working') {
    warnings.push({
      title: t('signing.review.sections.smokeDetector'),
      hint: t(`signing.review.warnings.smokeDetector.${snapshot.smokeDetectorStatus ?? 'unset'}`),
      destination: ['Remarks', { reportId }],
    });
  }
  if (keyEntries.every((keyEntry) => keyEntry.count === 0)) {
    warnings.push({
      title: t('signing.review.sections.keys'),
      hint: t(`signing.review.warnings.noKeys.${snapshot.type}`),
      destination: ['Keys', { reportId }],
    });
  }
  const missingFurniture = listMissingFurniture(snapshot, language);
  if (missingFurniture.length > 0) {
    warnings.push({
      title: t('signing.review.sections.furniture'),
      hint: t('signing.review.warnings.furniture', { names: missingFurniture.join(', ') }),
      destination: ['ReportEditor', { reportId }],
    });
  }
  return warnings;
}
