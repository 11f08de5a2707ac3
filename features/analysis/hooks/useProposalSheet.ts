import { create } from 'zustand';

/** The room whose proposals are shown. Its banner and its buttons both open the sheet. */
export const useProposalSheet = create<{ roomId: string | null }>(() => ({ roomId: null }));

export function openProposalSheet(roomId: string): void {
  useProposalSheet.setState({ roomId });
}

export function closeProposalSheet(): void {
  useProposalSheet.setState({ roomId: null });
}
