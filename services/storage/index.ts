export { createFileStorage } from './fileStorage';
export {
  createPlaintextCopy,
  deletePlaintextCopies,
  savePlaintextCopy,
  sharePlaintextCopy,
} from './plaintextCopies';
export {
  StorageFullError,
  type ChunkSource,
  type FileLease,
  type FileStorage,
  type RequestBody,
  type StorageOwner,
} from './types';
