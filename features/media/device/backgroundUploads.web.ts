/** A hidden tab keeps uploading, and a closed one gets no background time. */
export async function enableBackgroundUploads(): Promise<void> {}
