import { items } from '@/services/database';
import { useSessionStore } from '@/services/session';
import { createWorkspace, insertReport, insertRoom, readTable } from '@/testing/factories';
import { renderScreen } from '@/testing/renderScreen';

import { AnalysisBanner, AnalysisButtons, AnalysisProvider, PendingAnalysisList } from '..';
import { enqueueRequest } from '../data/requests';

export function buildItemProposal(fields = {}) {
  return {
    name: 'Radiator',
    quantity: 2,
    condition: 'good',
    conditionAssessed: true,
    description: 'Scratch on the left one',
    confidence: 0.9,
    ...fields,
  };
}

export async function createRoom() {
  const workspace = await createWorkspace();
  const { userId, teamId } = workspace;
  useSessionStore.setState({ session: { userId, teamId }, token: 'token' });
  const reportId = await insertReport(workspace, { language: 'fr' });
  const roomId = await insertRoom(workspace, reportId, { name: 'Kitchen' });
  const RoomScreen = () => (
    <>
      <AnalysisBanner roomId={roomId} />
      <AnalysisButtons roomId={roomId} />
    </>
  );
  const ReviewScreen = () => <PendingAnalysisList reportId={reportId} onOpenRoom={jest.fn()} />;
  return {
    workspace,
    reportId,
    roomId,
    enqueue: (input = { transcript: 'two radiators' }) =>
      workspace.database.write((transaction) => enqueueRequest(transaction, roomId, input)),
    readItems: () => readTable(workspace, items),
    renderRoom: () => renderScreen(RoomScreen, { workspace, wrapper: AnalysisProvider }),
    renderReview: () => renderScreen(ReviewScreen, { workspace, wrapper: AnalysisProvider }),
  };
}
