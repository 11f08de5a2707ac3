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
  type FileDescription,
  type FileLease,
  type FileStorage,
  type RequestBody,
  type StorageOwner,
} from './types';
