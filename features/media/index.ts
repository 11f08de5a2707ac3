import './device/backgroundUploads';

export { MediaStrip } from './components/MediaStrip';
export { MediaThumbnail } from './components/MediaThumbnail';
export { OfflineMediaNotice } from './components/OfflineMediaNotice';
export { UploadList } from './components/UploadList';
export type { FileStore } from './data/FileStore';
export { getMediaServices } from './data/mediaServices';
export { useCapturePhoto } from './hooks/useCapturePhoto';
export { useFileUri } from './hooks/useFileUri';
export { useMediaByIds, useReportMedia } from './hooks/useMedia';
export { useFiles } from './hooks/useMediaServices';
export { useReportMediaStatus, useUploadSummary } from './hooks/useUploads';
export { MediaProvider } from './MediaProvider';
export { mediaRoutes } from './routes';
