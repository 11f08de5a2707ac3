import { formatISO } from 'date-fns/formatISO';
import { useState } from 'react';

import { createRoomFromTemplate, type RoomOutline } from '@/features/reports';
import { useLanguage } from '@/hooks';
import type { Property, Report, RoomTemplate } from '@/services/database';

import type { ReportPlan } from '../data/createReport';
import type { InspectorProfile } from '../data/inspectorProfile';
import type { PropertyHistory } from '../data/propertyHistory';
import { listUnrepresentedParties, type PartyDraft, suggestParties } from '../domain/parties';
import {
  createBlankContent,
  createMoveInContent,
  createMoveOutContent,
} from '../domain/reportContent';
import { suggestRooms } from '../domain/suggestRooms';

export type ReportSource = 'previous' | 'templates' | 'pdf';

export type PlanInputs = {
  property: Property;
  history: PropertyHistory;
  templates: RoomTemplate[];
  inspector: InspectorProfile | null;
};

type Choices = {
  type: Report['type'];
  source: ReportSource;
  parties: PartyDraft[];
  rooms: RoomOutline[];
  isInspectorRepresentative: boolean;
  inspectorName: string;
};

function suggestOwnLandlordParty(inspector: InspectorProfile | null): PartyDraft[] {
  if (inspector?.contact?.role !== 'landlord') return [];
  const contactId = inspector.contact.id;
  return [{ id: contactId, contactId, role: 'landlord', representedPartyId: null }];
}

/** The new report's choices. Each one follows the suggestions until the user changes it. */
export function useReportPlan({ property, history, templates, inspector }: PlanInputs) {
  const language = useLanguage();
  const [overrides, setOverrides] = useState<Partial<Choices>>({});

  const isOccupied = history.latestFinalisedType === 'move_in';
  const type = overrides.type ?? (isOccupied ? 'move_out' : 'move_in');
  const isMoveOut = type === 'move_out';
  const previous = isMoveOut ? history.move_in : history.move_out;
  // A move-in that a move-out has already closed is offered, for a correction, but not suggested.
  const isPreviousSuggested =
    previous !== null && previous.report.type === history.latestFinalisedType;
  const previousParties = suggestParties(history.latestParties, isMoveOut && isOccupied);

  const choices: Choices = {
    type,
    source: isPreviousSuggested ? 'previous' : 'templates',
    parties: previousParties.length > 0 ? previousParties : suggestOwnLandlordParty(inspector),
    rooms: suggestRooms(property, templates, language),
    isInspectorRepresentative: inspector?.isAgent ?? false,
    inspectorName: inspector?.fullName ?? '',
    ...overrides,
  };
  if (choices.source === 'previous' && !previous) choices.source = 'templates';

  const isInspectorParty = choices.parties.some(
    ({ contactId }) => contactId === inspector?.contact?.id,
  );
  const representableIds =
    inspector && !isInspectorParty
      ? listUnrepresentedParties(choices.parties)
          .filter(({ role }) => role === 'landlord')
          .map(({ id }) => id)
      : [];
  const isRepresenting = choices.isInspectorRepresentative && representableIds.length > 0;

  function buildContent() {
    if (choices.source === 'previous' && previous) {
      return isMoveOut
        ? createMoveOutContent(previous.snapshot, language)
        : createMoveInContent(previous.snapshot, language);
    }
    const outlines = choices.source === 'templates' ? choices.rooms : [];
    return createBlankContent(outlines.map((outline) => createRoomFromTemplate(outline, language)));
  }

  function buildPlan(): ReportPlan {
    const moveIn = isMoveOut && choices.source === 'previous' ? previous?.snapshot : undefined;
    return {
      report: {
        propertyId: property.id,
        type,
        previousReportId: moveIn?.reportId,
        moveInReportDate: moveIn && formatISO(moveIn.inspectedAt, { representation: 'date' }),
      },
      parties: choices.parties,
      representation:
        inspector && isRepresenting
          ? {
              inspector: { ...inspector, fullName: choices.inspectorName.trim() },
              partyIds: representableIds,
            }
          : null,
      content: buildContent(),
    };
  }

  return {
    choices,
    previous,
    canRepresent: representableIds.length > 0,
    needsInspectorName: isRepresenting && !inspector?.fullName,
    hasChanges: overrides.parties !== undefined || overrides.rooms !== undefined,
    updateChoices: (changes: Partial<Choices>) =>
      setOverrides((current) => ({ ...current, ...changes })),
    buildPlan,
  };
}
