import { useQuery } from '@tanstack/react-query';
import { type ReactNode, useEffect } from 'react';

import { useWorkspace } from '@/context';
import { useReportMediaStatus } from '@/features/media';
import { useOfflineLogo } from '@/features/signing';
import { useIsOnline, useSynchronize } from '@/features/sync';
import { useLiveQuery, useRecord, useWrite } from '@/hooks';
import { type IssueRequest, issueRequests } from '@/services/database/schema/issuing';

import { findIssuedDocument } from '../data/issuedPdf';
import { deleteIssueRequest, sendIssueRequest } from '../data/issueRequests';
import { useBalance } from '../hooks/useBalance';
import { useIssuedPdf } from '../hooks/useIssuedPdf';

const RETRY_INTERVAL_MS = 5_000;

/** Waits for the uploads, has the payment captured, then downloads the PDF. */
function IssueRequestRunner({ request }: { request: IssueRequest }) {
  const { reportId } = request;
  const workspace = useWorkspace();
  const write = useWrite();
  const synchronize = useSynchronize();
  const isOnline = useIsOnline();
  const report = useRecord('report', reportId);
  const uploads = useReportMediaStatus(reportId);
  const issuedDocument = useLiveQuery(['issuedDocument', reportId], (queries) =>
    findIssuedDocument(queries, reportId),
  );
  const isDownloaded = useIssuedPdf(issuedDocument).isSuccess;

  const isObsolete = report !== undefined && report?.snapshotId !== request.snapshotId;
  const isUploaded = !uploads.isLoading && uploads.pendingUploadCount === 0;
  const awaitsCapture = report?.status === 'signed' && request.errorCode === null;

  // The route is idempotent, so it is repeated until the pulled report is paid.
  useQuery({
    queryKey: ['issueRequest', reportId],
    enabled: awaitsCapture && !isObsolete && isUploaded && isOnline,
    refetchInterval: RETRY_INTERVAL_MS,
    refetchIntervalInBackground: true,
    queryFn: async () => {
      await sendIssueRequest(workspace, reportId);
      return synchronize();
    },
  });

  const isFinished = isObsolete || isDownloaded;
  useEffect(() => {
    if (isFinished) void write((transaction) => deleteIssueRequest(transaction, reportId));
  }, [isFinished, reportId, write]);

  return null;
}

/** Runs the stored requests, also after a restart, and keeps the balance and logo for offline use. */
export function IssuingProvider({ children }: { children: ReactNode }) {
  useBalance();
  useOfflineLogo();
  const requests = useLiveQuery(['issueRequests'], (queries) =>
    queries.select().from(issueRequests),
  );
  return (
    <>
      {requests?.map((request) => (
        <IssueRequestRunner key={request.reportId} request={request} />
      ))}
      {children}
    </>
  );
}
