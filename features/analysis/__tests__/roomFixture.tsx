import { AxiosError } from 'axios';

import { api } from '@/services/api';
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

/** Replaces the network. `status` 0 is no connection. Returns the requests that were sent. */
export function stubServer(status, data = {}) {
  const requests = [];
  api.defaults.adapter = async (config) => {
    requests.push(config);
    const response = status ? { status, data, config, headers: {} } : undefined;
    if (status === 200) return response;
    throw new AxiosError('Request failed', undefined, config, undefined, response);
  };
  return requests;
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
